import {threadOf} from '../../rules/Events';
import {idFor} from '../../rules/Hashes';

// What many entries share is stored once: their app, chat, category and rule.

export const appIdOf = idFor;
export const threadIdOf = item => idFor(threadOf(item));

// Each is stored at its place in this list.
const FACTS = [
  'packageName',
  'profile',
  'conversationId',
  'chatKey',
  'groupKey',
  'channelId',
  'channelName',
  'ruleId',
  'reasonDetail',
];

/** `chatKey` is the notification's key if that is a chat's, which seldom changes. */
export const packOrigin = (entry, chatKey) =>
  JSON.stringify(
    FACTS.map(name => (name === 'chatKey' ? chatKey : entry[name])),
  );

export const unpackOrigin = facts => {
  const values = JSON.parse(facts);
  return Object.fromEntries(FACTS.map((name, i) => [name, values[i]]));
};

const USE_ORIGIN = `INSERT OR REPLACE INTO origins VALUES (
  ?1, ?2 + IFNULL((SELECT uses FROM origins WHERE origin = ?1), 0), ?3, ?4, ?5, ?6)`;

/** Gathers the origins of some new entries, for one statement that stores them. */
export const collectOrigins = () => {
  const origins = new Map();
  return {
    add: (entry, chatKey) => {
      const facts = packOrigin(entry, chatKey);
      const origin = origins.get(facts) ?? {
        id: idFor(facts),
        uses: 0,
        app: appIdOf(entry.packageName),
        thread: threadIdOf(entry),
        ruleId: entry.ruleId,
      };
      origin.uses += 1;
      origins.set(facts, origin);
      return origin;
    },
    toStatement: () => ({
      sql: USE_ORIGIN,
      rows: Array.from(origins, ([facts, {id, uses, app, thread, ruleId}]) => [
        id,
        uses,
        app,
        thread,
        ruleId,
        facts,
      ]),
    }),
  };
};

export const readOrigins = (history, packageName) =>
  history.query(
    'SELECT facts FROM origins WHERE app = ?',
    [appIdOf(packageName)],
    row => unpackOrigin(row.facts),
  );
