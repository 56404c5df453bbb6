import {contentOf, toEntry} from '../../rules/Entries';
import {readEvent} from '../../rules/Events';
import {markOf} from '../../rules/Hashes';
import {newHold} from '../../rules/Holds';
import {STORED_REASONS, unpackFlags} from './Rows';
import {putHolds} from './StoredHolds';

// How to read a history that was stored in format 1.

const fromOldRow = ({content, flags, reason, ...row}, readUntil) => {
  const [title, text, bigText, subText, lines, messages] = JSON.parse(content);
  const event = readEvent({
    ...row,
    key: row.notificationKey,
    postedAt: row.lastPostedAt,
    title,
    text,
    bigText,
    subText,
    lines,
    messages,
  });
  const cause = {
    kind: STORED_REASONS[reason],
    id: row.ruleId,
    label: row.reasonDetail,
  };
  const {seq, postedAt, hiddenAt, returnsAt, repeatCount} = row;
  return {
    ...toEntry(event, cause, {now: hiddenAt, hiddenAt, returnsAt}),
    ...unpackFlags(flags),
    seq,
    postedAt,
    repeatCount,
    isUnread: hiddenAt > (readUntil[cause.kind] ?? 0),
  };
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
      savedMark: markOf(contentOf(entry)),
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
