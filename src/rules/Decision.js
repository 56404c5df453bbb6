import {
  ACTION,
  MODE,
  OWN_PACKAGE,
  PASS,
  PERSISTENT_SNOOZE,
  REASON,
} from '../Constants';
import {byPackage, DEFAULT_RULE} from './AppRules';
import {readEvent, textsOf} from './Events';
import {compileKeywords, findKeywords} from './Keywords';
import {toLocal} from './LocalTime';
import {covers, follows, stretchOf} from './Schedules';
import {isRunning} from './Sessions';

/** Prepares the stored rules for `decide`. */
export const compileRules = saved => ({
  ...saved,
  appRules: byPackage(saved.appRules),
  keywords: compileKeywords(saved.keywords),
});

const leave = (step, keyword) => ({isHidden: false, step, keyword});
const hide = (step, keyword, schedule) => ({
  isHidden: true,
  step,
  keyword,
  schedule,
});

const isUrgent = ({category, isFullScreen}) =>
  isFullScreen || category === 'call' || category === 'alarm';
const allows = keyword => keyword.action === ACTION.ALLOW;
const allowsChosenApps = keyword => allows(keyword) && keyword.packages;

const findSchedule = (rule, schedules, local) => {
  const covering = schedules.filter(
    schedule => covers(schedule, local) && follows(rule, schedule),
  );
  return covering.find(schedule => schedule.bringBack) ?? covering[0];
};

/**
 * The verdict on a notification: `{isHidden, step}`, with the `keyword` or
 * `schedule` behind it. `step` is one of REASON if hidden, else one of PASS.
 */
export const decide = (event, rules, now, utcOffset) => {
  const {packageName} = event;
  const rule = rules.appRules.get(packageName) ?? DEFAULT_RULE;
  if (packageName === OWN_PACKAGE) {
    return leave(PASS.OWN);
  }
  if (event.isOngoing && !rules.settings.filterOngoing) {
    return leave(PASS.PERSISTENT);
  }
  if (rule.isPriority) {
    return leave(PASS.PRIORITY);
  }
  if (event.isRedacted) {
    return leave(PASS.WITHHELD);
  }
  if (isRunning(rules.pause, now)) {
    return leave(PASS.PAUSED);
  }
  const found = findKeywords(rules.keywords, textsOf(event), packageName);
  const hasWords = found.length > 0;
  const appWord = hasWords && found.find(allowsChosenApps);
  if (appWord) {
    return leave(PASS.APP_WORD, appWord);
  }
  if (rule.mode === MODE.BLOCK) {
    return hide(REASON.BLOCKED);
  }
  if (rules.settings.allowCallsAndAlarms && isUrgent(event)) {
    return leave(PASS.URGENT);
  }
  const globalWord = hasWords && found.find(allows);
  if (globalWord) {
    return leave(PASS.GLOBAL_WORD, globalWord);
  }
  if (isRunning(rules.focus, now)) {
    return hide(REASON.FOCUS);
  }
  const schedule =
    rule.mode === MODE.QUIET_ONLY &&
    findSchedule(rule, rules.schedules, toLocal(now, utcOffset));
  if (schedule) {
    return hide(REASON.QUIET_HOURS, undefined, schedule);
  }
  return hasWords ? hide(REASON.KEYWORD, found[0]) : leave(PASS.NO_RULE);
};

/**
 * When a hidden notification is to be posted again, or null to cancel it.
 * Android ignores a cancel of a persistent one, so that is snoozed.
 */
export const returnTime = (event, {schedule}, now, utcOffset) => {
  if (schedule?.bringBack) {
    return stretchOf(schedule, now, utcOffset).endsAt;
  }
  return event.isOngoing ? now + PERSISTENT_SNOOZE : null;
};

/** The verdict on a made-up notification at its `postedAt`, with `returnsAt`. */
export const rehearse = (fields, rules, utcOffset) => {
  const event = readEvent({key: 'rehearsal', ...fields});
  const verdict = decide(event, rules, event.postedAt, utcOffset);
  const returnsAt = verdict.isHidden
    ? returnTime(event, verdict, event.postedAt, utcOffset)
    : null;
  return {...verdict, returnsAt};
};
