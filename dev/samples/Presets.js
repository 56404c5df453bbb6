import {APPS, postFrom} from './Apps';

const one = (app, fields) => phone => postFrom(phone, app, fields);

const many = (count, app, toFields) => phone =>
  Array.from({length: count}, (_, i) => postFrom(phone, app, toFields(i + 1)));

const MAIL_GROUP = [
  {key: 'interview', title: 'Recruiting', text: 'Interview on Monday'},
  {key: 'shoes', title: 'Shoe shop', text: 'Winter sale ends tonight'},
  {
    key: 'inbox',
    title: '2 new messages',
    lines: ['Interview on Monday', 'Winter sale ends tonight'],
    isGroupSummary: true,
  },
];

export const EVERYDAY_PRESETS = {
  'Chat message': one(APPS.chat, {
    title: 'Book club',
    text: 'Hello! Still on for Thursday?',
  }),
  Promotion: one(APPS.shop, {title: 'Weekend deals', text: 'Big SALE today'}),
  Invoice: one(APPS.mail, {
    title: 'Water company',
    text: 'Your invoice is ready',
    bigText:
      'Your invoice is ready. It will be paid by direct debit on the 28th, so there is nothing you need to do.',
    subText: 'Bills',
  }),
  'Bank alert': one(APPS.bank, {
    title: 'Card declined',
    text: 'A payment of 42.00 was declined',
  }),
  'Music player': one(APPS.player, {
    key: 'player',
    title: 'Now playing',
    text: 'Rain on a tin roof',
    isOngoing: true,
  }),
  'Incoming call': one(APPS.chat, {
    title: 'Mum',
    text: 'Incoming call',
    category: 'call',
  }),
  Alarm: one(APPS.clock, {
    title: 'Alarm',
    text: 'Time to get up',
    category: 'alarm',
  }),
  'Medicine reminder': one(APPS.clock, {
    title: 'Lunchtime',
    text: 'One tablet with food',
    category: 'reminder',
  }),
  'Work mail': one(APPS.mail, {
    title: 'Finance',
    text: 'Expenses are due on Friday',
    profile: '10',
  }),
};

export const AWKWARD_PRESETS = {
  'Group with summary': many(3, APPS.mail, n => ({
    groupKey: 'inbox',
    ...MAIL_GROUP[n - 1],
  })),
  'Full-screen alert': one(APPS.weather, {
    title: 'Storm warning',
    text: 'Stay indoors',
    isFullScreen: true,
  }),
  'No text': one(APPS.game, {}),
  'Withheld code': one(APPS.bank, {
    text: 'Sensitive notification content hidden',
    isRedacted: true,
  }),
  'Stylised letters': one(APPS.shop, {
    title: 'Last chance',
    text: 'Mega 𝐒𝐀\u200b𝐋𝐄 now on',
  }),
  'Download progress': many(100, APPS.game, n => ({
    key: 'download',
    title: 'New levels',
    text: `Downloaded ${n}%`,
    hasProgress: true,
  })),
  'Same one 20 times': many(20, APPS.mail, () => ({
    key: 'sync',
    text: 'Checking for mail',
  })),
  'Delivered twice': phone =>
    phone.deliver(
      postFrom(phone, APPS.shop, {text: 'Your parcel is on its way'}),
    ),
  'System app': one(
    {packageName: 'example.updater'},
    {appLabel: 'System updater', text: 'An update is ready'},
  ),
  'Over-long text': one(APPS.news, {
    title: 'The long read',
    bigText: 'And there was more to tell. '.repeat(1000),
  }),
  'Right to left': one(APPS.chat, {
    title: 'مكتب المدرسة',
    text: 'موعد الانصراف اليوم الساعة الثالثة عند البوابة الثانية',
  }),
  'Flood of 1,000': many(1000, APPS.shop, n => ({
    text: `Price drop on item ${n}`,
  })),
};
