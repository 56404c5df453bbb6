import {safeParse} from 'valibot';
import {ACTION} from '../Constants';
import {findDuplicate} from './Keywords';
import Refusal from './Refusal';
import {KEYWORD} from './Schemas';

/** The value with its defaults filled in. Throws a Refusal if it is invalid. */
export const validate = (schema, value) => {
  const {issues, output} = safeParse(schema, value, {abortPipeEarly: true});
  if (issues) {
    const fields = issues.map(issue => [issue.path?.[0].key, issue.message]);
    throw new Refusal(issues[0].message, Object.fromEntries(fields));
  }
  return output;
};

export const validateKeyword = (draft, keywords) => {
  const keyword = validate(KEYWORD, draft);
  const twin = findDuplicate(keyword, keywords);
  if (twin) {
    const kind =
      twin.action === ACTION.ALLOW ? 'an always-allow word' : 'a keyword';
    const where =
      keyword.packages || twin.packages ? ' for some of the same apps' : '';
    const text = `“${twin.text}” is already ${kind}${where}.`;
    throw new Refusal(text, {text});
  }
  return keyword;
};
