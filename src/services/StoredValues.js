import * as v from 'valibot';
import {LOG, REASON, RETENTION, STORAGE_FORMAT, THEME} from '../Constants';
import {APP_RULE, KEYWORD, SCHEDULE, SETTINGS} from '../rules/Schemas';
import {NO_SESSION} from '../rules/Sessions';

export const FRESH_VALUES = {
  settings: {
    theme: THEME.SYSTEM,
    retention: RETENTION.MONTH,
    filterOngoing: false,
    allowCallsAndAlarms: true,
    muteDuringFocus: false,
    onboardingDone: false,
  },
  appRules: [],
  schedules: [],
  keywords: [],
  focus: NO_SESSION,
  pause: NO_SESSION,
  seenApps: [],
  marks: {
    rulesChangedAt: null,
    zone: null,
    zoneChangedAt: 0,
    historySeenAt: 0,
    recapFrom: {[REASON.FOCUS]: 0, [REASON.QUIET_HOURS]: 0},
    hasAskedToRemind: false,
  },
  log: [],
};

const SESSION = v.object({
  active: v.boolean(),
  startedAt: v.number(),
  endsAt: v.nullable(v.number()),
  presetMinutes: v.nullable(v.number()),
});

const SCHEMAS = {
  settings: SETTINGS,
  appRules: v.array(APP_RULE),
  schedules: v.array(SCHEDULE),
  keywords: v.array(KEYWORD),
  focus: SESSION,
  pause: SESSION,
  seenApps: v.array(v.object({packageName: v.string(), label: v.string()})),
  marks: v.object({
    rulesChangedAt: v.nullable(v.number()),
    zone: v.nullable(v.string()),
    zoneChangedAt: v.number(),
    historySeenAt: v.number(),
    recapFrom: v.object({
      [REASON.FOCUS]: v.number(),
      [REASON.QUIET_HOURS]: v.number(),
    }),
    hasAskedToRemind: v.boolean(),
  }),
  log: v.array(
    v.object({type: v.enum(LOG), at: v.number(), count: v.number()}),
  ),
};

const NAMES = Object.keys(SCHEMAS);
// The app's own notes, not the user's work: if unreadable, they start afresh.
const DISPOSABLE = ['seenApps', 'marks', 'log'];

const keyOf = name => `feltbell.${name}`;

const decode = (name, json) => {
  if (json === null) {
    return {name, value: FRESH_VALUES[name]};
  }
  try {
    const {format, value} = JSON.parse(json);
    return format === STORAGE_FORMAT
      ? {name, value: v.parse(SCHEMAS[name], value)}
      : {name, isNewer: format > STORAGE_FORMAT};
  } catch {
    return {name};
  }
};

/** Reads every value at once. `unreadable` names the rules not in `values`. */
export const readValues = async keyValue => {
  const stored = await keyValue.getMany(NAMES.map(keyOf));
  const results = NAMES.map(name => decode(name, stored[keyOf(name)] ?? null));
  return {
    values: Object.fromEntries(
      results.filter(({value}) => value).map(({name, value}) => [name, value]),
    ),
    unreadable: results
      .filter(({name, value}) => !value && !DISPOSABLE.includes(name))
      .map(({name}) => name),
    isNewer: results.some(result => result.isNewer),
  };
};

export const writeValues = (keyValue, values) =>
  keyValue.setMany(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        keyOf(name),
        JSON.stringify({format: STORAGE_FORMAT, value}),
      ]),
    ),
  );
