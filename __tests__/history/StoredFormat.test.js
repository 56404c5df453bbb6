import {
  FIXTURE_TIME,
  readFixtureFile,
  readFixtureRules,
  readFixtureValues,
} from '../support/Fixtures';
import {chatWith, KILL, post, story} from '../support/Story';

const openFormat = format =>
  story([], {
    values: readFixtureValues(format),
    databaseFile: readFixtureFile(format),
    clockShift: FIXTURE_TIME,
  });

test('data stored in format 1 opens whole, and can be searched and added to', async () => {
  const phone = await openFormat(1);
  const messages = [{sender: 'Home', text: 'Good night'}];

  expect(phone.saved()).toMatchObject({
    settings: {theme: 'dark', retention: 'manual', filterOngoing: true},
    schedules: [
      {
        name: 'Night',
        startMinute: 1320,
        endMinute: 420,
        days: 31,
        bringBack: true,
      },
    ],
    appRules: [
      {mode: 'quiet_only', scheduleIds: [phone.saved().schedules[0].id]},
      {mode: 'block'},
      {isPriority: true},
    ],
    keywords: [
      {text: 'скидка', wholeWord: true, packages: ['app.shop']},
      {text: 'school', action: 'allow'},
    ],
    focus: {active: true, presetMinutes: 60},
    seenApps: expect.arrayContaining([
      {packageName: 'system.updater', label: 'Updater'},
    ]),
    marks: {hasAskedToRemind: true},
  });
  expect(await phone.entries()).toMatchObject([
    {
      messages,
      reason: 'quiet_hours',
      reasonDetail: 'Night',
      returnsAt: Date.parse('2027-01-06T07:00Z'),
    },
    {text: 'Track 2', isOngoing: true, repeatCount: 3, reason: 'blocked'},
    {text: 'Update ready', appLabel: 'Updater', reason: 'focus'},
    {
      title: 'Deals',
      bigText: 'СКИДКА 🔥 today',
      subText: 'Shoes',
      lines: ['One', 'Two'],
      reason: 'keyword',
    },
  ]);
  expect(await phone.texts({search: 'скидка'})).toEqual(['СКИДКА 🔥']);
  expect(await phone.texts({search: 'shoes deals'})).toEqual(['СКИДКА 🔥']);

  await phone.play(post('e', 'New'), KILL);
  expect(await phone.entries()).toHaveLength(5);
  expect(phone.saved().settings).toMatchObject({
    theme: 'dark',
    allowReminders: true,
  });
});

describe('data stored in format 2', () => {
  test('opens whole', async () => {
    const phone = await openFormat(2);
    expect(phone.saved()).toMatchObject({
      settings: {
        allowReminders: false,
        cutSounds: true,
        lockHistory: true,
        deliveryTimes: [540, 1200],
      },
      schedules: [{name: 'Night', bringBack: true, allWorkApps: true}],
      appRules: [{deliver: 'times'}, {isPriority: true, deliver: 30}],
      parts: [
        {kind: 'chat', id: 'c-a', profile: '10', label: 'Crew', mode: 'block'},
        {kind: 'channel', id: 'orders', mode: 'priority'},
      ],
      keywords: [{text: 'скидка'}, {text: 'school', packages: ['app.mail']}],
      focus: {active: true, presetMinutes: 45},
      marks: {reminderDueAt: Date.parse('2027-01-05T23:45Z')},
    });
    expect(await phone.entries()).toMatchObject([
      {
        text: 'Arriving in 2 min',
        earlierTexts: ['Driver PIN is 7310'],
        repeatCount: 2,
        reason: 'focus',
      },
      {profile: '10', reason: 'quiet_hours', reasonDetail: 'Night'},
      {reason: 'held', returnsAt: Date.parse('2027-01-06T09:00Z')},
      {bigText: 'СКИДКА 🔥 today', lines: ['One', 'Two'], reason: 'keyword'},
      {text: 'See you there', reason: 'blocked', isUnread: true},
      {
        messages: [
          {
            sender: 'Sam',
            text: 'Lunch with José?',
            sentAt: Date.parse('2027-01-05T12:00Z'),
          },
        ],
        conversationTitle: 'Crew',
        channelName: 'Group chats',
        isUnread: false,
      },
    ]);
    expect(await phone.texts({search: 'скидка'})).toEqual(['СКИДКА 🔥']);
    expect(await phone.texts({search: 'jose lunch'})).toEqual([
      'Lunch with José?',
    ]);
    expect(await phone.texts({packageName: 'app.mail'})).toEqual([
      'Your invoice is ready',
    ]);
  });

  test('still knows its old messages, its repeats and its returns', async () => {
    const phone = await openFormat(2);
    const say = chatWith({conversationTitle: 'Crew', profile: '10'});
    say('Lunch with José?');
    say('Door code 4821');
    say('On my way', {isOwn: true});
    say('See you there');
    await phone.play(
      say('Good night'),
      post('e', 'Arriving in 1 min', {
        packageName: 'system.ride',
        hasProgress: true,
      }),
      post('c', 'Your invoice is ready', {
        packageName: 'app.mail',
        title: 'Water company',
      }),
    );
    const [{thread}] = await phone.entries({search: 'good night'});
    // The door code had been deleted.
    expect(await phone.messages({thread})).toEqual([
      'Lunch with José?',
      'See you there',
      'Good night',
    ]);
    expect(await phone.entries()).toHaveLength(7);
  });
});

test.each([1, 2])('a rules file of version %i imports whole', async version => {
  const file = readFixtureRules(version);
  const {
    settings,
    appRules,
    parts = [],
    schedules,
    keywords,
  } = JSON.parse(file);
  const phone = await story([{import: file}]);
  expect(phone.saved()).toMatchObject({
    settings,
    appRules,
    parts,
    schedules,
    keywords,
  });
});
