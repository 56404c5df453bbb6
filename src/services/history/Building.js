import {unlessDamaged} from '../Failures';
import {readFormat1} from './Format1';
import {readFormat2} from './Format2';
import {putEntries} from './Rows';
import {CREATE_TABLES} from './Schema';
import {BATCH_SIZE, once, statementsOf, wipeLog} from './Sql';
import {skipSlots} from './Texts';

// A new history begins with all that can be read from the files set aside: an
// older format's, or a damaged one. Those stay untouched until it is complete,
// and it notes how far it has come, so a kill or a full disk loses nothing.

const READERS = {1: readFormat1, 2: readFormat2};
const LAST_SEQ = 2 ** 32;

// Reads on from a seq. In damage it goes row by row, then in growing strides.
const readOn = async (reader, from, onDamage) => {
  let next = from;
  let limit = BATCH_SIZE;
  while (next < LAST_SEQ) {
    const entries = await unlessDamaged(reader.readEntries(next, limit), null);
    if (entries) {
      return entries;
    }
    onDamage();
    next += limit > 1 ? 0 : Math.floor((next - from) / 256) + 1;
    limit = Math.ceil(limit / 2);
  }
  return [];
};

const copyFile = async (database, name, {loadValues, onProgress, onDamage}) => {
  const query = (sql, values) => database.querySetAside(name, sql, values);
  const first = async sql => (await unlessDamaged(query(sql, []), []))[0];
  const format = (await first('PRAGMA user_version'))?.user_version;
  const reader = READERS[format]?.(query, await loadValues());
  if (format !== 1) {
    onDamage();
  }
  if (!reader) {
    return;
  }
  const last = (await first('SELECT MAX(seq) AS seq FROM entries'))?.seq;
  // The first file's entries keep their numbers. Another's follow on.
  await database.transact([
    once(
      'INSERT OR IGNORE INTO copied SELECT ?, IFNULL(MAX(seq), 0), 0 FROM entries',
      name,
    ),
  ]);
  const [{base, upTo}] = await database.query(
    'SELECT base, upTo FROM copied WHERE file = ?',
    [name],
  );
  let entries = await readOn(reader, upTo + 1, onDamage);
  while (entries.length > 0) {
    const {seq} = entries[entries.length - 1];
    await database.transact([
      ...putEntries(entries.map(entry => ({...entry, seq: base + entry.seq}))),
      ...reader.statementsFor(entries),
      once('UPDATE copied SET upTo = ? WHERE file = ?', seq, name),
    ]);
    onProgress(last ? seq / last : 0);
    entries = await readOn(reader, seq + 1, onDamage);
  }
  await database.transact(await reader.readTheRest());
};

/** Fills an empty or half-built file. `onSalvage` gets the count if any was damaged. */
export const build = async (database, format, {onSalvage, ...options}) => {
  const tables = await database.query('SELECT name FROM sqlite_master', []);
  if (!tables.some(({name}) => name === 'copied')) {
    await database.transact(
      statementsOf([
        ...CREATE_TABLES,
        'CREATE TABLE copied (file TEXT PRIMARY KEY, base INTEGER, upTo INTEGER)',
      ]),
    );
  }
  let isDamaged = false;
  const onDamage = () => (isDamaged = true);
  for (const name of await database.listSetAside()) {
    await copyFile(database, name, {...options, onDamage});
  }
  const [{count, last}] = await database.query(
    'SELECT COUNT(*) AS count, IFNULL(MAX(seq), 0) AS last FROM entries',
    [],
  );
  if (isDamaged) {
    onSalvage(count);
  }
  // Only a checkpoint makes sure that the copy would outlast a power cut.
  await wipeLog(database);
  await database.discardSetAside();
  await database.transact([
    skipSlots(last),
    ...statementsOf(['DROP TABLE copied', `PRAGMA user_version = ${format}`]),
  ]);
};
