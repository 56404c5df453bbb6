import {isChat} from './Events';
import {foldFragment, foldText} from './Folding';
import {compileKeywords, indexOfTerm} from './Keywords';
import {nameChat} from './Parts';
import {searchTerms, stripAccents} from './Search';

// A character with all that folding may join to it.
const CLUSTER = /(?:เเ|[^])[\p{M}\p{Cf}\u1160-\u11ff\uff9e\uff9f]*/gu;
const LEAD_IN = 16;

// A matcher has the `terms` to pick out, and what to `finish` a folded text with.

export const searchMatcher = search => ({
  terms: searchTerms(search).map(folded => ({folded})),
  finish: stripAccents,
});

export const keywordMatcher = keyword => ({
  terms: compileKeywords([{...keyword, enabled: true}]),
  finish: folded => folded,
});

// Folds the text, noting for each folded unit which span it came from.
const foldWithSources = (text, finish) => {
  const sources = [];
  let folded = '';
  let end = 0;
  let isAfterSpace = true;
  (text.match(CLUSTER) ?? []).forEach(cluster => {
    const source = {start: end, end: (end += cluster.length)};
    const whole = finish(foldFragment(cluster));
    const part = isAfterSpace ? whole.trimStart() : whole;
    isAfterSpace = part ? part.endsWith(' ') : isAfterSpace;
    folded += part;
    while (sources.length < folded.length) {
      sources.push(source);
    }
  });
  return {folded, sources};
};

const findSpans = (text, {terms, finish}) => {
  const whole = terms.length > 0 ? finish(foldText(text)) : '';
  if (!terms.some(term => whole.includes(term.folded))) {
    return [];
  }
  const {folded, sources} = foldWithSources(text, finish);
  const spans = [];
  terms.forEach(term => {
    let index = indexOfTerm(folded, term, 0);
    while (index !== -1) {
      const next = index + term.folded.length;
      spans.push({start: sources[index].start, end: sources[next - 1].end});
      index = indexOfTerm(folded, term, next);
    }
  });
  return spans.sort((a, b) => a.start - b.start);
};

/** Splits a text into `{text, isHit}` parts by where the matcher, if any, matches it. */
export const highlight = (text, matcher) => {
  const parts = [];
  let done = 0;
  const takeUpTo = (end, isHit) => {
    if (end > done) {
      parts.push({text: text.slice(done, end), isHit});
      done = end;
    }
  };
  (matcher ? findSpans(text, matcher) : []).forEach(({start, end}) => {
    takeUpTo(start, false);
    takeUpTo(end, true);
  });
  takeUpTo(text.length, false);
  return parts;
};

export const hasHit = parts => parts.some(part => part.isHit);

/** The parts from just before their first hit. */
export const startNearHit = ([first, ...rest], length = LEAD_IN) => {
  const letters = Array.from(first.text);
  if (first.isHit || letters.length <= length) {
    return [first, ...rest];
  }
  const leadIn = letters
    .slice(-length)
    .join('')
    .replace(/^\S*\s/, '');
  return [{text: `…${leadIn}`, isHit: false}, ...rest];
};

/**
 * The one line that stands for an entry in a list: the matching one, if any.
 * A message begins with its sender, unless that is the chat's name.
 */
export const excerpt = (item, matcher) => {
  const {text, bigText, subText, lines, messages, earlierTexts = []} = item;
  const name = isChat(item) ? nameChat(item) : null;
  const mark = line => {
    const parts = highlight((line ?? '').replace(/\s+/g, ' '), matcher);
    return hasHit(parts) ? startNearHit(parts) : parts;
  };
  const senderOf = ({sender, text: said}) =>
    sender && sender !== name ? mark(said ? `${sender}: ` : sender) : [];
  const candidates = [
    ...messages.map(each => [...senderOf(each), ...mark(each.text)]).reverse(),
    ...[text, bigText, ...lines, subText, ...earlierTexts].map(mark),
  ].filter(parts => parts.length > 0);
  return candidates.find(hasHit) ?? candidates[0] ?? [];
};
