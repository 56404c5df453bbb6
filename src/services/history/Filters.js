import {foldText} from '../../rules/Folding';
import {codeOf, STORED_REASONS} from './Rows';
import {PAIR_COLUMNS, pairBits} from './Signatures';
import {textColumn} from './Texts';

/**
 * Which entries to read, count or delete. Every field is optional.
 *
 * @typedef {object} HistoryFilter
 * @property {string} search
 * @property {string} packageName
 * @property {string[]} packages Any of these apps.
 * @property {string} reason
 * @property {number} from Hidden at or after this instant.
 * @property {number} before Hidden before this instant.
 * @property {{reason: string, from: number, before: number}[]} spans Any of these.
 * @property {number} lastSeq No entry added after this one.
 * @property {{hiddenAt: number, seq: number}} below Further down the list than this.
 */

const isSet = value => value !== undefined && value !== null;
const clause = (sql, ...values) => values.every(isSet) && {sql, values};

const join = (operator, clauses, whenEmpty) => {
  const present = clauses.filter(Boolean);
  return {
    sql: present.map(({sql}) => `(${sql})`).join(operator) || whenEmpty,
    values: present.flatMap(({values}) => values),
  };
};
const allOf = clauses => join(' AND ', clauses, '1');
const anyOf = clauses => join(' OR ', clauses, '0');

const tightest = (pick, bounds) =>
  bounds.some(isSet) ? pick(...bounds.filter(isSet)) : null;

// One bound a side, since SQLite seeks by only one and scans past the others.
const timeRange = (...ranges) =>
  allOf([
    clause(
      'hiddenAt >= ?',
      tightest(
        Math.max,
        ranges.map(range => range.from),
      ),
    ),
    clause(
      'hiddenAt < ?',
      tightest(
        Math.min,
        ranges.map(range => range.before),
      ),
    ),
  ]);

const commonTo = (
  {packageName, packages, lastSeq, below, ...filter},
  range,
) => [
  timeRange(filter, range, {before: below && below.hiddenAt + 1}),
  clause('hiddenAt < ? OR seq < ?', below?.hiddenAt, below?.seq),
  clause('seq <= ?', lastSeq),
  clause('packageName = ?', packageName),
  clause(
    "instr(?, ' ' || packageName || ' ')",
    packages && ` ${packages.join(' ')} `,
  ),
];

const spansOf = ({spans, reason}) =>
  spans?.filter(span => !reason || span.reason === reason) ??
  (reason ? [{reason}] : null);

export const isSearch = ({search}) => Boolean(search && foldText(search));

const source = (index, clauses) => {
  const {sql, values} = allOf(clauses);
  return {sql: `FROM entries INDEXED BY ${index} WHERE ${sql}`, values};
};

/** A filter with no search, as FROM clauses that are each one run of an index. */
export const indexRuns = filter => {
  const everyReason = STORED_REASONS.map(reason => ({reason}));
  const spans = spansOf(filter) ?? (filter.packageName ? everyReason : null);
  if (!spans) {
    return [source('byTime', commonTo(filter, {}))];
  }
  return spans.map(span =>
    source(filter.packageName ? 'byApp' : 'byReason', [
      clause('reason = ?', codeOf(span.reason)),
      ...commonTo(filter, span),
    ]),
  );
};

/** A search within a range of time, as a FROM clause. */
export const searchRun = (filter, range) => {
  const term = foldText(filter.search);
  const spans = spansOf(filter);
  return source('byTime', [
    ...pairBits(term).map(
      (bits, i) =>
        bits !== 0 && clause(`${PAIR_COLUMNS[i]} & ? = ?`, bits, bits),
    ),
    ...commonTo(filter, range),
    spans &&
      anyOf(
        spans.map(span =>
          allOf([clause('reason = ?', codeOf(span.reason)), timeRange(span)]),
        ),
      ),
    clause(`instr(${textColumn('folded')}, ?)`, term),
  ]);
};
