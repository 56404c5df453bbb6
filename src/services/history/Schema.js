import {STORAGE_FORMAT} from '../../Constants';
import {createQueue} from '../Queue';
import {PAIR_COLUMNS} from './Signatures';
import {CREATE_TEXTS} from './Texts';

const CREATE = [
  `CREATE TABLE entries (
    seq INTEGER PRIMARY KEY,
    hiddenAt INTEGER NOT NULL,
    postedAt INTEGER NOT NULL,
    lastPostedAt INTEGER NOT NULL,
    returnsAt INTEGER,
    repeatCount INTEGER NOT NULL,
    flags INTEGER NOT NULL,
    reason INTEGER NOT NULL,
    reasonDetail TEXT,
    ruleId TEXT,
    packageName TEXT NOT NULL,
    appLabel TEXT NOT NULL,
    notificationKey TEXT NOT NULL,
    groupKey TEXT,
    textSlot INTEGER NOT NULL,
    fingerprint INTEGER NOT NULL,
    ${PAIR_COLUMNS.map(column => `${column} INTEGER NOT NULL`)}
  )`,
  ...CREATE_TEXTS,
  `CREATE INDEX byTime ON entries (hiddenAt, seq, ${PAIR_COLUMNS}, textSlot)`,
  'CREATE INDEX byReason ON entries (reason, hiddenAt)',
  'CREATE INDEX byApp ON entries (packageName, reason, hiddenAt)',
  'CREATE INDEX byFingerprint ON entries (fingerprint)',
  'CREATE INDEX byGroup ON entries (groupKey, lastPostedAt) WHERE groupKey IS NOT NULL',
  'CREATE INDEX bySnooze ON entries (notificationKey) WHERE returnsAt IS NOT NULL',
  `PRAGMA user_version = ${STORAGE_FORMAT}`,
];

const prepare = async database => {
  const [{user_version: format}] = await database.query(
    'PRAGMA user_version',
    [],
  );
  if (format === 0) {
    await database.transact(CREATE.map(sql => ({sql, rows: [[]]})));
  }
  return {isNewer: format > STORAGE_FORMAT};
};

/**
 * The database as every history function takes it: with its tables made before
 * first use, and never touched if a newer version wrote it.
 */
export const connectHistory = database => {
  let opening = null;
  const open = () => (opening ??= prepare(database));

  const guard =
    call =>
    async (...args) => {
      try {
        return await call(await open(), ...args);
      } catch (error) {
        // The file may have been set aside and replaced by an empty one.
        opening = null;
        throw error;
      }
    };

  const whenCurrent = call =>
    guard(({isNewer}, ...args) => {
      if (isNewer) {
        throw new Error('The history is in a newer format');
      }
      return call(...args);
    });

  return {
    /** Runs a job that reads and then writes, with no other such job between. */
    inTurn: createQueue(),
    isNewer: guard(({isNewer}) => isNewer),
    query: whenCurrent((sql, values = []) => database.query(sql, values)),
    transact: whenCurrent(statements =>
      database.transact(statements.filter(({rows}) => rows.length > 0)),
    ),
    discardSetAside: () => database.discardSetAside(),
  };
};
