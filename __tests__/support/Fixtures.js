import {readFileSync} from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {slotsFor} from '../../src/services/history/Sql';
import {createDatabase} from '../../test/Database';

// Never regenerate these files: they stand for what is on users' phones.
const read = name => readFileSync(path.join(__dirname, '../fixtures', name));

export const FIXTURE_TIME = Date.parse('2027-01-05T23:30Z');

export const readFixtureValues = format =>
  JSON.parse(read(`format-${format}.json`));
export const readFixtureFile = format =>
  new Uint8Array(read(`format-${format}.sqlite`));
export const readFixtureRules = version =>
  String(read(`rules-${version}.json`));

/** The format 1 sample, with copies of its first entry up to this count. */
export const enlargeFormat1 = async (count, textOf = n => `Copy ${n}`) => {
  const database = createDatabase(await initSqlJs(), readFixtureFile(1));
  const rows = database.query('SELECT * FROM entries');
  const copies = Array.from({length: count - rows.length}, (_, i) => 100 + i);
  const insert = (table, list) => ({
    sql: `INSERT INTO ${table} VALUES (${slotsFor(list[0])})`,
    rows: list,
  });
  database.transact([
    insert(
      'entries',
      copies.map(seq => Object.values({...rows[0], seq, textSlot: seq})),
    ),
    insert(
      'texts',
      copies.map(slot => [
        slot,
        '',
        JSON.stringify([null, textOf(slot), null, null, [], []]),
      ]),
    ),
  ]);
  const file = database.exportFile();
  database.close();
  return file;
};
