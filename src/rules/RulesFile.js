import {literal, safeParse} from 'valibot';
import {MAX_RULES_FILE_BYTES} from '../Constants';
import {findDuplicate, spellingOf} from './Keywords';
import Refusal from './Refusal';
import {
  APP_RULE,
  ID_FIELDS,
  KEYWORD,
  listOf,
  PREFERENCES,
  record,
  SCHEDULE,
} from './Schemas';

const FORMAT = 'feltbell-rules';
const VERSION = 1;
const PREFERENCE_NAMES = Object.keys(PREFERENCES.entries);

const RULES_FILE = record({
  format: literal(FORMAT),
  version: literal(VERSION, `It must be ${VERSION}.`),
  settings: PREFERENCES,
  appRules: listOf(APP_RULE),
  schedules: listOf(SCHEDULE),
  keywords: listOf(KEYWORD),
});

export const writeRulesFile = ({settings, appRules, schedules, keywords}) => {
  const preferences = PREFERENCE_NAMES.map(name => [name, settings[name]]);
  const file = {
    format: FORMAT,
    version: VERSION,
    settings: Object.fromEntries(preferences),
    appRules,
    schedules,
    keywords,
  };
  const text = `${JSON.stringify(file, null, 2)}\n`;
  if (new TextEncoder().encode(text).length > MAX_RULES_FILE_BYTES) {
    throw new Refusal('Your rules do not fit in a file of 1 MB.');
  }
  return text;
};

const refuseField = (path, cause) => {
  const field = path
    .map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('');
  throw new Refusal(`The field ${field.slice(1)} is wrong. ${cause}`);
};

const checkIds = rules =>
  Object.entries(ID_FIELDS).forEach(([list, field]) => {
    const seen = new Set();
    rules[list].forEach((item, index) => {
      if (seen.has(item[field])) {
        refuseField([list, index, field], 'An earlier item has the same one.');
      }
      seen.add(item[field]);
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

const parseJson = text => {
  try {
    // Trimming also takes off a byte-order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    throw new Refusal(`This file is not valid JSON in UTF-8. ${error.message}`);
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
    throw new Refusal(
      `This is not a Feltbell rules file: its field format must be “${FORMAT}”.`,
    );
  }
  if (json.version > VERSION) {
    throw new Refusal(
      `This file is from a newer Feltbell: its field version is ${json.version}. Update the app to import it.`,
    );
  }
  const {issues, output} = safeParse(RULES_FILE, json, {abortEarly: true});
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
  return {settings, appRules, schedules, keywords};
};
