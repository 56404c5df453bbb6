import {GROUP_WINDOW, MAX_LIST_ITEMS} from '../Constants';
import {isChat, textsOf, withoutWords} from './Events';
import {foldText} from './Folding';
import {hashOf} from './Hashes';

const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const CUT_SHORT = /\.\.\.$/;

const wordMarks = folded =>
  (folded.match(WORDS) ?? []).map(word => hashOf(word));

/**
 * What a summary needs to know of one of its children, an event or an entry.
 * `verdict` is null for one that was let through.
 */
export const describeChild = (child, verdict, texts = textsOf(child)) => ({
  postedAt: child.lastPostedAt ?? child.postedAt,
  verdict,
  isChat: isChat(child),
  fields: texts.filter(Boolean).map(text => wordMarks(foldText(text))),
});

const sharedStart = (words, field) => {
  const differs = words.findIndex((word, i) => word !== field[i]);
  return differs === -1 ? words.length : differs;
};

// A line is made of the beginnings of a child's fields, such as its title and text.
const isMadeOf = (words, fields) => {
  const length = Math.max(0, ...fields.map(field => sharedStart(words, field)));
  return (
    length > 0 &&
    (length === words.length || isMadeOf(words.slice(length), fields))
  );
};

const isSaidBy = (line, children) => {
  const folded = foldText(line);
  const words = wordMarks(folded).slice(0, MAX_LIST_ITEMS);
  if (CUT_SHORT.test(folded) && words.length > 3) {
    words.pop();
  }
  return children.some(child => isMadeOf(words, child.fields));
};

export const cameTogether = (summary, child) =>
  Math.abs(child.postedAt - summary.postedAt) <= GROUP_WINDOW;

/** Whether a summary stands for children, and not for something of its own. */
export const hadChild = (summary, children) =>
  children.some(child => cameTogether(summary, child)) ||
  (!isChat(summary) && summary.lines.some(line => isSaidBy(line, children)));

/** The lines that no child had. One that came with a chat only retells the chats. */
export const unsaidLines = (summary, children) =>
  children.some(child => child.isChat && cameTogether(summary, child))
    ? []
    : summary.lines.filter(line => !isSaidBy(line, children));

/** Of a summary that had children, just those lines; null if there are none. */
export const leftoverOf = (summary, children) => {
  const lines = unsaidLines(summary, children);
  return lines.length > 0 ? {...withoutWords(summary), lines} : null;
};

/** The verdict on the child whose going left this summary empty, if one was hidden. */
export const findLastHidden = (summary, children) =>
  children.findLast(
    child => child.verdict && child.postedAt >= summary.postedAt - GROUP_WINDOW,
  )?.verdict;
