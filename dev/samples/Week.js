import {
  ACTION,
  DAY,
  EVERY_DAY,
  HOUR,
  MINUTE,
  MODE,
  PART,
  PART_MODE,
  WEEKDAYS,
} from '../../src/Constants';
import {findDuplicate} from '../../src/rules/Keywords';
import {fromLocal, toLocal} from '../../src/rules/LocalTime';
import {setAppRules, setPartMode} from '../../src/store/edits/AppEdits';
import {saveKeywords, saveSchedule} from '../../src/store/edits/RuleEdits';
import {startFocus, stopFocus} from '../../src/store/edits/Sessions';
import {markAllRead} from '../../src/store/history/Unread';
import {followClock} from '../../src/store/saved/Time';
import {selectKeywords} from '../../src/store/Selectors';
import {APPS} from './Apps';
import {createBusyPhone} from './BusyPhone';

const {bank, chat, food, game, news, shop, social, work} = APPS;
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
  setAppRules(names(chat, news, social), {
    mode: MODE.QUIET_ONLY,
    scheduleIds: ['sample-night'],
  }),
  setPartMode(
    {
      packageName: chat.packageName,
      kind: PART.CHAT,
      id: 'chat-family',
      label: 'Family',
    },
    PART_MODE.PRIORITY,
  ),
];

const KEYWORDS = [
  {text: 'Sale', wholeWord: true},
  {text: 'Discount'},
  {text: 'Offer', packages: names(shop, food)},
  {text: 'Urgent', action: ACTION.ALLOW},
];

const DAYS = 7;
const MEAN_GAP = 11 * MINUTE;
const LAST_FOCUS = 2 * HOUR;
const SHOWN_FOR = 30 * MINUTE;

// Each step is `[instant, act]`. It ends on a busy Focus that is yet to be read.
const planWeek = (phone, now) => {
  const busy = createBusyPhone({seed: 'week'});
  const today = toLocal(now, phone.clock.utcOffset).day;
  const focusAt = now - LAST_FOCUS - SHOWN_FOR;
  const steps = [
    [focusAt - 1, () => phone.run(markAllRead())],
    [focusAt, () => phone.run(startFocus(null))],
    [focusAt + LAST_FOCUS, () => phone.run(stopFocus())],
  ];
  for (let day = today - DAYS + 1; day < today; day += 1) {
    const at = fromLocal(day, 570, phone.clock.utcOffset);
    steps.push([at, () => phone.run(startFocus(null))]);
    steps.push([at + LAST_FOCUS, () => phone.run(stopFocus())]);
  }
  const post = () => busy.next(phone.clock.now()).forEach(phone.post);
  for (let at = now - DAYS * DAY; at < now;) {
    steps.push([at, post]);
    at += Math.ceil((busy.random() * 2 * MEAN_GAP) / (at > focusAt ? 6 : 1));
  }
  return steps.sort(([a], [b]) => a - b);
};

const addRules = phone => {
  const keywords = selectKeywords(phone.getStore().getState());
  const newWords = KEYWORDS.filter(
    keyword => !findDuplicate(keyword, keywords),
  );
  return Promise.all([...RULES, saveKeywords(newWords)].map(phone.run));
};

/** Adds sample rules, then lives through the last seven days under them. */
export const loadSampleWeek = async phone => {
  const now = phone.clock.now();
  phone.grantAccess();
  phone.setInFront(false);
  // The app trusts a clock that has been set back once it has run for a day.
  const leadIn = [3, 2, 1].map(days => [
    now - (DAYS + 2 * days) * DAY,
    () => phone.run(followClock()),
  ]);
  await addRules(phone);
  for (const [at, act] of [...leadIn, ...planWeek(phone, now)]) {
    phone.setTime(at);
    phone.state.shade.forEach(
      ({key, postedAt}) => at - postedAt > SHOWN_FOR && phone.dismiss(key),
    );
    await act();
    await phone.settle();
  }
  phone.setTime(now);
  phone.setInFront(true);
};
