import * as v from 'valibot';
import {INCIDENT, LOG, RETENTION, THEME} from '../../Constants';
import {
  APP_RULE,
  KEYWORD,
  PART_RULE,
  SCHEDULE,
  SETTINGS,
} from '../../rules/Schemas';
import {NO_SESSION} from '../../rules/Sessions';

const SESSION = v.object({
  active: v.boolean(),
  startedAt: v.number(),
  endsAt: v.nullable(v.number()),
  presetMinutes: v.nullable(v.number()),
});

const happening = types =>
  v.object({type: v.enum(types), at: v.number(), count: v.number()});

// Each field has a default, so adding one needs no migration.
const MARKS = v.object({
  rulesChangedAt: v.nullish(v.number(), null),
  zone: v.nullish(v.string(), null),
  zoneChangedAt: v.optional(v.number(), 0),
  // Post times that a corrected clock left in the future. Catching up spares them.
  futurePosts: v.optional(v.array(v.number()), []),
  trust: v.nullish(
    v.object({
      trustedAt: v.number(),
      pendingAt: v.number(),
      peakAt: v.optional(v.number()),
    }),
    null,
  ),
  // Up to when, for each reason, the entries of a format 1 history count as read.
  readUntil: v.optional(v.record(v.string(), v.number()), {}),
  // The latest apps to be uninstalled, which an import must not list again.
  uninstalled: v.optional(v.array(v.string()), []),
  reminderDueAt: v.nullish(v.number(), null),
  hasAskedToRemind: v.optional(v.boolean(), false),
  incidents: v.optional(v.array(happening(INCIDENT)), []),
});

/** Each stored value, by name. */
export const SHAPES = {
  settings: SETTINGS,
  appRules: v.array(APP_RULE),
  parts: v.array(PART_RULE),
  schedules: v.array(SCHEDULE),
  keywords: v.array(KEYWORD),
  focus: SESSION,
  pause: SESSION,
  seenApps: v.array(v.object({packageName: v.string(), label: v.string()})),
  marks: MARKS,
  log: v.array(happening(LOG)),
};

/** The app's own notes, not the user's work: if unreadable, they start afresh. */
export const DISPOSABLE = ['seenApps', 'marks', 'log'];

export const FRESH_VALUES = {
  settings: v.parse(SETTINGS, {
    theme: THEME.SYSTEM,
    retention: RETENTION.MONTH,
    filterOngoing: false,
    allowCallsAndAlarms: true,
    muteDuringFocus: false,
    onboardingDone: false,
  }),
  appRules: [],
  parts: [],
  schedules: [],
  keywords: [],
  focus: NO_SESSION,
  pause: NO_SESSION,
  seenApps: [],
  marks: v.parse(MARKS, {}),
  log: [],
};
