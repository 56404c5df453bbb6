import {speakSql} from './Sqlite';

const CACHED_STATEMENTS = 25;

const openFile = (SQL, bytes) => {
  const sqlite = new SQL.Database(bytes);
  const statements = new Map();
  let isSetUp = false;

  const prepare = sql => {
    isSetUp ||= Boolean(sqlite.run('PRAGMA secure_delete = ON'));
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
    ...speakSql({
      all: (sql, values) => {
        const statement = prepare(sql);
        const rows = [];
        statement.bind(values);
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        statement.reset();
        return rows;
      },
      runEach: (sql, rows) => {
        const statement = prepare(sql);
        rows.forEach(values => statement.run(values));
      },
    }),
    // sql.js reopens the connection to get the bytes.
    exportFile: () => {
      statements.clear();
      isSetUp = false;
      return sqlite.export();
    },
    close: () => sqlite.close(),
  };
};

/** Real SQLite in memory, through sql.js, with Android's statement cache. */
export const createDatabase = (SQL, bytes) => {
  let file = openFile(SQL, bytes);
  const setAside = [];
  const discardSetAside = () =>
    setAside.splice(0).forEach(each => each.close());
  return {
    query: (sql, values) => file.query(sql, values),
    transact: statements => file.transact(statements),
    setAside: () => {
      setAside.push(file);
      file = openFile(SQL);
    },
    listSetAside: () => Object.keys(setAside).reverse(),
    querySetAside: (name, sql, values) => setAside[name].query(sql, values),
    discardSetAside,
    exportFile: () => file.exportFile(),
    /** The bytes of every file, set aside or not. */
    exportAll: () => [file, ...setAside].map(each => each.exportFile()),
    importFile: other => {
      file.close();
      file = openFile(SQL, other);
    },
    close: () => {
      discardSetAside();
      file.close();
    },
  };
};
