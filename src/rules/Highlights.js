import {messageLine} from './Events';
import {foldFragment, foldText} from './Folding';
import {indexOfTerm} from './Keywords';

// A character with all that normalising may join to it.
const CLUSTER = /(?:เเ|[^])[\p{M}\p{Cf}\u1160-\u11ff\uff9e\uff9f]*/gu;
const LEAD_IN = 16;

// Folds the text, noting for each folded unit which span it came from.
const foldWithSources = text => {
  const sources = [];
  let folded = '';
  let end = 0;
  let isAfterSpace = true;
  (text.match(CLUSTER) ?? []).forEach(cluster => {
    const source = {start: end, end: (end += cluster.length)};
    const whole = foldFragment(cluster);
    const part = isAfterSpace ? whole.trimStart() : whole;
    isAfterSpace = part ? part.endsWith(' ') : isAfterSpace;
    folded += part;
    while (sources.length < folded.length) {
      sources.push(source);
    }
  });
  return {folded, sources};
};

/**
 * Splits a text into `{text, isHit}` parts by where a search or a keyword,
 * `{text, wholeWord}`, matches it.
 */
export const highlight = (text, query) => {
  const term = {...query, folded: foldText(query?.text ?? '')};
  if (!term.folded || !foldText(text).includes(term.folded)) {
    return [{text, isHit: false}];
  }
  const {folded, sources} = foldWithSources(text);
  const parts = [];
  let done = 0;
  let index = indexOfTerm(folded, term, 0);
  while (index !== -1) {
    const next = index + term.folded.length;
    const start = Math.max(done, sources[index].start);
    parts.push({text: text.slice(done, start), isHit: false});
    done = sources[next - 1].end;
    parts.push({text: text.slice(start, done), isHit: true});
    index = indexOfTerm(folded, term, next);
  }
  parts.push({text: text.slice(done), isHit: false});
  return parts.filter(part => part.text);
};

const hasHit = parts => parts.some(part => part.isHit);

const startNearHit = ([first, ...rest]) => {
  const letters = Array.from(first.text);
  if (first.isHit || letters.length <= LEAD_IN) {
    return [first, ...rest];
  }
  const leadIn = letters
    .slice(-LEAD_IN)
    .join('')
    .replace(/^\S*\s/, '');
  return [{text: `…${leadIn}`, isHit: false}, ...rest];
};

/** The one line that stands for an entry in a list: the matching one, if any. */
export const excerpt = ({text, bigText, subText, lines, messages}, query) => {
  const chat = messages.map(messageLine).reverse();
  const candidates = [text, bigText, ...chat, ...lines, subText]
    .filter(Boolean)
    .map(line => highlight(line.replace(/\s+/g, ' '), query));
  const matching = candidates.find(hasHit);
  return matching ? startNearHit(matching) : (candidates[0] ?? []);
};
