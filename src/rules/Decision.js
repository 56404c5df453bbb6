import {MODE, OWN_PACKAGE, PART_MODE, PASS, REASON} from '../Constants';
import {byPackage, DEFAULT_RULE, isSilencedBy} from './AppRules';
import {hasText, isPersistent, textsOf} from './Events';
import {allows, compileKeywords, findKeywords} from './Keywords';
import {toLocal} from './LocalTime';
import {findDecidingPart} from './Parts';
import {covers} from './Schedules';
import {isRunning} from './Sessions';

/** Prepares the stored rules for `decide`. */
export const compileRules = saved => ({
  ...saved,
  appRules: byPackage(saved.appRules),
  keywords: compileKeywords(saved.keywords),
});

const verdict =
  isHidden =>
  (kind, id = null, label = null) => ({
    isHidden,
    cause: {kind, id, label: label || null},
  });
export const leave = verdict(false);
export const hide = verdict(true);

const isUrgent = ({category, isFullScreen, isInsistent, overridesDnd}) =>
  category === 'call' ||
  category === 'alarm' ||
  isFullScreen ||
  isInsistent ||
  overridesDnd;

/** The rule of an event's app, under the mode of its `part` if one has a choice. */
export const ruleFor = (event, {appRules, parts}) => {
  const rule = appRules.get(event.packageName) ?? DEFAULT_RULE;
  const part = parts.length > 0 && findDecidingPart(parts, event);
  return part ? {...rule, mode: part.mode, part} : rule;
};

/** The schedules that silence an event while they run. */
export const schedulesFor = (event, rule, schedules) =>
  schedules.filter(
    schedule =>
      isSilencedBy(rule, schedule) ||
      (schedule.allWorkApps && event.profile !== null && !rule.part),
  );

/** The one of them that is running; of several, one that brings back. */
export const findRunning = (schedules, {now, utcOffset}) => {
  const running = schedules.filter(schedule =>
    covers(schedule, toLocal(now, utcOffset)),
  );
  return running.find(schedule => schedule.bringBack) ?? running[0];
};

/**
 * The decision order, short of its last step, which `judge` adds. The verdict is
 * `{isHidden, cause: {kind, id, label}}`. `kind` is one of REASON if hidden, or
 * else of PASS. `id` is the keyword's or the schedule's, or the kind of part.
 */
export const decide = (event, rules, moment) => {
  const {packageName} = event;
  const {settings} = rules;
  const rule = ruleFor(event, rules);
  const {part} = rule;
  if (packageName === OWN_PACKAGE) {
    return leave(PASS.OWN);
  }
  if (isPersistent(event) && !settings.filterOngoing) {
    return leave(PASS.PERSISTENT);
  }
  if (rule.isPriority) {
    return leave(PASS.PRIORITY);
  }
  if (event.isRedacted) {
    return leave(PASS.WITHHELD);
  }
  if (packageName.includes('cellbroadcast')) {
    return leave(PASS.EMERGENCY);
  }
  if (isRunning(rules.pause, moment.now)) {
    return leave(PASS.PAUSED);
  }
  if (rule.mode === PART_MODE.PRIORITY) {
    return leave(PASS.PRIORITY_PART, part.kind, part.label);
  }
  // Text is folded only if a word could decide.
  const isHiddenAnyway =
    rule.mode === MODE.BLOCK || isRunning(rules.focus, moment.now);
  const words =
    isHiddenAnyway && !rules.keywords.some(allows)
      ? []
      : findKeywords(rules.keywords, textsOf(event), packageName);
  const appWord = words.find(word => allows(word) && word.packages);
  if (appWord) {
    return leave(PASS.APP_WORD, appWord.id, appWord.text);
  }
  if (rule.mode === MODE.BLOCK) {
    return hide(REASON.BLOCKED, part?.kind, part?.label);
  }
  if (settings.allowCallsAndAlarms && isUrgent(event)) {
    return leave(PASS.URGENT);
  }
  if (settings.allowReminders && event.category === 'reminder') {
    return leave(PASS.REMINDER);
  }
  if (!event.isGroupSummary && !hasText(event)) {
    return leave(PASS.NO_TEXT);
  }
  const globalWord = words.find(allows);
  if (globalWord) {
    return leave(PASS.GLOBAL_WORD, globalWord.id, globalWord.text);
  }
  if (isRunning(rules.focus, moment.now)) {
    return hide(REASON.FOCUS);
  }
  const schedule = findRunning(
    schedulesFor(event, rule, rules.schedules),
    moment,
  );
  if (schedule) {
    return hide(REASON.QUIET_HOURS, schedule.id, schedule.name);
  }
  return words.length > 0
    ? hide(REASON.KEYWORD, words[0].id, words[0].text)
    : leave(PASS.NO_RULE);
};
