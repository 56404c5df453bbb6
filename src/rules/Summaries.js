import {GROUP_WINDOW} from '../Constants';
import {isChat, textsOf, withoutWords} from './Events';
import {foldFields, foldText} from './Folding';
import {hashOf} from './Hashes';

const WORDS = /[\p{L}\p{N}\p{M}]+/gu;
const CUT_SHORT = /\.\.\.$/;

const wordMarks = folded =>
  (folded.match(WORDS) ?? []).map(word => hashOf(word));

/**
 * What a summary needs to know of one of its children, an event or an entry.
 * `verdict` is null for one that was let through.
 */
export const describeChild = (child, verdict) => ({
  postedAt: child.lastPostedAt ?? child.postedAt,
  verdict,
  isChat: isChat(child),
  words: isChat(child) ? [] : wordMarks(foldFields(textsOf(child))),
});

const isSaidBy = (line, children) => {
  const folded = foldText(line);
  const words = wordMarks(folded);
  if (CUT_SHORT.test(folded) && words.length > 3) {
    words.pop();
  }
  return (
    words.length > 0 &&
    children.some(child => words.every(word => child.words.includes(word)))
  );
};

export const cameTogether = (summary, child) =>
  Math.abs(child.postedAt - summary.postedAt) <= GROUP_WINDOW;

/** Whether a summary stands for children, and not for something of its own. */
export const hadChild = (summary, children) =>
  children.some(
    child =>
      cameTogether(summary, child) ||
      (child.isChat && (isChat(summary) || summary.lines.length > 0)),
  ) || summary.lines.some(line => isSaidBy(line, children));

/** Of a summary that had children, just the lines that none had; null if none. */
export const leftoverOf = (summary, children) => {
  const lines = children.some(child => child.isChat)
    ? []
    : summary.lines.filter(line => !isSaidBy(line, children));
  return lines.length > 0 ? {...withoutWords(summary), lines} : null;
};

/** The verdict on the child whose going left this summary empty, if one was hidden. */
export const findLastHidden = (summary, children) =>
  children.findLast(
    child => child.verdict && child.postedAt >= summary.postedAt - GROUP_WINDOW,
  )?.verdict;
