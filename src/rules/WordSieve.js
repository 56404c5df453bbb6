// Finds which of many words stand in a text without searching for each. Any
// word longer than STRIDE covers one of the character pairs that begin at every
// STRIDE-th place, so those pairs are all of the text that has to be read.
const STRIDE = 3;

// The table is indexed by the low five bits of each character of a pair.
const newTable = () => Array.from({length: 32}, () => new Array(32).fill(null));

export const buildSieve = words => {
  const table = newTable();
  let short = null;
  words.forEach((word, index) => {
    if (word.length <= STRIDE) {
      short = {word, index, next: short};
      return;
    }
    for (let offset = 0; offset < STRIDE; offset += 1) {
      const row = table[word.charCodeAt(offset) & 31];
      const column = word.charCodeAt(offset + 1) & 31;
      // One more character to compare, which is far cheaper than the whole word.
      const probe = offset < 2 ? 2 : -1;
      row[column] = {
        word,
        index,
        offset,
        probe,
        expected: word[offset + probe],
        next: row[column],
      };
    }
  });
  return {table, short};
};

/** The indexes of the words in the text, in no order and perhaps repeated. */
export const sift = ({table, short}, text) => {
  const found = [];
  for (let item = short; item !== null; item = item.next) {
    if (text.includes(item.word)) {
      found.push(item.index);
    }
  }
  for (let i = 0, end = text.length - 1; i < end; i += STRIDE) {
    const first = table[text.charCodeAt(i) & 31][text.charCodeAt(i + 1) & 31];
    for (let item = first; item !== null; item = item.next) {
      if (
        text[i + item.probe] === item.expected &&
        text.startsWith(item.word, i - item.offset)
      ) {
        found.push(item.index);
      }
    }
  }
  return found;
};
