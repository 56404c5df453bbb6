import {sumOf} from '../../rules/Lists';
import {searchTerms} from '../../rules/Search';
import {runsOf} from './Filters';
import {queryEntries} from './Rows';

export const SEARCH_SLICE = 200000;

// Rows are added roughly in time order, so seq finds where a slice should end.
const NEXT_EDGE = `SELECT seq, listedAt FROM entries
  WHERE seq <= IFNULL(?, (SELECT MAX(seq) FROM entries)) - ${SEARCH_SLICE}
  ORDER BY seq DESC LIMIT 1`;

// Calls `visit` with FROM clauses that cover the filter, newest first, until it
// returns true. A search goes slice by slice, so a save never waits for long.
const walk = async (history, filter, visit) => {
  if (searchTerms(filter.search).length === 0) {
    return visit(runsOf(filter));
  }
  let before = filter.below
    ? filter.below.listedAt + 1
    : Number.MAX_SAFE_INTEGER;
  let edge = null;
  do {
    [edge] = await history.query(NEXT_EDGE, [edge && edge.seq]);
    if (!edge || edge.listedAt < before) {
      if (await visit(runsOf(filter, {from: edge?.listedAt, before}))) {
        return;
      }
      before = edge?.listedAt;
    }
  } while (edge);
};

const queryRows = (history, sql, values) => history.query(sql, values);

// Has `query` run the runs as one, in the statement that `wrap` makes of that.
const queryRuns = async (
  history,
  runs,
  {columns, wrap = sql => sql, query = queryRows},
) =>
  runs.length === 0
    ? []
    : query(
        history,
        wrap(
          runs.map(({sql}) => `SELECT ${columns} ${sql}`).join(' UNION ALL '),
        ),
        runs.flatMap(({values}) => values),
      );

export const NEWEST_FIRST = 'ORDER BY listedAt DESC, lag DESC, seq DESC';
const PLACE = 'listedAt, lag, seq';

const readNewest = async (history, filter, limit, query) => {
  let found = [];
  await walk(history, filter, async runs => {
    const wrap = sql => `${sql} ${NEWEST_FIRST} LIMIT ${limit - found.length}`;
    found = found.concat(
      await queryRuns(history, runs, {columns: PLACE, wrap, query}),
    );
    return found.length === limit;
  });
  return found;
};

/** The newest `limit` entries that pass the filter. */
export const readEntries = (history, filter, limit) =>
  readNewest(history, filter, limit, queryEntries);

/** Just the seq of each. */
export const readSeqs = async (history, filter, limit) =>
  (await readNewest(history, filter, limit)).map(row => row.seq);

/** The oldest `limit` entries that pass the filter, oldest first. */
export const readOldest = async (history, filter, limit) =>
  (
    await queryRuns(history, runsOf(filter), {
      columns: PLACE,
      wrap: sql => `${sql} ORDER BY ${PLACE} LIMIT ${limit}`,
      query: queryEntries,
    })
  ).reverse();

export const readEntry = async (history, seq) =>
  (await queryEntries(history, 'SELECT ? AS seq', [seq]))[0] ?? null;

export const countEntries = async (history, filter) => {
  let total = 0;
  await walk(history, filter, async runs => {
    const rows = await queryRuns(history, runs, {columns: 'COUNT(*) AS count'});
    total += sumOf(rows, row => row.count);
  });
  return total;
};

/**
 * For each thread among the newest `limit` entries that pass a filter with no
 * search, latest first: their `count`, their `size` in messages, and the first's time.
 */
export const countByThread = (history, filter, limit) =>
  queryRuns(history, runsOf(filter), {
    columns: `${PLACE}, thread, size`,
    wrap: sql => `SELECT thread, COUNT(*) AS count, SUM(size) AS size,
        MIN(listedAt) AS firstAt
      FROM (${sql} ${NEWEST_FIRST} LIMIT ${limit})
      GROUP BY thread ORDER BY MAX(listedAt) DESC`,
  });
