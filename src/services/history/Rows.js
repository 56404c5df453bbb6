import {identityOf} from '../../rules/Entries';
import {textsOf} from '../../rules/Events';
import {foldFields} from '../../rules/Folding';
import {fingerprintOf, PAIR_COLUMNS, pairBits} from './Signatures';

/** Rows a statement: within SQLite's 999 values, and brief enough to wait for. */
export const BATCH_SIZE = 500;

export const FLAG = {
  SUMMARY: 1,
  ONGOING: 2,
  PROGRESS: 4,
  CUT: 8,
  NOT_REMOVED: 16,
};

export const ENTRY_COLUMNS = `seq, id, hiddenAt, postedAt, lastPostedAt,
  returnsAt, repeatCount, flags, reason, reasonDetail, ruleId, packageName,
  appLabel, notificationKey, groupKey, title, text, bigText, subText, lines,
  messages`;

export const slotsFor = values => values.map(() => '?').join();

const ALL_COLUMNS = `${ENTRY_COLUMNS}, folded, fingerprint, ${PAIR_COLUMNS}`;

/** Takes `toRow`'s values. It adds the entry, or replaces the one at its seq. */
export const PUT_ENTRY = `INSERT OR REPLACE INTO entries (${ALL_COLUMNS})
  VALUES (${slotsFor(ALL_COLUMNS.split(','))})`;

const packList = list => (list.length > 0 ? JSON.stringify(list) : null);
const unpackList = json => (json === null ? [] : JSON.parse(json));

const packFlags = entry =>
  (entry.isGroupSummary && FLAG.SUMMARY) |
  (entry.isOngoing && FLAG.ONGOING) |
  (entry.hasProgress && FLAG.PROGRESS) |
  (entry.isCut && FLAG.CUT) |
  (entry.isNotRemoved && FLAG.NOT_REMOVED);

export const toRow = (
  entry,
  fingerprint = fingerprintOf(identityOf(entry)),
) => {
  const folded = foldFields(textsOf(entry).concat(entry.appLabel));
  return [
    entry.seq,
    entry.id,
    entry.hiddenAt,
    entry.postedAt,
    entry.lastPostedAt,
    entry.returnsAt,
    entry.repeatCount,
    packFlags(entry),
    entry.reason,
    entry.reasonDetail,
    entry.ruleId,
    entry.packageName,
    entry.appLabel,
    entry.notificationKey,
    entry.groupKey,
    entry.title,
    entry.text,
    entry.bigText,
    entry.subText,
    packList(entry.lines),
    packList(entry.messages),
    folded,
    fingerprint,
  ].concat(pairBits(folded));
};

export const fromRow = ({flags, ...row}) => ({
  ...row,
  lines: unpackList(row.lines),
  messages: unpackList(row.messages),
  isGroupSummary: Boolean(flags & FLAG.SUMMARY),
  isOngoing: Boolean(flags & FLAG.ONGOING),
  hasProgress: Boolean(flags & FLAG.PROGRESS),
  isCut: Boolean(flags & FLAG.CUT),
  isNotRemoved: Boolean(flags & FLAG.NOT_REMOVED),
});
