import {MODE} from '../Constants';
import {follows} from './Schedules';

/** The rule of an app that has none. */
export const DEFAULT_RULE = {
  mode: MODE.ALLOW,
  isPriority: false,
  scheduleIds: null,
};

export const byPackage = apps =>
  new Map(apps.map(app => [app.packageName, app]));

/** Priority sets an app's mode aside. */
export const isInMode = (rule, mode) => !rule.isPriority && rule.mode === mode;

export const isSilencedBy = (rule, schedule) =>
  isInMode(rule, MODE.QUIET_ONLY) && follows(rule, schedule);

/** Whether the app is quiet-only, yet no schedule that is on ever silences it. */
export const lacksSchedule = (rule, schedules) =>
  isInMode(rule, MODE.QUIET_ONLY) &&
  !schedules.some(schedule => schedule.enabled && follows(rule, schedule));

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
