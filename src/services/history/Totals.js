import {codeOf, STORED_REASONS} from './Rows';

// Hops from one package to the next in the index, reading no row in between.
const EACH_APP = `WITH RECURSIVE apps (name) AS (
  SELECT MIN(packageName) FROM entries
  UNION ALL
  SELECT (SELECT MIN(packageName) FROM entries WHERE packageName > name)
  FROM apps WHERE name IS NOT NULL)`;

const APP_COUNT = `(SELECT COUNT(*) FROM entries INDEXED BY byApp
  WHERE packageName = name AND reason = ? AND hiddenAt >= ? AND hiddenAt < ?)`;

export const forEveryReason = (from = 0, before = Number.MAX_SAFE_INTEGER) =>
  STORED_REASONS.map(reason => ({reason, from, before}));

/** `{packageName, label, count}` for each app hidden in the spans, most first. */
export const countByApp = async (history, spans) => {
  const rows = await history.query(
    `${EACH_APP}
      SELECT name AS packageName,
        (SELECT appLabel FROM entries WHERE packageName = name LIMIT 1) AS label,
        ${spans.map(() => APP_COUNT).join(' + ')} AS count
      FROM apps ORDER BY count DESC, name`,
    spans.flatMap(({reason, from, before}) => [codeOf(reason), from, before]),
  );
  return rows.filter(row => row.count > 0);
};

/** `{reason: count}` for each stretch of time between two neighbouring edges. */
export const countByReason = async (history, edges) => {
  const starts = edges.slice(0, -1);
  const rows = await history.query(
    starts
      .map(
        (_, i) => `SELECT ${i} AS stretch, reason, COUNT(*) AS count
          FROM entries INDEXED BY byReason
          WHERE reason IN (${STORED_REASONS.map(codeOf)}) AND hiddenAt >= ? AND hiddenAt < ?
          GROUP BY reason`,
      )
      .join(' UNION ALL '),
    starts.flatMap((from, i) => [from, edges[i + 1]]),
  );
  return starts.map((_, i) =>
    Object.fromEntries(
      rows
        .filter(row => row.stretch === i)
        .map(row => [STORED_REASONS[row.reason], row.count]),
    ),
  );
};
