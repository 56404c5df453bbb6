/** Rows a statement: within SQLite's 999 values, and brief enough to wait for. */
export const BATCH_SIZE = 500;

/** Rows a step of routine clean-up, which a post may have to wait for. */
export const STEP_SIZE = 100;

export const slotsFor = values => values.map(() => '?').join();

/** A statement for `transact` that runs once, with these values. */
export const once = (sql, ...values) => ({sql, rows: [values]});

export const statementsOf = sqls => sqls.map(sql => once(sql));

const isSet = value => value !== undefined && value !== null;

/** A condition, or false if one of its values is not set. */
export const clause = (sql, ...values) => values.every(isSet) && {sql, values};

export const allOf = clauses => {
  const present = clauses.filter(Boolean);
  return {
    sql: present.map(({sql}) => `(${sql})`).join(' AND ') || '1',
    values: present.flatMap(({values}) => values),
  };
};

export const tightest = (pick, ...bounds) =>
  bounds.some(isSet) ? pick(...bounds.filter(isSet)) : null;

// The write-ahead log keeps old pages until it is emptied.
export const wipeLog = database =>
  database.query('PRAGMA wal_checkpoint(TRUNCATE)', []);
