import {MAX_LIST_ITEMS} from '../Constants';
import {isChat, threadOf} from './Events';
import {isSameMark, markOf} from './Hashes';

/**
 * What a chat has carried, or the lines of a key's last hidden post. It holds
 * marks, never text.
 *
 * @typedef {object} Ledger
 * @property {LedgerItem[]} items Oldest first.
 * @property {?number} postMark The whole of a chat's last post, if it gave no times.
 * @property {boolean} isOfChats It is a summary's, and that stands for chats.
 * @property {number} storedAt
 *
 * @typedef {object} LedgerItem
 * @property {number} mark
 * @property {boolean} isTimed
 * @property {boolean} isSaved It was hidden, and so is not to be saved again.
 * @property {string|boolean} liveIn The key whose latest post had it at stake.
 */

export const EMPTY_LEDGER = {
  items: [],
  postMark: null,
  isOfChats: false,
  storedAt: 0,
};

/** A stored ledger does not say which key. */
export const ANY_KEY = true;

/** Which ledger an event is read against, or null if it needs none. */
export const ledgerIdOf = event => {
  if (isChat(event)) {
    return threadOf(event);
  }
  return event.lines.length > 0 ? `${threadOf(event)}\n${event.key}` : null;
};

export const ledgerOfLines = lines => ({
  ...EMPTY_LEDGER,
  items: lines.slice(0, MAX_LIST_ITEMS).map(line => ({
    mark: markOf(line),
    isTimed: false,
    isSaved: true,
    liveIn: false,
  })),
});

export const linesNotIn = (ledger, lines) =>
  lines.filter(line => {
    const mark = markOf(line);
    return !ledger.items.some(item => isSameMark(item.mark, mark));
  });
