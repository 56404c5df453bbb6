import {DELIVER, MODE, PART_MODE} from '../Constants';
import {uniqueBy} from './Lists';
import {follows} from './Schedules';

/** The rule of an app that has none. */
export const DEFAULT_RULE = {
  mode: MODE.ALLOW,
  isPriority: false,
  scheduleIds: null,
  deliver: DELIVER.NOW,
};

/** Whether a rule says more than having none would. */
export const isCustom = rule =>
  Object.entries(DEFAULT_RULE).some(([field, value]) => rule[field] !== value);

export const byPackage = apps =>
  new Map(apps.map(app => [app.packageName, app]));

/** Each app once, as `newer` has it if that does. */
export const mergeApps = (older, newer) =>
  uniqueBy([...older, ...newer], app => app.packageName);

/** Priority sets an app's mode aside. */
export const isInMode = (rule, mode) => !rule.isPriority && rule.mode === mode;

export const isSilencedBy = (rule, schedule) =>
  isInMode(rule, MODE.QUIET_ONLY) && follows(rule, schedule);

/** Those that the app follows and that are switched on. */
export const listFollowed = (rule, schedules) =>
  schedules.filter(schedule => schedule.enabled && follows(rule, schedule));

/** The rule as one of PART_MODE. */
export const choiceOf = rule =>
  rule.isPriority ? PART_MODE.PRIORITY : rule.mode;

/** An app that followed only this schedule is left with none, never with all. */
export const withoutSchedule = (rule, id) =>
  rule.scheduleIds?.includes(id)
    ? {...rule, scheduleIds: rule.scheduleIds.filter(other => other !== id)}
    : rule;

/** The least change that has this schedule silence the app. */
export const withSchedule = ({mode, scheduleIds}, id) => {
  const followed = mode === MODE.QUIET_ONLY ? scheduleIds : [];
  return {
    mode: MODE.QUIET_ONLY,
    scheduleIds: followed && [...new Set([...followed, id])],
  };
};

/** The least change that frees the app from this schedule. With none left, it is allowed. */
export const leavingSchedule = (rule, id, schedules) => {
  const scheduleIds = schedules
    .filter(schedule => schedule.id !== id && follows(rule, schedule))
    .map(schedule => schedule.id);
  if (rule.mode !== MODE.QUIET_ONLY) {
    return {};
  }
  return scheduleIds.length > 0
    ? {scheduleIds}
    : {mode: MODE.ALLOW, scheduleIds: null};
};
