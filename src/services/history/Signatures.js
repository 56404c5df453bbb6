import {mix} from '../../rules/Hashes';

const PAIR_WORDS = 5;
const TRIPLE_WORDS = 5;
const SPACE = 32;

export const BIT_COLUMNS = Array.from(
  {length: 1 + PAIR_WORDS + TRIPLE_WORDS},
  (_, i) => `bits${i}`,
);

/**
 * Sets a bit for each character of a folded text, and for each pair and triple
 * within a word. A text can hold a term only if it has all the term's bits, which
 * rules out most rows unread. Unlike a full-text index, it leaves no words behind.
 */
export const signatureOf = text => {
  const words = new Array(BIT_COLUMNS.length).fill(0);
  let last = 0;
  let lastPair = 0;
  for (let i = 0; i < text.length; i += 1) {
    const code = text.charCodeAt(i);
    if (code <= SPACE) {
      last = 0;
      lastPair = 0;
      continue;
    }
    // A to Z have a bit each, so that digits and signs cannot pass for them.
    words[0] |= 1 << (code > 64 ? code : 27 + (code % 6));
    if (lastPair !== 0) {
      const bit = (mix(lastPair ^ code) >>> 16) % (TRIPLE_WORDS * 32);
      words[1 + PAIR_WORDS + (bit >> 5)] |= 1 << bit;
    }
    if (last !== 0) {
      lastPair = mix((last << 16) | code) >>> 2;
      const bit = (lastPair >>> 14) % (PAIR_WORDS * 32);
      words[1 + (bit >> 5)] |= 1 << bit;
    }
    last = code;
  }
  return words;
};
