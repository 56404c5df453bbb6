import {readRows} from './Reading';
import {BATCH_SIZE, slotsFor} from './Rows';
import {rebuild, wipeLog} from './Texts';

// The rows come newest first. One hidden again since it was read is spared.
const deleteRows = (history, rows) =>
  rows.length > 0 &&
  history.inTurn(() =>
    history.transact([
      {
        sql: `DELETE FROM entries NOT INDEXED
          WHERE hiddenAt <= ? AND seq IN (${slotsFor(rows)})`,
        rows: [[rows[0].hiddenAt, ...rows.map(row => row.seq)]],
      },
    ]),
  );

export const eraseEntry = async (history, {seq}) => {
  await deleteRows(history, [{seq, hiddenAt: Number.MAX_SAFE_INTEGER}]);
  await wipeLog(history);
};

/** Deletes batch by batch, so that saves get their turn. Resolves to the count. */
export const eraseEntries = async (history, filter) => {
  let count = 0;
  let rows = [];
  do {
    const below = rows[rows.length - 1];
    rows = await readRows(
      history,
      {...filter, below},
      'hiddenAt, seq',
      BATCH_SIZE,
    );
    await deleteRows(history, rows);
    count += rows.length;
  } while (rows.length === BATCH_SIZE);
  if (count > 0) {
    await wipeLog(history);
  }
  return count;
};

/** After clearing: gives the space back and deletes any damaged older file. */
export const compact = async history => {
  await rebuild(history);
  await history.discardSetAside();
};
