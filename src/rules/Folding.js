const PRINTABLE_ASCII = /^[ -~]*$/;
const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const SPACES = /[\s\u0085\u2800]+/g;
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
  ['™', ' TM'],
]);
const MAYBE_FANCY =
  /[«´»\u0262-\u02bc\u1d00-\u1d22\u2010-\u2212\ua730-\ua7af]|\ud83c[\udd50-\udd89]/g;

/** Folds part of a text, keeping a space at either end. */
export const foldFragment = text => {
  if (PRINTABLE_ASCII.test(text) && !text.includes('  ')) {
    return text.toUpperCase();
  }
  return text
    .replace(INVISIBLE, '')
    .replace(MAYBE_FANCY, sign => TYPED.get(sign) ?? sign)
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(DOTTED_I, 'I')
    .normalize('NFC')
    .replace(SPACES, ' ');
};

/**
 * The form in which texts are compared: equal if a person would type them
 * alike. Accents count. The result never holds a line break.
 */
export const foldText = text => foldFragment(text).trim();

/** One line a field, so that no folded term can match across two. */
export const foldFields = fields => fields.map(foldText).join('\n');
