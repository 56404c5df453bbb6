export const BEYOND_ASCII = /[\u0080-\uffff]/;
const RUNS_BEYOND_ASCII = /[\u0080-\uffff][\u0080-\uffff]*/g;
const UNUSUAL = /[^ -~]/;
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/u;
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/u;
const SPACES = /[\s\p{Cc}\u2800]+/gu;
const DOTTED_I = /I\u0307+/g;
const DIGIT = /\p{Nd}/u;
// Arabic's vowel marks and loose hamzas, and Devanagari's nukta.
const OPTIONAL_MARK = /[\u064b-\u065f\u0670\u093c]/;
const TWO_THAI_ES = /เเ/g;

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const alphabetFrom = first =>
  ALPHABET.map((letter, i) => [String.fromCodePoint(first + i), letter]);
const allAs = (plain, fancy) => [...fancy].map(sign => [sign, plain]);

// What people type for signs that NFKC leaves alone or would get wrong.
const TYPED = new Map([
  ...allAs("'", '‘’‚‛ʼ′´‹›'),
  ...allAs('"', '“”„‟″«»'),
  ...allAs('-', '‐‑‒–—―−'),
  ...alphabetFrom(0x1f150),
  ...alphabetFrom(0x1f170),
  ...[...'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘꞯʀꜱᴛᴜᴠᴡxʏᴢ'].map((small, i) => [small, ALPHABET[i]]),
  // Arabic's stretching stroke, and lines under or through a letter.
  ...allAs('', '\u0640\u0332\u0333\u0335\u0336'),
  // Twin letters of the Persian and Arabic keyboards, with or without a hamza.
  ...allAs('\u0627', '\u0622\u0623\u0625\u0671'),
  ...allAs('\u0647', '\u0629\u06c0\u06c1\u06c2\u06c3\u06d5'),
  ...allAs('\u06cc', '\u0626\u0649\u064a'),
  ['\u0643', '\u06a9'],
  ['\u0624', '\u0648'],
  ['\u06d3', '\u06d2'],
  // The letters whose nukta NFKC does not split off.
  ['\u0929', 'न'],
  ['\u0931', 'र'],
  ['\u0934', 'ळ'],
  ['\u2044', '/'],
  ['™', ' TM'],
  ['℠', ' SM'],
  ['ℹ', '🛈'],
]);

// Unicode lays out each script's digits in a row, from zero.
const valueOfDigit = digit => {
  let place = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - place - 1))) {
    place += 1;
  }
  return place % 10;
};

const plainPart = part => {
  if (OPTIONAL_MARK.test(part)) {
    return '';
  }
  return DIGIT.test(part) ? valueOfDigit(part) : (TYPED.get(part) ?? part);
};

// This is slow on Hermes, so each sign's answer is added to the table.
const asTyped = sign => {
  if (!TYPED.has(sign)) {
    const parts = INVISIBLE.test(sign) ? '' : sign.normalize('NFKC');
    TYPED.set(sign, Array.from(parts, plainPart).join(''));
  }
  return TYPED.get(sign);
};

const foldLetters = text =>
  BEYOND_ASCII.test(text)
    ? text
        .replace(
          RUNS_BEYOND_ASCII,
          run => TYPED.get(run) ?? Array.from(run, asTyped).join(''),
        )
        .normalize('NFKC')
        .toLowerCase()
        .toUpperCase()
        .replace(DOTTED_I, 'I')
        .replace(TWO_THAI_ES, 'แ')
        .normalize('NFC')
    : text.toUpperCase();

/** Folds part of a text, keeping a space at either end. */
export const foldFragment = text => {
  const letters = foldLetters(text);
  return UNUSUAL.test(letters) || letters.includes('  ')
    ? letters.replace(SPACES, ' ')
    : letters;
};

/**
 * The form in which texts are compared: equal if a person would type them
 * alike. Accents count. The result never holds a line break.
 */
export const foldText = text => foldFragment(text).trim();

/** One line a field, so that no folded term can match across two. */
export const foldFields = fields =>
  fields.filter(Boolean).map(foldText).join('\n');

export const isVisible = text => text !== null && VISIBLE.test(text);
