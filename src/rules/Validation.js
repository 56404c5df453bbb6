import {safeParse} from 'valibot';
import {foldText} from './Folding';
import {allows, findDuplicate, spellingOf} from './Keywords';
import Refusal from './Refusal';
import {KEYWORD, NO_WORD} from './Schemas';

/** The value with its defaults filled in. Throws a Refusal if it is invalid. */
export const validate = (schema, value) => {
  const {issues, output} = safeParse(schema, value, {abortPipeEarly: true});
  if (issues) {
    const fields = issues.map(issue => [issue.path?.[0].key, issue.message]);
    throw new Refusal(issues[0].message, {fields: Object.fromEntries(fields)});
  }
  return output;
};

const refuseWord = text => {
  throw new Refusal(text, {fields: {text}});
};

/** Twins that are already stored can still be edited; no new one can be made. */
export const validateKeyword = (draft, keywords, wordOf) => {
  const keyword = validate(KEYWORD, draft);
  if (!foldText(keyword.text)) {
    refuseWord(NO_WORD);
  }
  const stored = keywords.find(other => other.id === keyword.id);
  const others = keywords.filter(
    other => !stored || !findDuplicate(stored, [other]),
  );
  const twin =
    findDuplicate(keyword, others, wordOf) ??
    findDuplicate(keyword, keywords, spellingOf);
  if (twin) {
    const kind = allows(twin) ? 'an always-allow word' : 'a keyword';
    const where = twin.packages ? ' for some of the same apps' : '';
    refuseWord(`“${twin.text}” is already ${kind}${where}.`);
  }
  return keyword;
};
