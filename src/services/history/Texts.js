// Secure delete wipes a deleted row, but not the stale copies that SQLite can
// leave when it shifts rows between pages. It shifts none in a table that is
// only appended to and blanked, so all that notifications say lives in one.

const SPARE_BLANKS = 1000;
const SWEEP_SIZE = 5000;

export const CREATE_TEXTS = [
  'CREATE TABLE texts (slot INTEGER PRIMARY KEY, folded TEXT, content TEXT)',
  'CREATE TABLE textCounts (lastSlot INTEGER, inUse INTEGER, blank INTEGER)',
  'INSERT INTO textCounts VALUES (0, 0, 0)',
  `CREATE TRIGGER blankText AFTER DELETE ON entries BEGIN
    UPDATE texts SET folded = NULL, content = NULL WHERE slot = OLD.textSlot;
    UPDATE textCounts SET inUse = inUse - 1, blank = blank + 1;
  END`,
];

export const readTextCounts = async history =>
  (await history.query('SELECT * FROM textCounts'))[0];

/** Statements that append `[slot, folded, content]` rows, from `lastSlot + 1`. */
export const appendTexts = rows => [
  {sql: 'INSERT INTO texts VALUES (?, ?, ?)', rows},
  {
    sql: 'UPDATE textCounts SET lastSlot = lastSlot + ?1, inUse = inUse + ?1',
    rows: [[rows.length]],
  },
];

/** An expression for one column of an entry's text. */
export const textColumn = name =>
  `(SELECT ${name} FROM texts WHERE slot = textSlot)`;

// The write-ahead log keeps old pages until it is emptied.
export const wipeLog = history =>
  history.query('PRAGMA wal_checkpoint(TRUNCATE)');

/** Drops the blanks, then writes the file anew, since that shifts other rows. */
export const rebuild = async history => {
  const [{first, last}] = await history.query(
    'SELECT (SELECT MIN(slot) FROM texts) AS first, (SELECT MAX(slot) FROM texts) AS last',
  );
  for (let slot = first; slot !== null && slot <= last; slot += SWEEP_SIZE) {
    await history.transact([
      {
        sql: 'DELETE FROM texts WHERE slot >= ? AND slot < ? AND folded IS NULL',
        rows: [[slot, slot + SWEEP_SIZE]],
      },
    ]);
  }
  await history.query('VACUUM');
  await history.transact([
    {
      sql: 'UPDATE textCounts SET blank = 0',
      rows: [[]],
    },
  ]);
  await wipeLog(history);
};

/** Rebuilds once blanks outnumber texts, so the cost per deletion stays flat. */
export const reclaimSpace = async history => {
  const {inUse, blank} = await readTextCounts(history);
  if (blank > inUse + SPARE_BLANKS) {
    await rebuild(history);
  }
};
