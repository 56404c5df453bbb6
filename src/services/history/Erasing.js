import {readRows} from './Reading';
import {BATCH_SIZE} from './Rows';

const deleteRows = (history, rows) =>
  history.transact([
    {
      sql: 'DELETE FROM entries WHERE seq = ?',
      rows: rows.map(({seq}) => [seq]),
    },
  ]);

// Secure delete wipes the main file, but the write-ahead log keeps old pages.
const wipeLog = history => history.query('PRAGMA wal_checkpoint(TRUNCATE)');

export const eraseEntry = async (history, entry) => {
  await deleteRows(history, [entry]);
  await wipeLog(history);
};

/** Deletes batch by batch, so that saves get their turn. Resolves to the count. */
export const eraseEntries = async (history, filter) => {
  const nextBatch = below =>
    readRows(history, {...filter, below}, 'hiddenAt, seq', BATCH_SIZE);
  let count = 0;
  let rows = await nextBatch();
  while (rows.length > 0) {
    await deleteRows(history, rows);
    count += rows.length;
    rows =
      rows.length < BATCH_SIZE ? [] : await nextBatch(rows[BATCH_SIZE - 1]);
  }
  if (count > 0) {
    await wipeLog(history);
  }
  return count;
};

/** After clearing: gives the space back and deletes any damaged older file. */
export const compact = async history => {
  await history.query('VACUUM');
  await wipeLog(history);
  await history.discardSetAside();
};
