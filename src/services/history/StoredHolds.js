import {shorten} from '../../rules/Hashes';

export const readHolds = history =>
  history.query('SELECT facts FROM holds', [], row => JSON.parse(row.facts));

/** Statements that store `[key, hold]` pairs. A key with no hold is released. */
export const putHolds = changes => [
  {
    sql: 'DELETE FROM holds WHERE notificationKey = ?',
    rows: changes.filter(([, hold]) => !hold).map(([key]) => [key]),
  },
  {
    sql: 'INSERT OR REPLACE INTO holds VALUES (?, ?, ?)',
    rows: changes
      .filter(([, hold]) => hold)
      .map(([key, hold]) => [
        key,
        hold.heldUntil,
        JSON.stringify({
          ...hold,
          // It is stored just before its snooze is asked for.
          isAway: true,
          savedMark: hold.savedMark && shorten(hold.savedMark),
        }),
      ]),
  },
];
