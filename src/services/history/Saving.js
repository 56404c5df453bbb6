import {GROUP_WINDOW} from '../../Constants';
import {absorb, contentOf, identityOf} from '../../rules/Entries';
import {ENTRY_COLUMNS, FLAG, fromRow, putEntries, slotsFor} from './Rows';
import {fingerprintOf} from './Signatures';
import {readTextCounts} from './Texts';

const NEAR_IN_GROUP = `FROM entries INDEXED BY byGroup
  WHERE groupKey = ?1 AND packageName = ?2
  AND lastPostedAt BETWEEN ?3 - ${GROUP_WINDOW} AND ?4 + ${GROUP_WINDOW}`;

const DROP_SUMMARIES = `DELETE ${NEAR_IN_GROUP}
  AND flags & ${FLAG.SUMMARY} AND postedAt >= ?3 - ${GROUP_WINDOW}`;

// Of several snoozed under one key, Android brings back only the last.
const FORGET_REPLACED = `UPDATE entries SET returnsAt = NULL
  WHERE returnsAt IS NOT NULL AND notificationKey = ? AND lastPostedAt < ?`;

// For each group, the runs of time in which its children were posted.
const childRuns = sightings => {
  const runs = [];
  const latest = new Map();
  sightings
    .filter(({groupKey, isGroupSummary}) => groupKey && !isGroupSummary)
    .forEach(({groupKey, packageName, postedAt}) => {
      const run = latest.get(groupKey);
      const gap = run?.packageName === packageName ? postedAt - run.last : -1;
      if (gap >= 0 && gap <= GROUP_WINDOW) {
        run.last = postedAt;
      } else {
        latest.set(groupKey, {
          groupKey,
          packageName,
          first: postedAt,
          last: postedAt,
        });
        runs.push(latest.get(groupKey));
      }
    });
  return runs.map(run => [run.groupKey, run.packageName, run.first, run.last]);
};

const describe = entry => {
  const content = contentOf(entry);
  const identity = identityOf(entry, content);
  return {entry, content, identity, fingerprint: fingerprintOf(identity)};
};

// The rows to write, given the latest stored entry of each identity.
const mergeRepeats = (sightings, stored) => {
  const latest = new Map(stored.map(item => [item.identity, item]));
  const changed = new Set();
  sightings.forEach(sighting => {
    const known = latest.get(sighting.identity);
    const merged = known && absorb(known.entry, sighting.entry);
    if (!merged) {
      latest.set(sighting.identity, sighting);
      changed.add(sighting);
    } else if (merged !== known.entry) {
      changed.add(Object.assign(known, describe(merged)));
    }
  });
  return Array.from(changed);
};

const findLatest = async (history, fingerprints) => {
  const rows = await history.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq IN (
      SELECT MAX(seq) FROM entries
      WHERE fingerprint IN (${slotsFor(fingerprints)}) GROUP BY fingerprint)`,
    fingerprints,
  );
  return rows.map(fromRow).map(describe);
};

/**
 * Saves up to BATCH_SIZE sightings in one transaction. A repeat joins its row,
 * and a summary's row gives way to children that came with it. Call it in
 * the history's turn.
 */
export const saveSightings = async (history, sightings) => {
  const described = sightings.map(describe);
  const [stored, {lastSlot}] = await Promise.all([
    findLatest(
      history,
      described.map(item => item.fingerprint),
    ),
    readTextCounts(history),
  ]);
  const items = mergeRepeats(described, stored);
  if (items.length > 0) {
    const snoozed = sightings.filter(({returnsAt}) => returnsAt !== null);
    await history.transact([
      ...putEntries(items, lastSlot),
      {sql: DROP_SUMMARIES, rows: childRuns(sightings)},
      {
        sql: FORGET_REPLACED,
        rows: snoozed.map(each => [each.notificationKey, each.postedAt]),
      },
    ]);
  }
};

export const restoreEntry = (history, entry) =>
  history.inTurn(async () => {
    const {lastSlot} = await readTextCounts(history);
    await history.transact(putEntries([describe(entry)], lastSlot));
  });

/** Whether a child that came with this summary has been saved. */
export const hasSavedChild = async (
  history,
  {groupKey, packageName, postedAt},
) => {
  const rows = await history.query(
    `SELECT seq ${NEAR_IN_GROUP} AND NOT flags & ${FLAG.SUMMARY} LIMIT 1`,
    [groupKey, packageName, postedAt, postedAt],
  );
  return rows.length > 0;
};

/**
 * Notes that snoozed notifications are showing again, so that the same words on
 * another day get a row of their own. Resolves to whether any was snoozed.
 */
export const markReturned = async (history, keys) => {
  const rows = await history.query(
    `SELECT seq FROM entries
      WHERE returnsAt IS NOT NULL AND notificationKey IN (${slotsFor(keys)})`,
    keys,
  );
  if (rows.length > 0) {
    await history.transact([
      {
        sql: 'UPDATE entries SET returnsAt = NULL WHERE seq = ?',
        rows: rows.map(({seq}) => [seq]),
      },
    ]);
  }
  return rows.length > 0;
};
