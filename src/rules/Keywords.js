import {ACTION} from '../Constants';
import {foldFields, foldText} from './Folding';
import {uniqueBy} from './Lists';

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

/** Folds the enabled keywords once, for any number of `findKeywords` calls. */
export const compileKeywords = keywords =>
  keywords
    .map(keyword => ({...keyword, folded: foldText(keyword.text)}))
    .filter(keyword => keyword.enabled && keyword.folded);

export const allows = keyword => keyword.action === ACTION.ALLOW;

export const coversApp = ({packages}, packageName) =>
  !packages || packages.includes(packageName);

/**
 * The keywords that cover this app and stand in one of the texts, in order. A
 * word for chosen apps takes the place of the same word for all apps.
 */
export const findKeywords = (keywords, texts, packageName) => {
  const folded = keywords.length > 0 ? foldFields(texts) : '';
  const found = keywords.filter(
    keyword =>
      coversApp(keyword, packageName) && indexOfTerm(folded, keyword, 0) !== -1,
  );
  return found.filter(
    keyword =>
      keyword.packages ||
      !found.some(other => other.packages && other.folded === keyword.folded),
  );
};

const shareScope = (one, other) =>
  one.packages && other.packages
    ? one.packages.some(name => other.packages.includes(name))
    : !one.packages && !other.packages;

/** The least that makes two words alike, which no change of folding alters. */
export const spellingOf = text => text.toLowerCase();

/** Another keyword with the same word, of which neither is the narrower. */
export const findDuplicate = (keyword, keywords, wordOf = foldText) => {
  const word = wordOf(keyword.text);
  return keywords.find(
    other =>
      other.id !== keyword.id &&
      shareScope(keyword, other) &&
      wordOf(other.text) === word,
  );
};

/** A draft with its defaults. An always-allow word starts as a whole word. */
export const newKeyword = fields => ({
  text: '',
  action: ACTION.HIDE,
  wholeWord: allows(fields),
  packages: null,
  enabled: true,
  ...fields,
});

// Not the comma in "1,000".
const COMMA = /[,，、،](?!\d{3}(?!\d))/;

/** The different words of a list typed with commas. */
export const splitList = text =>
  uniqueBy(
    text
      .split(COMMA)
      .map(word => word.trim())
      .filter(foldText),
    foldText,
  );
