import {indexRuns, isSearch, searchRun} from './Filters';
import {ENTRY_COLUMNS, fromRow} from './Rows';

const SEARCH_SLICE = 20000;
const NEWEST_FIRST = 'ORDER BY hiddenAt DESC, seq DESC';

// Rows are added roughly in time order, so seq finds where a slice should end.
const NEXT_EDGE = `SELECT seq, hiddenAt FROM entries
  WHERE seq <= IFNULL(?, (SELECT MAX(seq) FROM entries)) - ${SEARCH_SLICE}
  ORDER BY seq DESC LIMIT 1`;

// Calls `visit` with FROM clauses that cover the filter, newest first, until it
// returns true. A search goes slice by slice, so a save never waits for long.
const walk = async (history, filter, visit) => {
  if (!isSearch(filter)) {
    const runs = indexRuns(filter);
    return runs.length > 0 && visit(runs);
  }
  let before = filter.below
    ? filter.below.hiddenAt + 1
    : Number.MAX_SAFE_INTEGER;
  let edge = null;
  do {
    [edge] = await history.query(NEXT_EDGE, [edge && edge.seq]);
    if (!edge || edge.hiddenAt < before) {
      if (await visit([searchRun(filter, {from: edge?.hiddenAt, before})])) {
        return;
      }
      before = edge?.hiddenAt;
    }
  } while (edge);
};

const selectAll = (history, columns, runs, ending = '') =>
  history.query(
    `${runs.map(({sql}) => `SELECT ${columns} ${sql}`).join(' UNION ALL ')} ${ending}`,
    runs.flatMap(({values}) => values),
  );

/** These columns of the newest `limit` rows that pass the filter. */
export const readRows = async (history, filter, columns, limit) => {
  let rows = [];
  await walk(history, filter, async runs => {
    const ending = `${NEWEST_FIRST} LIMIT ${limit - rows.length}`;
    rows = rows.concat(await selectAll(history, columns, runs, ending));
    return rows.length === limit;
  });
  return rows;
};

export const readEntries = async (history, filter, limit) =>
  (await readRows(history, filter, ENTRY_COLUMNS, limit)).map(fromRow);

export const readEntry = async (history, seq) => {
  const [row] = await history.query(
    `SELECT ${ENTRY_COLUMNS} FROM entries WHERE seq = ?`,
    [seq],
  );
  return row ? fromRow(row) : null;
};

/** How many entries pass the filter, and the last of them to be added. */
export const countEntries = async (history, filter) => {
  const total = {count: 0, lastSeq: 0};
  await walk(history, filter, async runs => {
    const rows = await selectAll(
      history,
      'COUNT(*) AS count, MAX(seq) AS lastSeq',
      runs,
    );
    rows.forEach(({count, lastSeq}) => {
      total.count += count;
      total.lastSeq = Math.max(total.lastSeq, lastSeq);
    });
  });
  return total;
};
