import {appIdOf} from './Origins';
import {NEWEST_FIRST} from './Reading';
import {codeOf, queryEntries, STORED_REASONS} from './Rows';

const KEPT = 'listedAt + lag >= ?1';

const newestIn = isUnread => `(SELECT seq FROM entries
  WHERE thread = threads.thread AND isUnread = ${isUnread} AND ${KEPT}
  ${NEWEST_FIRST} LIMIT 1)`;

const latestOfThreads = (which, isUnread) => `SELECT (
    SELECT seq FROM entries WHERE seq IN (${(isUnread ? [1] : [0, 1]).map(newestIn)})
    ${NEWEST_FIRST} LIMIT 1
  ) AS seq
  FROM (SELECT DISTINCT thread FROM origins WHERE ${which}) AS threads`;

/** The latest entry, or unread one, of each of the `limit` latest threads, of one app or of all. */
export const readThreads = async (
  history,
  {packageName, isUnread, hiddenFrom},
  limit,
) => {
  const which = packageName ? `app = ${appIdOf(packageName)}` : '1';
  return queryEntries(
    history,
    `SELECT seq FROM entries
      WHERE seq IN (${latestOfThreads(which, isUnread)}) ${NEWEST_FIRST} LIMIT ?2`,
    [hiddenFrom ?? 0, limit],
  );
};

/** `{packageName, label, count}` for each app listed in this time, most first. */
export const countByApp = async (history, {from, before, hiddenFrom}) => {
  const counts = await history.query(
    `SELECT COUNT(*) AS count, MAX(seq) AS seq FROM entries
      WHERE app IN (SELECT app FROM origins)
      AND reason IN (${STORED_REASONS.map(codeOf)})
      AND listedAt >= ?2 AND listedAt < ?3 AND ${KEPT}
      GROUP BY app ORDER BY count DESC`,
    [hiddenFrom ?? 0, from ?? 0, before ?? Number.MAX_SAFE_INTEGER],
  );
  const latest = await queryEntries(
    history,
    `SELECT seq FROM entries WHERE seq IN (${counts.map(row => row.seq)})`,
  );
  return counts.flatMap(({seq, count}) =>
    latest
      .filter(entry => entry.seq === seq)
      .map(({packageName, appLabel}) => ({
        packageName,
        label: appLabel,
        count,
      })),
  );
};

/** A Map from each thread to its unread messages, counted in `most` entries at most. */
export const countUnreadIn = async (history, {hiddenFrom}, threads, most) =>
  new Map(
    await history.query(
      `SELECT thread, (SELECT TOTAL(size) FROM (SELECT size FROM entries
          WHERE thread = threads.thread AND isUnread = 1 AND ${KEPT} LIMIT ?2)) AS size
        FROM (SELECT DISTINCT thread FROM origins WHERE thread IN (${threads})) AS threads`,
      [hiddenFrom ?? 0, most],
      row => [row.thread, row.size],
    ),
  );
