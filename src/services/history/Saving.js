import {identityOf} from '../../rules/Entries';
import {hashOf} from '../../rules/Hashes';
import {groupBy, unique} from '../../rules/Lists';
import {absorb} from '../../rules/Repeats';
import {threadIdOf} from './Origins';
import {readEntry, readSeqs} from './Reading';
import {
  bitOf,
  deleteRows,
  fingerprintOf,
  putEntries,
  queryEntries,
} from './Rows';
import {BATCH_SIZE, slotsFor, statementsOf} from './Sql';

// The entries of each identity, newest first, among those that `which` picks.
const findAlike = async (history, identities, which) => {
  const fingerprints = unique(identities.filter(Boolean)).map(each =>
    hashOf(each),
  );
  const seqs = which(`fingerprint IN (${slotsFor(fingerprints)})`);
  return groupBy(
    fingerprints.length > 0
      ? await queryEntries(history, seqs, fingerprints)
      : [],
    identityOf,
  );
};

const LATEST = where =>
  `SELECT MAX(seq) AS seq FROM entries WHERE ${where} GROUP BY fingerprint`;

const mergeRepeats = async (history, sightings) => {
  const identities = sightings.map(identityOf);
  const stored = await findAlike(
    history,
    identities.filter((_, i) => sightings[i].mayRepeat),
    LATEST,
  );
  const changed = [];
  const places = new Map();
  sightings.forEach((sighting, i) => {
    const identity = identities[i];
    const known = sighting.mayRepeat
      ? (changed[places.get(identity)] ?? stored.get(identity)?.[0])
      : null;
    const merged = known && absorb(known, sighting);
    if (merged ? merged !== known : !sighting.mustRepeat) {
      const place = (merged ? places.get(identity) : null) ?? changed.length;
      changed[place] = merged ?? sighting;
      places.set(identity, place);
    }
  });
  return changed;
};

/**
 * Saves up to BATCH_SIZE sightings, and runs the other statements, in one
 * transaction. A sighting is an entry with its News's `mayRepeat` and `mustRepeat`.
 */
export const saveSightings = (history, sightings, statements = []) =>
  history.inTurn(async () =>
    history.transact(
      putEntries(await mergeRepeats(history, sightings)).concat(statements),
    ),
  );

/** Puts a deleted entry back, as one with any repeat of it that has come since. */
export const restoreEntry = (history, entry) =>
  history.inTurn(async () => {
    const identity = identityOf(entry);
    const since = where =>
      `SELECT MIN(seq) AS seq FROM entries WHERE ${where} AND seq > ${entry.seq}`;
    const [repeat] =
      (await findAlike(history, [identity], since)).get(identity) ?? [];
    const merged = repeat && absorb(entry, repeat);
    await history.transact([
      deleteRows(merged ? [repeat.seq] : []),
      ...putEntries([merged ?? entry]),
    ]);
  });

/** Rewrites an entry as `revise` has it, or deletes it for null, if it is still there. */
export const reviseEntry = (history, seq, revise) =>
  history.inTurn(async () => {
    const entry = await readEntry(history, seq);
    if (entry) {
      const revised = revise(entry);
      await history.transact(
        revised ? putEntries([revised]) : [deleteRows([seq])],
      );
    }
    return entry;
  });

export const markNotRemoved = (history, sightings) =>
  history.transact([
    {
      sql: `UPDATE entries SET flags = flags | ${bitOf('isNotRemoved')}
        WHERE thread = ? AND isUnread IN (0, 1) AND listedAt = ? AND +fingerprint IS ?`,
      rows: sightings.map(each => [
        threadIdOf(each),
        each.listedAt,
        fingerprintOf(each),
      ]),
    },
  ]);

export const markRead = (history, seqs) =>
  history.transact([
    {
      sql: 'UPDATE entries SET isUnread = 0 WHERE seq = ?',
      rows: seqs.map(seq => [seq]),
    },
  ]);

/** Dates back to `now` a batch of the entries hidden after it. True if there was any. */
export const pullBack = async (history, now) => {
  const seqs = await readSeqs(history, {hiddenFrom: now + 1}, BATCH_SIZE);
  await history.transact([
    {
      sql: `UPDATE entries SET listedAt = MIN(listedAt, ?1), lag = ?1 - MIN(listedAt, ?1)
        WHERE seq = ?2`,
      rows: seqs.map(seq => [now, seq]),
    },
  ]);
  return seqs.length > 0;
};

/** Rejects if a save would. */
export const tryWriting = history =>
  history.transact(
    statementsOf([
      'INSERT INTO ledgers VALUES (-1, 0, zeroblob(16000))',
      'DELETE FROM ledgers WHERE id = -1',
    ]),
  );
