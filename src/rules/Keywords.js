import {foldFields, foldLetters, foldText} from './Folding';
import {buildSieve, sift} from './WordSieve';

const WORD = /[\p{L}\p{N}\p{M}]/u;
const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Bopomofo}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}\p{sc=Yi}\p{sc=Javanese}\p{sc=Balinese}\p{sc=Tai_Tham}\p{sc=New_Tai_Lue}ー]/u;

const isSpacedLetter = letter =>
  letter !== undefined && WORD.test(letter) && !UNSPACED.test(letter);

const splitsWord = (text, index) =>
  isSpacedLetter(Array.from(text.substring(index - 2, index)).pop()) &&
  isSpacedLetter(Array.from(text.substring(index, index + 2))[0]);

// The apostrophe in "won't" ends no word, though the one in "sale's" does.
const runsOn = (text, end) =>
  splitsWord(text, end) || text.startsWith("N'T", end - 1);

/** Where a folded term next stands in a folded text, or -1. */
export const indexOfTerm = (text, {folded, wholeWord}, from) => {
  let index = text.indexOf(folded, from);
  while (
    wholeWord &&
    index !== -1 &&
    (splitsWord(text, index) || runsOn(text, index + folded.length))
  ) {
    index = text.indexOf(folded, index + 1);
  }
  return index;
};

const longestWord = ({folded}) =>
  folded.split(' ').sort((a, b) => b.length - a.length)[0];

/** Folds the enabled keywords once, for any number of `findKeywords` calls. */
export const compileKeywords = keywords => {
  const list = keywords
    .filter(keyword => keyword.enabled)
    .map(keyword => ({...keyword, folded: foldText(keyword.text)}));
  return {list, sieve: buildSieve(list.map(longestWord))};
};

/** The keywords that cover this app and stand in one of the texts, in order. */
export const findKeywords = ({list, sieve}, texts, packageName) => {
  const candidates =
    list.length > 0 ? sift(sieve, foldLetters(texts.join('\n'))) : list;
  if (candidates.length === 0) {
    return candidates;
  }
  const folded = foldFields(texts);
  return Array.from(new Set(candidates))
    .sort((a, b) => a - b)
    .map(index => list[index])
    .filter(
      keyword =>
        (!keyword.packages || keyword.packages.includes(packageName)) &&
        indexOfTerm(folded, keyword, 0) !== -1,
    );
};

const shareApps = (one, other) =>
  !one.packages ||
  !other.packages ||
  one.packages.some(name => other.packages.includes(name));

/** Another keyword with the same word for any of the same apps. */
export const findDuplicate = (keyword, keywords) => {
  const folded = foldText(keyword.text);
  return keywords.find(
    other =>
      other.id !== keyword.id &&
      foldText(other.text) === folded &&
      shareApps(keyword, other),
  );
};
