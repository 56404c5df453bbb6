import * as v from 'valibot';
import {MAX_RULES_FILE_BYTES} from '../Constants';
import {findDuplicate, spellingOf} from './Keywords';
import Refusal from './Refusal';
import {
  APP_RULE,
  KEYWORD,
  listOf,
  PART_RULE,
  PREFERENCES,
  record,
  RULE_LISTS,
  SCHEDULE,
} from './Schemas';

const FORMAT = 'feltbell-rules';
// Version 2 only adds fields that have defaults, so one shape reads both.
const VERSIONS = [1, 2];
const VERSION = VERSIONS[VERSIONS.length - 1];

const RULES_FILE = record({
  format: v.literal(FORMAT),
  version: v.picklist(VERSIONS, `It must be ${VERSIONS.join(' or ')}.`),
  settings: PREFERENCES,
  appRules: listOf(APP_RULE),
  parts: v.optional(listOf(PART_RULE), []),
  schedules: listOf(SCHEDULE),
  keywords: listOf(KEYWORD),
});

const toFile = (saved, isWritten) => {
  const fieldsOf = (item, {entries}) =>
    Object.fromEntries(
      Object.keys(entries)
        .filter(name => isWritten(item[name], entries[name]))
        .map(name => [name, item[name]]),
    );
  const lists = Object.entries(RULE_LISTS).map(([list, {schema}]) => [
    list,
    saved[list].map(item => fieldsOf(item, schema)),
  ]);
  return {
    format: FORMAT,
    version: VERSION,
    settings: fieldsOf(saved.settings, PREFERENCES),
    ...Object.fromEntries(lists),
  };
};

const isNotDefault = (value, schema) =>
  JSON.stringify(value) !== JSON.stringify(v.getDefault(schema));

const fits = text =>
  new TextEncoder().encode(text).length <= MAX_RULES_FILE_BYTES;

/** Laid out for reading, unless only a bare file would be small enough to import. */
export const writeRulesFile = saved => {
  const whole = toFile(saved, () => true);
  const laidOut = `${JSON.stringify(whole, null, 2)}\n`;
  if (fits(laidOut)) {
    return laidOut;
  }
  const bare = JSON.stringify(toFile(saved, isNotDefault));
  if (!fits(bare)) {
    throw new Refusal('Your rules do not fit in a file of 1 MB.');
  }
  return bare;
};

const refuseField = (path, cause) => {
  const field = path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('');
  throw new Refusal(`The field ${field.slice(1, 80)} is wrong. ${cause}`);
};

const checkIds = rules =>
  Object.entries(RULE_LISTS).forEach(([list, {field, keyOf}]) => {
    const seen = new Set();
    rules[list].forEach((item, index) => {
      if (seen.has(keyOf(item))) {
        refuseField([list, index, field], 'An earlier item has the same one.');
      }
      seen.add(keyOf(item));
    });
  });

const checkScheduleLinks = ({appRules, schedules}) => {
  const ids = new Set(schedules.map(schedule => schedule.id));
  appRules.forEach(({scheduleIds}, index) => {
    if (scheduleIds?.some(id => !ids.has(id))) {
      refuseField(
        ['appRules', index, 'scheduleIds'],
        'It names a schedule that is not in the file.',
      );
    }
  });
};

const checkDuplicateWords = ({keywords}) => {
  const byWord = new Map();
  keywords.forEach((keyword, index) => {
    const word = spellingOf(keyword.text);
    const earlier = byWord.get(word) ?? [];
    if (findDuplicate(keyword, earlier, spellingOf)) {
      refuseField(
        ['keywords', index, 'text'],
        'An earlier keyword has the same word for the same apps.',
      );
    }
    byWord.set(word, [...earlier, keyword]);
  });
};

const NOT_RULES = 'This is not a Feltbell rules file';
// An engine's own message can quote the file, so only the place is taken from it.
const PLACE = /line \d+|position \d+/;

const parseJson = text => {
  try {
    // Trimming also takes off a byte-order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    const place = error.message.match(PLACE);
    throw new Refusal(
      `${NOT_RULES}: it is not valid JSON in UTF-8${place ? `, at ${place[0]}` : ''}.`,
    );
  }
};

/** The rules in a file's text, which is null if the file was too large. */
export const readRulesFile = text => {
  if (text === null) {
    throw new Refusal(
      'This file is larger than 1 MB, the limit for a rules file.',
    );
  }
  const json = parseJson(text);
  if (json?.format !== FORMAT) {
    throw new Refusal(`${NOT_RULES}: its field format must be “${FORMAT}”.`);
  }
  if (Number.isInteger(json.version) && json.version > VERSION) {
    throw new Refusal(
      `This file is from a newer Feltbell: its field version is ${json.version}. Update the app to import it.`,
    );
  }
  const {issues, output} = v.safeParse(RULES_FILE, json, {abortEarly: true});
  if (issues) {
    refuseField(
      issues[0].path.map(step => step.key),
      issues[0].message,
    );
  }
  checkIds(output);
  checkScheduleLinks(output);
  checkDuplicateWords(output);
  const {settings, appRules, schedules, keywords} = output;
  const parts = output.parts.map(part => ({
    ...part,
    label: part.label || part.id,
  }));
  return {settings, appRules, parts, schedules, keywords};
};
