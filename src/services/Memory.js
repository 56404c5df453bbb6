const REMEMBERED = 2000;

/** What the process knows of the phone. Of a notification's words, it holds only part names. */
export const createMemory = () => ({
  /** By key, the post time of what was let through and still shows. */
  showing: new Map(),
  hasSeenShade: false,
  /** Each Ledger in use, by id. */
  ledgers: new Map(),
  /** Each Hold, by key. */
  holds: new Map(),
  hasLoadedHolds: false,
  /** By thread, when it last showed something. */
  shownAt: new Map(),
  /** By group: its latest `children`, and whether History `isAsked` of them. */
  groups: new Map(),
  /** By group, when its summary is to be looked at: `{packageName, groupKey, dueAt}`. */
  dueGroups: new Map(),
  wakeAt: null,
  /** By key, and by group for a summary, the latest removal asked for. */
  requests: new Map(),
  /** The keys that Android would not remove. */
  stuck: new Set(),
  /** By thread and channel, the parts that have posted. */
  parts: new Map(),
  hushedAt: 0,
  soundedAt: 0,
  lastReading: 0,
  rebindAt: 0,
  chores: new Set(),
  tidiedFor: null,
  clearings: 0,
});

/** Sets a key, or deletes it for no value. Past the limit, the least recent goes. */
export const remember = (map, key, value, limit = REMEMBERED) => {
  map.delete(key);
  if (value !== undefined) {
    map.set(key, value);
  }
  while (map.size > limit) {
    map.delete(map.keys().next().value);
  }
};

/** Changes to a Map that reach it only on `commit`. */
export const draftOf = (map, limit) => {
  const changes = new Map();
  return {
    original: map,
    changes,
    get: key => (changes.has(key) ? changes : map).get(key),
    set: (key, value) => changes.set(key, value),
    delete: key =>
      map.has(key) ? changes.set(key, undefined) : changes.delete(key),
    commit: () =>
      changes.forEach((value, key) => remember(map, key, value, limit)),
  };
};
