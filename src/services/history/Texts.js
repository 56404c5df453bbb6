import {foldForSearch} from '../../rules/Search';
import {once, STEP_SIZE} from './Sql';

// Secure delete wipes a deleted row, but not the stale copies that SQLite can
// leave when it shifts rows between pages. It shifts none in a table that is
// only appended to and blanked, so all that notifications say lives in one.

// A blank keeps 24 bytes, less than any row has, so a page holds under 130.
export const BLANK = 'folded = NULL, words = NULL, shape = zeroblob(24)';

// Dropping a row can shift those on three pages. These must all be blanks.
const MARGIN = 400;

export const LAST_SLOT = '(SELECT MAX(slot) FROM texts)';

// No stored text holds it, and no search term.
const SEPARATOR = '\x1f';
const PLAIN = /^[!-~]+( [!-~]+)*$/;
const SMALL_LETTERS = /[a-z]+/g;

const likeCanRead = (text, folded) =>
  PLAIN.test(text) ||
  text.trim().replace(SMALL_LETTERS, run => run.toUpperCase()) === folded;

/**
 * An entry's texts as a row: each distinct one in `words`, and their places in
 * `shape`. `folded` is kept only where LIKE could not search the words.
 */
export const packTexts = (entry, key) => {
  const words = [];
  const place = text =>
    text === null ? 0 : words.indexOf(text) + 1 || words.push(text);
  const shape = JSON.stringify([
    place(entry.appLabel),
    place(entry.conversationTitle),
    place(entry.title),
    place(entry.text),
    place(entry.bigText),
    place(entry.subText),
    entry.lines.map(place),
    entry.messages.map(each => [
      place(each.sender),
      place(each.text),
      each.sentAt && entry.listedAt - each.sentAt,
    ]),
    entry.earlierTexts.map(place),
    key,
  ]);
  const folds = words.map(foldForSearch);
  const searchable = folds.join(SEPARATOR);
  const isReadable = words.every((text, i) => likeCanRead(text, folds[i]));
  return {
    searchable,
    row: [isReadable ? null : searchable, words.join(SEPARATOR), shape],
  };
};

export const unpackTexts = ({words, shape, listedAt}) => {
  const texts = [null, ...words.split(SEPARATOR)];
  const at = place => texts[place];
  const [label, chat, title, text, big, sub, lines, messages, earlier, key] =
    JSON.parse(shape);
  return {
    notificationKey: key,
    appLabel: at(label),
    conversationTitle: at(chat),
    title: at(title),
    text: at(text),
    bigText: at(big),
    subText: at(sub),
    lines: lines.map(at),
    messages: messages.map(([sender, said, age]) => ({
      sender: at(sender),
      text: at(said),
      sentAt: age === null ? null : listedAt - age,
    })),
    earlierTexts: earlier.map(at),
  };
};

/** A statement after which new slots, and so new entries, are numbered past `last`. */
export const skipSlots = last =>
  once(
    `INSERT INTO texts (slot) VALUES (MAX(?, IFNULL(${LAST_SLOT}, 0)) + 1)`,
    last,
  );

/** Stands for all that has been saved so far: see `upTo` in HistoryFilter. */
export const readLastSlot = async history =>
  (await history.query(`SELECT IFNULL(${LAST_SLOT}, 0) AS slot`))[0].slot;

/** Drops a batch of the oldest blanks, freeing their pages. True if more may go. */
export const dropBlanks = async history => {
  const oldest = await history.query(
    `SELECT slot, words IS NULL AS isBlank FROM texts
      ORDER BY slot LIMIT ${STEP_SIZE + MARGIN}`,
  );
  const firstText = oldest.findIndex(row => !row.isBlank);
  const spare = (firstText === -1 ? oldest.length : firstText) - MARGIN;
  if (spare > 0) {
    await history.transact([
      once('DELETE FROM texts WHERE slot < ?', oldest[spare].slot),
    ]);
  }
  return spare === STEP_SIZE;
};
