const MAX_BOUND_VALUES = 999;
const EXCEPTIONS = [
  [/malformed|not a database/, 'SQLiteDatabaseCorruptException'],
  [/disk is full/, 'SQLiteFullException'],
  [/./, 'SQLiteException'],
];

const checkValues = values => {
  if (values.length > MAX_BOUND_VALUES) {
    throw new Error('too many SQL variables');
  }
};

const asAndroid =
  call =>
  (...args) => {
    try {
      return call(...args);
    } catch (thrown) {
      const error = thrown instanceof Error ? thrown : new Error(thrown);
      [, error.code] = EXCEPTIONS.find(([words]) => words.test(error.message));
      throw error;
    }
  };

/**
 * A Database's `query` and `transact`, with Android's limit and exceptions, over
 * an engine's `all(sql, values)` and `runEach(sql, rows)`.
 */
export const speakSql = ({all, runEach}) => ({
  query: asAndroid((sql, values = []) => {
    checkValues(values);
    return all(sql, values);
  }),
  transact: asAndroid(statements => {
    runEach('BEGIN', [[]]);
    try {
      statements.forEach(({sql, rows}) => {
        rows.forEach(checkValues);
        runEach(sql, rows);
      });
      runEach('COMMIT', [[]]);
    } catch (error) {
      try {
        runEach('ROLLBACK', [[]]);
      } catch {
        // After a full disk, SQLite has already rolled back.
      }
      throw error;
    }
  }),
});
