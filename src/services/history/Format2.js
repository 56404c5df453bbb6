import {unlessDamaged} from '../Failures';
import {appIdOf, packOrigin} from './Origins';
import {fromRow} from './Rows';
import {unpackTexts} from './Texts';

// How to read what is left of a damaged history in today's format.

export const readFormat2 = (query, {seenApps}) => {
  const origins = new Map();

  // Each is read alone, so that a damaged page of them costs no entry its text.
  const readFacts = async row => {
    if (!origins.has(row.origin)) {
      const [found] = await unlessDamaged(
        query('SELECT facts FROM origins WHERE origin = ?', [row.origin]),
        [],
      );
      const makeshift = packOrigin(
        seenApps.find(app => appIdOf(app.packageName) === row.app) ?? {
          packageName: unpackTexts(row).appLabel,
        },
        String(row.thread),
      );
      origins.set(row.origin, found?.facts ?? makeshift);
    }
    return origins.get(row.origin);
  };

  const copyTable = async table => ({
    sql: `INSERT OR IGNORE INTO ${table.name} VALUES (?, ?, ?)`,
    rows: (
      await unlessDamaged(query(`SELECT * FROM ${table.name}`, []), [])
    ).map(row => table.columns.map(column => row[column])),
  });

  return {
    readEntries: async (from, limit) => {
      const rows = await query(
        `SELECT entries.*, words, shape FROM entries CROSS JOIN texts USING (slot)
          WHERE seq >= ? ORDER BY seq LIMIT ?`,
        [from, limit],
      );
      const entries = [];
      for (const row of rows) {
        entries.push(fromRow({...row, facts: await readFacts(row)}));
      }
      return entries;
    },
    statementsFor: () => [],
    readTheRest: () =>
      Promise.all(
        [
          {name: 'ledgers', columns: ['id', 'storedAt', 'marks']},
          {name: 'holds', columns: ['notificationKey', 'heldUntil', 'facts']},
        ].map(copyTable),
      ),
  };
};
