import fs from 'node:fs';
import path from 'node:path';
import {Database} from 'node-sqlite3-wasm';
import {speakSql} from './Sqlite';

const FILE = 'feltbell.db';

const connect = folder => {
  fs.mkdirSync(folder, {recursive: true});
  const sqlite = new Database(path.join(folder, FILE));
  let isSetUp = false;
  const open = () => {
    if (!isSetUp) {
      // This build keeps a write-ahead log only with the file to itself.
      sqlite.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
        PRAGMA secure_delete = ON; PRAGMA synchronous = OFF`);
      isSetUp = true;
    }
    return sqlite;
  };
  return {
    ...speakSql({
      all: (sql, values) => open().all(sql, values),
      runEach: (sql, rows) => rows.forEach(values => open().run(sql, values)),
    }),
    close: () => sqlite.close(),
  };
};

/** Real SQLite on real files under `root`, with a write-ahead log as on a phone. */
export const createDiskDatabase = root => {
  const current = path.join(root, 'database');
  const setAside = new Map();
  let file = connect(current);
  const listFiles = () =>
    fs
      .readdirSync(root, {recursive: true})
      .map(name => path.join(root, name))
      .filter(name => fs.statSync(name).isFile());
  return {
    query: (sql, values) => file.query(sql, values),
    transact: statements => file.transact(statements),
    setAside: () => {
      const folder = path.join(root, `set-aside-${setAside.size}`);
      file.close();
      fs.renameSync(current, folder);
      setAside.set(folder, connect(folder));
      file = connect(current);
    },
    listSetAside: () => [...setAside.keys()].reverse(),
    querySetAside: (name, sql, values) => setAside.get(name).query(sql, values),
    discardSetAside: () => {
      setAside.forEach((each, folder) => {
        each.close();
        fs.rmSync(folder, {recursive: true});
      });
      setAside.clear();
    },
    /** The bytes of every file as they are, logs included. */
    exportAll: () => listFiles().map(name => fs.readFileSync(name)),
    exportFile: () => {
      file.query('PRAGMA wal_checkpoint(TRUNCATE)');
      return fs.readFileSync(path.join(current, FILE));
    },
    importFile: bytes => {
      file.close();
      fs.writeFileSync(path.join(current, FILE), bytes);
      file = connect(current);
    },
    close: () => {
      [file, ...setAside.values()].forEach(each => each.close());
      fs.rmSync(root, {recursive: true});
    },
  };
};
