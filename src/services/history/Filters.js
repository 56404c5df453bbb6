import {searchTerms} from '../../rules/Search';
import {appIdOf} from './Origins';
import {bitOf, codeOf, STORED_REASONS} from './Rows';
import {BIT_COLUMNS, signatureOf} from './Signatures';
import {allOf, clause, tightest} from './Sql';

/**
 * Which entries to read, count or change. Every field is optional.
 *
 * @typedef {object} HistoryFilter
 * @property {string} search
 * @property {string} packageName
 * @property {string[]} packages Any of these apps.
 * @property {number} thread An entry's `thread`.
 * @property {string} reason
 * @property {string[]} reasons Any of these.
 * @property {{reason: string, ruleId: ?string, from: number}[]} except
 *   Nothing that one of these has hidden since `from`.
 * @property {boolean} isUnread
 * @property {boolean} wasRemoved If true, none that stayed in the shade.
 * @property {number} from Listed at or after this instant.
 * @property {number} before Listed before this instant.
 * @property {number} hiddenFrom
 * @property {number} hiddenBefore
 * @property {number} upTo Nothing saved or repeated since `readLastSlot` gave this.
 * @property {object} below Older in the list than this entry.
 * @property {object} above Newer in the list than this entry.
 */

const EVERY = {reason: STORED_REASONS.map(codeOf), isUnread: [0, 1]};

const beyond = (entry, sign) =>
  entry &&
  clause(
    `(+listedAt, lag, seq) ${sign} (?, ?, ?)`,
    entry.listedAt,
    entry.hiddenAt - entry.listedAt,
    entry.seq,
  );

// One bound a side, since SQLite seeks by only one and scans past the others.
const timeClauses = (filter, slice) => {
  const {above, below, hiddenFrom, hiddenBefore} = filter;
  const from = tightest(Math.max, filter.from, slice.from, above?.listedAt);
  const before = tightest(
    Math.min,
    filter.before,
    slice.before,
    hiddenBefore,
    below && below.listedAt + 1,
  );
  return [
    clause('listedAt >= ?', from),
    clause('listedAt < ?', before),
    clause('listedAt + lag >= ?', hiddenFrom),
    clause('listedAt + lag < ?', hiddenBefore),
    beyond(below, '<'),
    beyond(above, '>'),
    clause('slot <= ?', filter.upTo),
  ];
};

const RULE_ID = '(SELECT ruleId FROM origins WHERE origin = entries.origin)';

const outsideOf = ({reason, ruleId, from}) => {
  const since = `reason + 0 = ${codeOf(reason)} AND entries.listedAt + entries.lag >= ?`;
  return ruleId
    ? clause(`NOT (${since} AND ${RULE_ID} IS ?)`, from, ruleId)
    : clause(`NOT (${since})`, from);
};

// The values that each indexed column may have; undefined for any.
const columnsOf = ({
  packageName,
  packages,
  thread,
  reason,
  reasons,
  isUnread,
}) => {
  const among = (one, several) =>
    one ? [one].filter(each => several?.includes(each) ?? true) : several;
  return {
    thread: among(thread),
    app: among(packageName, packages)?.map(appIdOf),
    reason: among(reason, reasons)?.map(codeOf),
    isUnread: isUnread === undefined ? undefined : [Number(isUnread)],
  };
};

// The plus keeps SQLite from choosing another index for the sake of a column.
const entryClauses = (filter, columns) => [
  ...Object.entries(columns).map(
    ([name, values]) => values && clause(`+${name} IN (${values})`),
  ),
  filter.wasRemoved && clause(`NOT flags & ${bitOf('isNotRemoved')}`),
  ...(filter.except ?? []).map(outsideOf),
];

const source = (table, clauses) => {
  const {sql, values} = allOf(clauses);
  return {sql: `FROM ${table} WHERE ${sql}`, values};
};

const asPattern = term => `%${term.replace(/[\\%_]/g, '\\$&')}%`;

// Cheapest and most telling first: the bits, then the text, then the entry.
const timelineRun = (filter, terms, slice) => {
  const bitClauses = signatureOf(terms.join(' ')).map(
    (bits, i) => bits !== 0 && clause(`${BIT_COLUMNS[i]} & ${bits} = ${bits}`),
  );
  const inText = allOf(
    terms.map(term =>
      clause("IFNULL(folded, words) LIKE ? ESCAPE '\\'", asPattern(term)),
    ),
  );
  const inEntry = allOf(entryClauses(filter, columnsOf(filter)));
  const holds = ({sql, values}, table, key) =>
    sql !== '1' &&
    clause(
      `SELECT ${sql} FROM ${table} WHERE ${key} = timeline.${key}`,
      ...values,
    );
  return source('timeline', [
    ...bitClauses,
    ...timeClauses(filter, slice),
    holds(inText, 'texts', 'slot'),
    holds(inEntry, 'entries', 'seq'),
  ]);
};

// The two columns that lead the index which suits the filter best.
const leadingColumns = (filter, {thread, reason, isUnread}) => {
  if (thread) {
    return ['thread', 'isUnread'];
  }
  if (filter.packageName) {
    return ['app', 'reason'];
  }
  return reason || isUnread ? ['reason', 'isUnread'] : null;
};

/**
 * A filter within a slice of time, as FROM clauses that have no row in common.
 * Each is one run of an index, in the list's order.
 */
export const runsOf = (filter, slice = {}) => {
  const terms = searchTerms(filter.search);
  const columns = columnsOf(filter);
  const leading = terms.length === 0 && leadingColumns(filter, columns);
  if (!leading) {
    return [timelineRun(filter, terms, slice)];
  }
  const [first, second] = leading;
  const rest = [
    ...timeClauses(filter, slice),
    ...entryClauses(filter, {...columns, [first]: null, [second]: null}),
  ];
  const valuesOf = name => columns[name] ?? EVERY[name];
  return valuesOf(first).flatMap(one =>
    valuesOf(second).map(other =>
      source('entries', [
        clause(`${first} = ? AND ${second} = ?`, one, other),
        ...rest,
      ]),
    ),
  );
};
