const FNV_PRIME = 0x01000193;
const GOLDEN_RATIO = 0x9e3779b1;

/** A 32-bit hash: FNV-1a, unless another multiplier is given. */
export const hashOf = (text, multiplier = FNV_PRIME) => {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(i), multiplier);
  }
  return hash | 0;
};

/** Spreads a number's bits, best into the high ones. */
export const mix = number => Math.imul(number, GOLDEN_RATIO) >>> 0;

/** A hash long enough to stand for its text: 47 bits, which SQLite keeps in 6 bytes. */
export const idFor = text =>
  (hashOf(text) >>> 0) * 2 ** 15 + (hashOf(text, GOLDEN_RATIO) >>> 17);

/**
 * What a message is known by: 23 bits for its sender, time and length, then 28
 * for its text.
 */
export const markOf = (text, sender = null, sentAt = null) => {
  const stamp = mix(mix(hashOf(sender ?? '') ^ sentAt) + text.length);
  return ((stamp >>> 9) + 2 ** 23) * 2 ** 28 + (mix(hashOf(text)) >>> 4);
};

/** A mark as it is stored. It keeps 12 bits of the text, so one text in 4,096 fits. */
export const shorten = mark =>
  mark < 2 ** 36 ? mark : Math.floor(mark / 2 ** 16);

export const isSameMark = (known, mark) =>
  known === mark || known === shorten(mark);
