import {DAY} from '../../Constants';
import {idFor, shorten} from '../../rules/Hashes';
import {ANY_KEY, EMPTY_LEDGER} from '../../rules/Ledgers';
import {once, slotsFor} from './Sql';

const [IS_LIVE, IS_TIMED, FLAGS] = [1, 2, 4];
const KEPT_FOR = 30 * DAY;

// Only what was hidden is stored, and each mark is shortened first.
const pack = ({postMark, items}) =>
  JSON.stringify([
    Number(items.some(item => !item.isTimed && !item.isSaved)),
    postMark && shorten(postMark),
    items
      .filter(item => item.isSaved)
      .map(
        ({mark, isTimed, liveIn}) =>
          shorten(mark) * FLAGS +
          (isTimed ? IS_TIMED : 0) +
          (liveIn ? IS_LIVE : 0),
      ),
  ]);

const unpack = ({storedAt, marks}) => {
  const [gaps, postMark, numbers] = JSON.parse(marks);
  const items = numbers.map(number => ({
    mark: Math.floor(number / FLAGS),
    isTimed: Boolean(number & IS_TIMED),
    isSaved: true,
    liveIn: Boolean(number & IS_LIVE) && ANY_KEY,
  }));
  return {postMark, hasGaps: Boolean(gaps), items, storedAt};
};

/** The ledger for each of up to BATCH_SIZE ids. */
export const readLedgers = async (history, ids) => {
  const numbers = ids.map(idFor);
  const found = new Map(
    await history.query(
      `SELECT * FROM ledgers WHERE id IN (${slotsFor(ids)})`,
      numbers,
      row => [row.id, unpack(row)],
    ),
  );
  return numbers.map(number => found.get(number) ?? EMPTY_LEDGER);
};

/** A statement that stores a Map of ledgers by id. */
export const putLedgers = ledgers => ({
  sql: 'INSERT OR REPLACE INTO ledgers VALUES (?, ?, ?)',
  rows: Array.from(ledgers, ([id, ledger]) => [
    idFor(id),
    ledger.storedAt,
    pack(ledger),
  ]),
});

/** Drops the ledgers and holds of what has been silent for 30 days. */
export const forgetSilent = (history, now) =>
  history.transact([
    once('DELETE FROM ledgers WHERE storedAt < ?', now - KEPT_FOR),
    once('DELETE FROM holds WHERE heldUntil < ?', now - KEPT_FOR),
  ]);
