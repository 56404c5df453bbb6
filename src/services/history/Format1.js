import {hide} from '../../rules/Decision';
import {toEntry} from '../../rules/Entries';
import {readEvent} from '../../rules/Events';
import {markContent, newHold} from '../../rules/Holds';
import {STORED_REASONS, unpackFlags} from './Rows';
import {putHolds} from './StoredHolds';

// How to read a history that was stored in format 1.

const fromOldRow = (row, readUntil) => {
  const {seq, postedAt, hiddenAt, returnsAt, repeatCount} = row;
  const [title, text, bigText, subText, lines, messages] = JSON.parse(
    row.content,
  );
  const event = readEvent({
    key: row.notificationKey,
    packageName: row.packageName,
    appLabel: row.appLabel,
    groupKey: row.groupKey,
    postedAt: row.lastPostedAt,
    title,
    text,
    bigText,
    subText,
    lines,
    messages,
  });
  const {cause} = hide(
    STORED_REASONS[row.reason],
    row.ruleId,
    row.reasonDetail,
  );
  const isUnread = hiddenAt > (readUntil[cause.kind] ?? 0);
  return Object.assign(
    toEntry(event, cause, {now: hiddenAt, hiddenAt, returnsAt}),
    unpackFlags(row.flags),
    {seq, postedAt, repeatCount, isUnread},
  );
};

// An entry kept its `returnsAt` for as long as its notification was snoozed.
const holdOf = entry => [
  entry.notificationKey,
  newHold(
    {...entry, key: entry.notificationKey},
    {
      heldAt: entry.hiddenAt,
      heldUntil: entry.returnsAt,
      isPromised: !entry.isOngoing,
      savedMark: markContent(entry),
    },
  ),
];

export const readFormat1 = (query, {marks: {readUntil}}) => ({
  readEntries: async (from, limit) =>
    (
      await query(
        `SELECT seq, hiddenAt, postedAt, lastPostedAt, returnsAt, repeatCount,
          flags, reason, reasonDetail, ruleId, packageName, appLabel,
          notificationKey, groupKey, content
        FROM entries CROSS JOIN texts ON slot = textSlot
        WHERE seq >= ? ORDER BY seq LIMIT ?`,
        [from, limit],
      )
    ).map(row => fromOldRow(row, readUntil)),
  statementsFor: entries =>
    putHolds(entries.filter(entry => entry.returnsAt !== null).map(holdOf)),
  readTheRest: async () => [],
});
