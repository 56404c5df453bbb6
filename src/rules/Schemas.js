import * as v from 'valibot';
import {
  ACTION,
  EVERY_DAY,
  MAX_KEYWORD_LENGTH,
  MAX_SCHEDULE_NAME_LENGTH,
  MINUTES_PER_DAY,
  MODE,
  RETENTION,
  THEME,
} from '../Constants';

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
  updatedAt: instant,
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
  createdAt: instant,
});

export const NO_WORD = 'Enter a word or phrase.';
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/u;

export const KEYWORD = record({
  id: name,
  text: v.pipe(shortText(MAX_KEYWORD_LENGTH), v.regex(VISIBLE, NO_WORD)),
  action: v.optional(oneOf(ACTION), ACTION.HIDE),
  wholeWord: v.optional(flag, false),
  packages: v.nullish(
    v.pipe(listOf(name), v.nonEmpty('Choose at least one app.')),
    null,
  ),
  enabled: v.optional(flag, true),
  createdAt: instant,
});

/** The settings that travel in a rules file. */
export const PREFERENCES = record({
  theme: oneOf(THEME),
  retention: oneOf(RETENTION),
  filterOngoing: flag,
  allowCallsAndAlarms: flag,
  muteDuringFocus: flag,
});

export const SETTINGS = record({...PREFERENCES.entries, onboardingDone: flag});

/** The field that tells apart the items of each list. */
export const ID_FIELDS = {
  appRules: 'packageName',
  schedules: 'id',
  keywords: 'id',
};
