import {mix} from '../../rules/Hashes';

// A column takes two halves, which SQLite keeps in six bytes.
const HALF = 23;
const HALVES = 6;
const SPACE = 32;

/** Three of triples, three of pairs and one of characters: the most telling first. */
export const BIT_COLUMNS = Array.from(
  {length: HALVES + 1},
  (_, i) => `bits${i}`,
);

/**
 * Sets a bit for each character of a folded text, and for each pair and triple
 * within a word. A text can hold a term only if it has all the term's bits, which
 * rules out most rows unread. Unlike a full-text index, it leaves no words behind.
 */
export const signatureOf = text => {
  const halves = new Array(2 * HALVES).fill(0);
  const setBit = (first, hash) => {
    const bit = (hash >>> 14) % (HALVES * HALF);
    halves[first + (bit % HALVES)] |= 1 << (bit / HALVES);
  };
  let characters = 0;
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
    characters |= 1 << (code > 64 ? code : 27 + (code % 6));
    if (lastPair !== 0) {
      setBit(0, mix(lastPair ^ code) >>> 2);
    }
    if (last !== 0) {
      lastPair = mix((last << 16) | code) >>> 2;
      setBit(HALVES, lastPair);
    }
    last = code;
  }
  return BIT_COLUMNS.map((_, i) =>
    i < HALVES ? halves[2 * i] * 2 ** HALF + halves[2 * i + 1] : characters,
  );
};
