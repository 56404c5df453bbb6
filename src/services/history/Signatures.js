const WORDS = 8;
const GOLDEN_RATIO = 0x9e3779b1;

export const PAIR_COLUMNS = Array.from({length: WORDS}, (_, i) => `pairs${i}`);

/**
 * Sets one of 256 bits for each pair of neighbouring characters. A text can
 * hold a term only if it has all the term's bits, which rules out most rows
 * without reading them. Unlike a full-text index, it leaves no words behind.
 */
export const pairBits = text => {
  const words = new Array(WORDS).fill(0);
  let pair = text.charCodeAt(0);
  for (let i = 1; i < text.length; i += 1) {
    pair = (pair << 16) | text.charCodeAt(i);
    const bit = Math.imul(pair, GOLDEN_RATIO) >>> 24;
    words[bit >> 5] |= 1 << bit;
  }
  return words;
};

/** A 32-bit FNV-1a hash, for finding an identity through a small index. */
export const fingerprintOf = identity => {
  let hash = 0x811c9dc5;
  for (let i = 0; i < identity.length; i += 1) {
    hash = Math.imul(hash ^ identity.charCodeAt(i), 0x01000193);
  }
  return hash;
};
