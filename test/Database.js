const CACHED_STATEMENTS = 25;
const MAX_BOUND_VALUES = 999;

/** Real SQLite through sql.js, with Android's statement cache and limit. */
export const createDatabase = (SQL, bytes) => {
  const sqlite = new SQL.Database(bytes);
  const statements = new Map();
  const connect = () => {
    statements.clear();
    sqlite.run('PRAGMA secure_delete = ON');
  };
  connect();

  const prepare = (sql, values = []) => {
    if (values.length > MAX_BOUND_VALUES) {
      throw new Error('too many SQL variables');
    }
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.delete(sql);
    statements.set(sql, statement);
    if (statements.size > CACHED_STATEMENTS) {
      const oldest = statements.keys().next().value;
      statements.get(oldest).free();
      statements.delete(oldest);
    }
    return statement;
  };

  return {
    query: (sql, values) => {
      const statement = prepare(sql, values);
      const rows = [];
      statement.bind(values);
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    },
    transact: list => {
      prepare('BEGIN').run();
      try {
        list.forEach(({sql, rows}) => {
          const statement = prepare(sql, rows[0]);
          rows.forEach(values => statement.run(values));
        });
        prepare('COMMIT').run();
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
    },
    // A database in memory is never set aside.
    discardSetAside: () => {},
    /** The file's bytes. sql.js reopens the connection to get them. */
    exportFile: () => {
      const file = sqlite.export();
      connect();
      return file;
    },
    close: () => sqlite.close(),
  };
};
