import uuid from 'react-native-uuid';
import {GROUP_WINDOW} from '../../Constants';
import {absorb, identityOf} from '../../rules/Entries';
import {ENTRY_COLUMNS, FLAG, fromRow, PUT_ENTRY, slotsFor, toRow} from './Rows';
import {fingerprintOf} from './Signatures';

const NEAR_IN_GROUP = `FROM entries INDEXED BY byGroup
  WHERE groupKey = ?1 AND packageName = ?2
  AND lastPostedAt BETWEEN ?3 - ${GROUP_WINDOW} AND ?4 + ${GROUP_WINDOW}`;

const DROP_SUMMARIES = `DELETE ${NEAR_IN_GROUP}
  AND flags & ${FLAG.SUMMARY} AND postedAt >= ?3 - ${GROUP_WINDOW}`;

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

const findLatest = async (history, fingerprints) => {
  const rows = await history.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq IN (
      SELECT MAX(seq) FROM entries
      WHERE fingerprint IN (${slotsFor(fingerprints)}) GROUP BY fingerprint)`,
    fingerprints,
  );
  return new Map(rows.map(fromRow).map(entry => [identityOf(entry), entry]));
};

/**
 * Saves up to BATCH_SIZE sightings in one transaction. A repeat joins its row,
 * and a summary's row gives way to children that came with it.
 */
export const saveSightings = async (history, sightings) => {
  const identities = sightings.map(identityOf);
  const fingerprints = identities.map(fingerprintOf);
  const latest = await findLatest(history, fingerprints);
  const changed = new Map();
  sightings.forEach((sighting, i) => {
    const stored = latest.get(identities[i]);
    const entry = (stored && absorb(stored, sighting)) ?? {
      seq: null,
      id: uuid.v4(),
      ...sighting,
    };
    if (entry !== stored) {
      latest.set(identities[i], entry);
      changed.set(entry.id, {entry, fingerprint: fingerprints[i]});
    }
  });
  if (changed.size > 0) {
    const rows = Array.from(changed.values(), ({entry, fingerprint}) =>
      toRow(entry, fingerprint),
    );
    await history.transact(
      [
        {sql: PUT_ENTRY, rows},
        {sql: DROP_SUMMARIES, rows: childRuns(sightings)},
      ].filter(statement => statement.rows.length > 0),
    );
  }
};

export const restoreEntry = (history, entry) =>
  history.transact([{sql: PUT_ENTRY, rows: [toRow(entry)]}]);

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
