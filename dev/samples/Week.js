import {ACTION, EVERY_DAY, MINUTE, MODE, WEEKDAYS} from '../../src/Constants';
import {findDuplicate} from '../../src/rules/Keywords';
import {fromLocal, toLocal} from '../../src/rules/LocalTime';
import {
  saveKeyword,
  saveSchedule,
  setAppRules,
} from '../../src/store/edits/RuleEdits';
import {startFocus, stopFocus} from '../../src/store/edits/Sessions';
import {
  dismissRecap,
  loadRecap,
  markHistorySeen,
} from '../../src/store/history/Unseen';
import {selectKeywords} from '../../src/store/Selectors';
import {APPS, postFrom} from './Apps';
import {GROUP_CHAT} from './Presets';

const {bank, chat, food, game, mail, news, shop, social, work} = APPS;
const names = (...apps) => apps.map(app => app.packageName);

const RULES = [
  saveSchedule({
    id: 'sample-night',
    name: 'Night',
    startMinute: 1320,
    endMinute: 420,
    days: EVERY_DAY,
  }),
  saveSchedule({
    id: 'sample-evening',
    name: 'After work',
    startMinute: 1080,
    endMinute: 1320,
    days: WEEKDAYS,
  }),
  setAppRules(names(bank), {isPriority: true}),
  setAppRules(names(game), {mode: MODE.BLOCK}),
  setAppRules(names(work), {mode: MODE.QUIET_ONLY}),
  setAppRules(names(news, social), {
    mode: MODE.QUIET_ONLY,
    scheduleIds: ['sample-night'],
  }),
];

const KEYWORDS = [
  {text: 'Sale', wholeWord: true},
  {text: 'Discount'},
  {text: 'Offer', packages: names(shop, food)},
  {text: 'Urgent', action: ACTION.ALLOW},
];

// The hour, the app, the title and texts to take turns with.
const ROUTINE = [
  [
    0.7,
    social,
    'Allotment society',
    ['12 new photos of the open day', 'Three people liked your post'],
  ],
  [
    6.2,
    news,
    'Morning briefing',
    ['Bridge reopens after repairs', 'Library to open on Sundays'],
  ],
  [
    8.4,
    game,
    'Your lives are full',
    ['Come back and beat level 84', 'A daily gift is waiting'],
  ],
  [
    11.8,
    food,
    'Hungry yet?',
    ['Lunch offer: two bowls for one', 'Your discount ends at two'],
  ],
  [
    13.1,
    shop,
    'Picked for you',
    ['The winter sale starts now', 'An offer on walking boots'],
  ],
  [
    15.6,
    mail,
    'Garden centre',
    ['A discount on spring bulbs', 'Members’ sale this weekend'],
  ],
  [17.3, game, 'New tournament', ['Your team needs 300 more pebbles']],
  [
    19.2,
    work,
    'Design review',
    ['Two comments on the spring plan', 'Moved to Thursday at ten'],
  ],
  [
    22.6,
    social,
    'Running club',
    ['Sunday’s route has been posted', 'New poll: where to eat after'],
  ],
  [23.3, news, 'Late edition', ['Council backs the new cycle lane']],
];

const DURING_FOCUS = [
  [work, {title: 'Stand-up notes', text: 'You have two new tasks'}],
  [mail, {title: 'Water company', text: 'Your invoice is ready'}],
  [chat, GROUP_CHAT],
];

const planDay = (phone, day) => [
  ...ROUTINE.filter((_, i) => (day * 3 + i) % 7 < 7 - (day % 3) * 1.5).map(
    ([hour, app, title, texts]) => [
      hour,
      () => postFrom(phone, app, {title, text: texts[day % texts.length]}),
    ],
  ),
  [9.5, () => phone.run(startFocus(25))],
  ...DURING_FOCUS.slice(day % 2).map(([app, fields], i) => [
    9.6 + i / 10,
    () => postFrom(phone, app, fields),
  ]),
  [9.9, () => phone.run(stopFocus())],
];

/** Adds sample rules, then lives through the last seven days under them. */
export const loadSampleWeek = async phone => {
  const {clock} = phone;
  const now = clock.now();
  const today = toLocal(now, clock.utcOffset).day;
  phone.grantAccess();
  const keywords = selectKeywords(phone.getStore().getState());
  const newWords = KEYWORDS.filter(
    keyword => !findDuplicate(keyword, keywords),
  );
  await Promise.all([...RULES, ...newWords.map(saveKeyword)].map(phone.run));
  phone.setInFront(false);

  const catchUp = async () => {
    await phone.run(dismissRecap((await phone.run(loadRecap())).spans));
    await phone.run(markHistorySeen());
  };
  const steps = [6, 5, 4, 3, 2, 1, 0]
    .map(daysAgo => today - daysAgo)
    .flatMap(day =>
      planDay(phone, day).map(([hour, act]) => ({
        at: fromLocal(day, Math.round(hour * 60), clock.utcOffset),
        act,
      })),
    )
    .filter(({at}) => at < now)
    .sort((a, b) => a.at - b.at);
  steps.splice(-9, 0, {at: steps.at(-9).at - MINUTE, act: catchUp});

  for (const {at, act} of steps) {
    phone.setTime(at);
    const posted = await act();
    await phone.settle();
    phone.dismiss(posted?.key);
  }
  phone.setTime(now);
  phone.setInFront(true);
};
