// Android's plain SQLiteException means that a statement is wrong.
const WRONG_SQL = 'SQLiteException';
const CORRUPT = 'SQLiteDatabaseCorruptException';

/** Whether the phone turned a call down, as opposed to the code being wrong. */
export const isDeviceFailure = error =>
  typeof error?.code === 'string' && error.code !== WRONG_SQL;

export const isCorruption = error => error?.code === CORRUPT;
