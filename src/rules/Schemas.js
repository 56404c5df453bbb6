import * as v from 'valibot';
import {
  ACTION,
  COOLDOWNS,
  DELIVER,
  EVERY_DAY,
  MAX_DELIVERY_TIMES,
  MAX_FOCUS_MINUTES,
  MAX_KEYWORD_LENGTH,
  MAX_SCHEDULE_NAME_LENGTH,
  MIN_FOCUS_MINUTES,
  MINUTES_PER_DAY,
  MODE,
  PART,
  PART_MODE,
  RETENTION,
  THEME,
} from '../Constants';
import {isVisible} from './Folding';
import {unique} from './Lists';
import {keyOfPart} from './Parts';

// The shape of each rule, for the forms, the rules file and storage alike.

const describeKey = ({expected}) => {
  if (expected === 'Object') {
    return 'It must be an object.';
  }
  return expected === 'never'
    ? 'Feltbell has no such field.'
    : 'It is missing.';
};

export const record = entries => v.strictObject(entries, describeKey);
export const listOf = item => v.array(item, 'It must be a list.');

const text = v.string('It must be text.');
const name = v.pipe(text, v.nonEmpty('It must not be empty.'));
const flag = v.boolean('It must be true or false.');

const oneOf = choices => {
  const values = Object.values(choices);
  return v.picklist(values, `It must be one of: ${values.join(', ')}.`);
};

const wholeNumber = max =>
  v.custom(
    value => Number.isInteger(value) && value >= 0 && value <= max,
    `It must be a whole number from 0 to ${max}.`,
  );

const shortText = max =>
  v.pipe(
    text,
    v.trim(),
    v.check(
      value => Array.from(value).length <= max,
      `Use ${max} characters or fewer.`,
    ),
  );

const instant = v.optional(wholeNumber(Number.MAX_SAFE_INTEGER), 0);
const minute = wholeNumber(MINUTES_PER_DAY - 1);

export const APP_RULE = record({
  packageName: name,
  label: v.optional(text, ''),
  mode: v.optional(oneOf(MODE), MODE.ALLOW),
  isPriority: v.optional(flag, false),
  scheduleIds: v.nullish(listOf(name), null),
  deliver: v.optional(
    oneOf([...Object.values(DELIVER), ...COOLDOWNS]),
    DELIVER.NOW,
  ),
  updatedAt: instant,
});

export const PART_RULE = record({
  packageName: name,
  kind: oneOf(PART),
  id: name,
  profile: v.nullish(name),
  label: v.optional(text, ''),
  mode: oneOf(PART_MODE),
});

export const SCHEDULE = record({
  id: name,
  name: v.nullish(shortText(MAX_SCHEDULE_NAME_LENGTH), ''),
  startMinute: minute,
  endMinute: minute,
  days: v.pipe(
    wholeNumber(EVERY_DAY),
    v.minValue(1, 'Choose at least one day.'),
  ),
  enabled: v.optional(flag, true),
  bringBack: v.optional(flag, false),
  allWorkApps: v.optional(flag, false),
  createdAt: instant,
});

export const NO_WORD = 'Enter a word or phrase.';

export const KEYWORD = record({
  id: name,
  text: v.pipe(shortText(MAX_KEYWORD_LENGTH), v.check(isVisible, NO_WORD)),
  action: v.optional(oneOf(ACTION), ACTION.HIDE),
  wholeWord: v.optional(flag, false),
  packages: v.nullish(
    v.pipe(listOf(name), v.nonEmpty('Choose at least one app.')),
    null,
  ),
  enabled: v.optional(flag, true),
  createdAt: instant,
});

export const FOCUS_LENGTH = record({
  minutes: v.nullable(
    v.custom(
      value =>
        Number.isInteger(value) &&
        value >= MIN_FOCUS_MINUTES &&
        value <= MAX_FOCUS_MINUTES,
      `Choose from ${MIN_FOCUS_MINUTES} minutes to ${MAX_FOCUS_MINUTES / 60} hours.`,
    ),
  ),
});

const DELIVERY_TIMES = v.pipe(
  listOf(minute),
  v.transform(minutes => unique(minutes).sort((a, b) => a - b)),
  v.nonEmpty('Keep at least one time.'),
  v.maxLength(MAX_DELIVERY_TIMES, `Use ${MAX_DELIVERY_TIMES} times or fewer.`),
);

/** The settings that travel in a rules file. A new one needs a default. */
export const PREFERENCES = record({
  theme: oneOf(THEME),
  retention: oneOf(RETENTION),
  filterOngoing: flag,
  allowCallsAndAlarms: flag,
  muteDuringFocus: flag,
  allowReminders: v.optional(flag, true),
  cutSounds: v.optional(flag, false),
  lockHistory: v.optional(flag, false),
  deliveryTimes: v.optional(DELIVERY_TIMES, [480, 780, 1080]),
});

export const SETTINGS = record({...PREFERENCES.entries, onboardingDone: flag});

const byId = {field: 'id', keyOf: item => item.id};

/** Each list of rules: its items' shape, and what tells them apart. */
export const RULE_LISTS = {
  appRules: {
    schema: APP_RULE,
    field: 'packageName',
    keyOf: rule => rule.packageName,
  },
  parts: {schema: PART_RULE, field: 'id', keyOf: keyOfPart},
  schedules: {schema: SCHEDULE, ...byId},
  keywords: {schema: KEYWORD, ...byId},
};
