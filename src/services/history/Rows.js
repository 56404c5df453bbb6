import {REASON} from '../../Constants';
import {identityOf, newestFirst, sizeOf} from '../../rules/Entries';
import {hashOf} from '../../rules/Hashes';
import {collectOrigins, unpackOrigin} from './Origins';
import {BIT_COLUMNS, signatureOf} from './Signatures';
import {slotsFor} from './Sql';
import {LAST_SLOT, packTexts, unpackTexts} from './Texts';

/** A reason is stored as its place in this list, so a new one goes last. */
export const STORED_REASONS = [
  REASON.BLOCKED,
  REASON.FOCUS,
  REASON.QUIET_HOURS,
  REASON.KEYWORD,
  REASON.HELD,
];

export const codeOf = reason => {
  const code = STORED_REASONS.indexOf(reason);
  if (code === -1) {
    throw new Error(`The reason ${reason} has no stored code`);
  }
  return code;
};

// Each is stored as the bit of its place in this list.
const FLAGS = [
  'isGroupSummary',
  'isOngoing',
  'hasProgress',
  'isCut',
  'isNotRemoved',
  'isSweptUp',
];

export const bitOf = flag => 1 << FLAGS.indexOf(flag);

const packFlags = entry =>
  FLAGS.reduce((bits, flag, i) => bits | (entry[flag] << i), 0);

export const unpackFlags = bits =>
  Object.fromEntries(FLAGS.map((flag, i) => [flag, Boolean(bits & (1 << i))]));

export const fingerprintOf = entry => {
  const identity = identityOf(entry);
  return identity === null ? null : hashOf(identity);
};

// The texts go in first, so ?2 counts back from the last of them. A new entry
// takes the number of its text's slot.
const PLACE = `IFNULL(?1, ${LAST_SLOT} - ?2), ${LAST_SLOT} - ?2`;
const INSERT_ENTRY = `INSERT INTO entries VALUES (${PLACE}, ${'?, '.repeat(13)}?)`;
const INSERT_SIGNATURE = `INSERT INTO timeline (seq, slot, listedAt, lag, ${BIT_COLUMNS})
  VALUES (${PLACE}, ?, ?, ${slotsFor(BIT_COLUMNS)})`;

export const deleteRows = seqs => ({
  sql: 'DELETE FROM entries WHERE seq = ?',
  rows: seqs.map(seq => [seq]),
});

/** Statements that write these entries. One that has a seq replaces that row. */
export const putEntries = entries => {
  const origins = collectOrigins();
  const texts = [];
  const signatures = [];
  const rows = entries.map((entry, i) => {
    const {listedAt, notificationKey: key, messages, returnsAt} = entry;
    const inChat = messages.length > 0;
    const origin = origins.add(entry, inChat ? key : null);
    const {row, searchable} = packTexts(entry, inChat ? null : key);
    const place = [
      entry.seq ?? null,
      entries.length - 1 - i,
      listedAt,
      entry.hiddenAt - listedAt,
    ];
    texts.push(row);
    signatures.push(place.concat(signatureOf(searchable)));
    return place.concat([
      origin.id,
      origin.app,
      origin.thread,
      codeOf(entry.reason),
      Number(entry.isUnread),
      sizeOf(entry),
      packFlags(entry),
      entry.repeatCount,
      entry.postedAt - listedAt,
      entry.lastPostedAt - listedAt,
      returnsAt === null ? null : returnsAt - listedAt,
      fingerprintOf(entry),
    ]);
  });
  return [
    deleteRows(entries.map(entry => entry.seq).filter(Boolean)),
    origins.toStatement(),
    {sql: 'INSERT INTO texts VALUES (NULL, ?, ?, ?)', rows: texts},
    {sql: INSERT_ENTRY, rows},
    {sql: INSERT_SIGNATURE, rows: signatures},
  ];
};

const toHex = (number, digits) => number.toString(16).padStart(digits, '0');

// A version 8 UUID. No seq is ever used twice, so it takes no room to store.
const idOf = ({seq, fingerprint, origin}) =>
  `${toHex((fingerprint ?? origin) >>> 0, 8)}-0000-8000-8000-${toHex(seq, 12)}`;

export const fromRow = row => {
  const {listedAt, toReturn} = row;
  const {chatKey, ...origin} = unpackOrigin(row.facts);
  const texts = unpackTexts(row);
  return {
    id: idOf(row),
    seq: row.seq,
    ...origin,
    ...texts,
    ...unpackFlags(row.flags),
    notificationKey: texts.notificationKey ?? chatKey,
    thread: row.thread,
    postedAt: listedAt + row.toFirstPost,
    lastPostedAt: listedAt + row.toLastPost,
    listedAt,
    hiddenAt: listedAt + row.lag,
    returnsAt: toReturn === null ? null : listedAt + toReturn,
    repeatCount: row.repeatCount,
    reason: STORED_REASONS[row.reason],
    isUnread: Boolean(row.isUnread),
  };
};

/** The entries whose `seq` a query gives, newest first. */
export const queryEntries = async (history, seqs, values) =>
  (
    await history.query(
      `SELECT entries.*, words, shape, facts FROM (${seqs})
        CROSS JOIN entries USING (seq)
        CROSS JOIN texts USING (slot)
        CROSS JOIN origins USING (origin)`,
      values,
      fromRow,
    )
  ).sort(newestFirst);
