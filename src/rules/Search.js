import {MAX_SEARCH_LENGTH} from '../Constants';
import {BEYOND_ASCII, foldText} from './Folding';
import {unique} from './Lists';
import Refusal from './Refusal';

const ACCENTED = /([\p{sc=Latin}\p{sc=Greek}])[\u0300-\u036f]+/gu;
const STROKED = {Ø: 'O', Ł: 'L', Đ: 'D', Ħ: 'H'};
const STROKED_LETTER = /[ØŁĐĦ]/g;
const TERM = /"([^"]*)"?|[^\s"]+/g;

/** Takes the accents off a folded text's Latin and Greek letters. */
export const stripAccents = folded =>
  BEYOND_ASCII.test(folded)
    ? folded
        .normalize('NFD')
        .replace(ACCENTED, '$1')
        .replace(STROKED_LETTER, letter => STROKED[letter])
        .normalize('NFC')
    : folded;

export const foldForSearch = text => stripAccents(foldText(text));

/** A search's words and quoted phrases, folded. An entry must hold them all. */
export const searchTerms = (search = '') => {
  if (search.length > MAX_SEARCH_LENGTH) {
    throw new Refusal(`Search for ${MAX_SEARCH_LENGTH} characters or fewer.`);
  }
  const terms = Array.from(
    foldForSearch(search).matchAll(TERM),
    ([word, phrase]) => (phrase ?? word).trim(),
  );
  return unique(terms.filter(Boolean));
};

/** The items of a short list whose text holds every term of the search. */
export const searchAmong = (items, search, textOf) => {
  const terms = searchTerms(search);
  const holdsAll = text => terms.every(term => text.includes(term));
  return items.filter(
    item => terms.length === 0 || holdsAll(foldForSearch(textOf(item))),
  );
};
