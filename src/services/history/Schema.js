import {BIT_COLUMNS} from './Signatures';
import {BLANK} from './Texts';

/** The tables that hold entries, and nothing else. */
export const ENTRY_TABLES = ['entries', 'timeline', 'origins', 'texts'];

// An entry's other times are stored as their distance from `listedAt`, which is
// mostly zero. `lag` is that of `hiddenAt`.
export const CREATE_ENTRY_TABLES = [
  `CREATE TABLE entries (
    seq INTEGER PRIMARY KEY,
    slot INTEGER NOT NULL,
    listedAt INTEGER NOT NULL,
    lag INTEGER NOT NULL,
    origin INTEGER NOT NULL,
    app INTEGER NOT NULL,
    thread INTEGER NOT NULL,
    reason INTEGER NOT NULL,
    isUnread INTEGER NOT NULL,
    size INTEGER NOT NULL,
    flags INTEGER NOT NULL,
    repeatCount INTEGER NOT NULL,
    toFirstPost INTEGER NOT NULL,
    toLastPost INTEGER NOT NULL,
    toReturn INTEGER,
    fingerprint INTEGER
  )`,
  `CREATE TABLE timeline (
    listedAt INTEGER, lag INTEGER, seq INTEGER, slot INTEGER,
    ${BIT_COLUMNS.map(column => `${column} INTEGER`)},
    PRIMARY KEY (listedAt, lag, seq)
  ) WITHOUT ROWID`,
  `CREATE TABLE origins (
    origin INTEGER PRIMARY KEY,
    uses INTEGER NOT NULL,
    app INTEGER NOT NULL,
    thread INTEGER NOT NULL,
    ruleId TEXT,
    facts TEXT NOT NULL
  )`,
  'CREATE TABLE texts (slot INTEGER PRIMARY KEY, folded TEXT, words TEXT, shape)',
  'CREATE INDEX byReason ON entries (reason, isUnread, listedAt, lag)',
  'CREATE INDEX byThread ON entries (thread, isUnread, listedAt, lag)',
  'CREATE INDEX byApp ON entries (app, reason, listedAt, lag)',
  'CREATE INDEX byFingerprint ON entries (fingerprint) WHERE fingerprint IS NOT NULL',
  `CREATE TRIGGER erase AFTER DELETE ON entries BEGIN
    UPDATE texts SET ${BLANK} WHERE slot = OLD.slot;
    DELETE FROM timeline
      WHERE listedAt = OLD.listedAt AND lag = OLD.lag AND seq = OLD.seq;
    UPDATE origins SET uses = uses - 1 WHERE origin = OLD.origin;
    DELETE FROM origins WHERE origin = OLD.origin AND uses = 0;
  END`,
  `CREATE TRIGGER redate AFTER UPDATE OF listedAt, lag ON entries BEGIN
    UPDATE timeline SET listedAt = NEW.listedAt, lag = NEW.lag
      WHERE listedAt = OLD.listedAt AND lag = OLD.lag AND seq = OLD.seq;
  END`,
];

export const CREATE_TABLES = [
  ...CREATE_ENTRY_TABLES,
  'CREATE TABLE ledgers (id INTEGER PRIMARY KEY, storedAt INTEGER, marks TEXT)',
  'CREATE TABLE holds (notificationKey TEXT PRIMARY KEY, heldUntil INTEGER, facts TEXT) WITHOUT ROWID',
];
