import {MAX_LIST_ITEMS, MAX_LIST_LENGTH, REPEAT_WINDOW} from '../Constants';
import {contentOf, isStatus} from './Entries';
import {textsOf, threadOf} from './Events';
import {sumOf, uniqueBy} from './Lists';

const NUMBERS = /\p{Nd}+(?:[.,:]\p{Nd}+)*/gu;

const wordingOf = text => text.replace(NUMBERS, '');

// Of texts that differ only in their digits, the latest stands for all.
const earlierTextsOf = (stored, sighting) => {
  const current = textsOf(sighting).filter(Boolean).map(wordingOf);
  return uniqueBy(
    [
      ...stored.earlierTexts,
      ...textsOf(stored),
      ...sighting.earlierTexts,
    ].filter(text => text && !current.includes(wordingOf(text))),
    wordingOf,
  );
};

const isWithinLimits = texts =>
  texts.length <= MAX_LIST_ITEMS &&
  sumOf(texts, text => text.length) <= MAX_LIST_LENGTH;

// The very post that was saved, seen again after a kill or in a removal.
const isSeenAgain = (stored, sighting) =>
  sighting.postedAt === stored.lastPostedAt &&
  contentOf(sighting) === contentOf(stored);

const timesOf = ({lastPostedAt, listedAt, hiddenAt, repeatCount}) => ({
  lastPostedAt,
  listedAt,
  hiddenAt,
  repeatCount,
});

/**
 * What a stored entry becomes after a later sighting of the same identity: the
 * same object if nothing changes, or null if the sighting needs its own entry.
 * One that `isReturn` adds its text, but changes no time or count.
 */
export const absorb = (stored, sighting) => {
  if (isSeenAgain(stored, sighting)) {
    return stored.isNotRemoved ? {...stored, isNotRemoved: false} : stored;
  }
  const earlierTexts = isStatus(stored) ? earlierTextsOf(stored, sighting) : [];
  const joins =
    Math.abs(sighting.postedAt - stored.lastPostedAt) <= REPEAT_WINDOW &&
    sighting.reason === stored.reason &&
    sighting.ruleId === stored.ruleId &&
    threadOf(sighting) === threadOf(stored) &&
    isWithinLimits(earlierTexts);
  if (!joins) {
    return null;
  }
  return {
    ...sighting,
    seq: stored.seq,
    earlierTexts,
    postedAt: Math.min(sighting.postedAt, stored.postedAt),
    repeatCount: stored.repeatCount + sighting.repeatCount,
    ...(sighting.isReturn && timesOf(stored)),
  };
};
