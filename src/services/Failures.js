// Android's plain SQLiteException means that a statement is wrong.
const WRONG_SQL = 'SQLiteException';
const CORRUPT = 'SQLiteDatabaseCorruptException';

/** Whether the phone turned a call down, as opposed to the code being wrong. */
export const isDeviceFailure = error =>
  typeof error?.code === 'string' && error.code !== WRONG_SQL;

/** SQLite does not notice damage to the end of a long row, but parsing it does. */
const isCorruption = error =>
  error?.code === CORRUPT || error instanceof SyntaxError;

/** A `catch` handler that calls `recover` for damage, and passes on any other error. */
export const ifDamaged = recover => error =>
  isCorruption(error) ? recover() : Promise.reject(error);

/** What a read gives, or `otherwise` if it meets damage. */
export const unlessDamaged = (reading, otherwise) =>
  reading.catch(ifDamaged(() => otherwise));
