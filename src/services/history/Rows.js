import {REASON} from '../../Constants';
import {textsOf} from '../../rules/Events';
import {foldFields} from '../../rules/Folding';
import {PAIR_COLUMNS, pairBits} from './Signatures';
import {appendTexts, textColumn} from './Texts';

/** Rows a statement: within SQLite's 999 values, and brief enough to wait for. */
export const BATCH_SIZE = 500;

/** A reason is stored as its place in this list. */
export const STORED_REASONS = [
  REASON.BLOCKED,
  REASON.FOCUS,
  REASON.QUIET_HOURS,
  REASON.KEYWORD,
];
export const codeOf = reason => STORED_REASONS.indexOf(reason);

export const FLAG = {
  SUMMARY: 1,
  ONGOING: 2,
  PROGRESS: 4,
  CUT: 8,
  NOT_REMOVED: 16,
};

const PLAIN_COLUMNS = `seq, hiddenAt, postedAt, lastPostedAt, returnsAt,
  repeatCount, flags, reason, reasonDetail, ruleId, packageName, appLabel,
  notificationKey, groupKey, fingerprint`;

/** What `fromRow` needs. */
export const ENTRY_COLUMNS = `${PLAIN_COLUMNS}, ${textColumn('content')} AS content`;

export const slotsFor = values => values.map(() => '?').join();

const ALL_COLUMNS = `${PLAIN_COLUMNS}, textSlot, ${PAIR_COLUMNS}`;
const INSERT_ENTRY = `INSERT INTO entries (${ALL_COLUMNS})
  VALUES (${slotsFor(ALL_COLUMNS.split(','))})`;

const packFlags = entry =>
  (entry.isGroupSummary && FLAG.SUMMARY) |
  (entry.isOngoing && FLAG.ONGOING) |
  (entry.hasProgress && FLAG.PROGRESS) |
  (entry.isCut && FLAG.CUT) |
  (entry.isNotRemoved && FLAG.NOT_REMOVED);

/**
 * Statements that write each `{entry, content, fingerprint}`. One that has a
 * seq replaces that row; a new one takes the number of its text's slot.
 */
export const putEntries = (items, lastSlot) => {
  const texts = [];
  const rows = items.map(({entry, content, fingerprint}, i) => {
    const slot = lastSlot + 1 + i;
    const folded = foldFields([...textsOf(entry), entry.appLabel]);
    texts.push([slot, folded, content]);
    const row = [
      entry.seq ?? slot,
      entry.hiddenAt,
      entry.postedAt,
      entry.lastPostedAt,
      entry.returnsAt,
      entry.repeatCount,
      packFlags(entry),
      codeOf(entry.reason),
      entry.reasonDetail,
      entry.ruleId,
      entry.packageName,
      entry.appLabel,
      entry.notificationKey,
      entry.groupKey,
      fingerprint,
      slot,
    ];
    row.push(...pairBits(folded));
    return row;
  });
  const replaced = items
    .filter(({entry}) => entry.seq)
    .map(({entry}) => [entry.seq]);
  return [
    {sql: 'DELETE FROM entries WHERE seq = ?', rows: replaced},
    {sql: INSERT_ENTRY, rows},
    ...appendTexts(texts),
  ];
};

const toHex = (number, digits) => number.toString(16).padStart(digits, '0');

// A version 8 UUID. No seq is ever used twice, so it takes no room to store.
const idOf = (seq, fingerprint) =>
  `${toHex(fingerprint >>> 0, 8)}-0000-8000-8000-${toHex(seq, 12)}`;

export const fromRow = ({flags, content, fingerprint, ...row}) => {
  const [title, text, bigText, subText, lines, messages] = JSON.parse(content);
  return {
    id: idOf(row.seq, fingerprint),
    ...row,
    reason: STORED_REASONS[row.reason],
    title,
    text,
    bigText,
    subText,
    lines,
    messages,
    isGroupSummary: Boolean(flags & FLAG.SUMMARY),
    isOngoing: Boolean(flags & FLAG.ONGOING),
    hasProgress: Boolean(flags & FLAG.PROGRESS),
    isCut: Boolean(flags & FLAG.CUT),
    isNotRemoved: Boolean(flags & FLAG.NOT_REMOVED),
  };
};
