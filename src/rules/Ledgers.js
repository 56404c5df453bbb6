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
 * @property {boolean} [hasGaps] It was stored without some untimed messages.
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

export const withLines = (ledger, lines) => ({
  ...ledger,
  items: lines.slice(0, MAX_LIST_ITEMS).map(line => ({
    mark: markOf(line),
    isTimed: false,
    isSaved: true,
    liveIn: false,
  })),
});

/** The event with just the lines that the ledger lacks. */
export const withNewLines = (event, {items} = EMPTY_LEDGER) => ({
  ...event,
  lines: event.lines.filter(line => {
    const mark = markOf(line);
    return !items.some(item => isSameMark(item.mark, mark));
  }),
});
