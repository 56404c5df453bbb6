const BEYOND_ASCII = /[\u0080-\uffff]/;
const RUNS_BEYOND_ASCII = /[\u0080-\uffff][\u0080-\uffff]*/g;
const UNUSUAL = /[^ -~]/;
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/u;
const SPACES = /[\s\p{Cc}\u2800]+/gu;
const DOTTED_I = /I\u0307+/g;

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
  ['\u2044', '/'],
  ['™', ' TM'],
  ['℠', ' SM'],
  ['ℹ', '🛈'],
]);

// This is slow on Hermes, so each sign's answer is added to the table.
const asTyped = sign => {
  if (!TYPED.has(sign)) {
    const parts = INVISIBLE.test(sign) ? '' : sign.normalize('NFKC');
    TYPED.set(
      sign,
      Array.from(parts, part => TYPED.get(part) ?? part).join(''),
    );
  }
  return TYPED.get(sign);
};

/** The part of folding that leaves white space alone. */
export const foldLetters = text =>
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
