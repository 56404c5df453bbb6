import {MAX_FIELD_LENGTH, REPEAT_WINDOW} from '../Constants';
import {storableContent} from './Content';

/** One sighting of a hidden notification, as a history entry. */
export const toEntry = (event, {step, keyword, schedule}, now, returnsAt) => {
  const content = storableContent(event);
  return {
    notificationKey: event.key,
    packageName: event.packageName,
    appLabel: event.appLabel.slice(0, MAX_FIELD_LENGTH),
    title: content.title,
    text: content.text,
    bigText: content.bigText,
    subText: content.subText,
    lines: content.lines,
    messages: content.messages,
    postedAt: event.postedAt,
    lastPostedAt: event.postedAt,
    hiddenAt: now,
    returnsAt,
    repeatCount: 1,
    reason: step,
    reasonDetail: keyword?.text || schedule?.name || null,
    ruleId: (keyword ?? schedule)?.id ?? null,
    groupKey: event.groupKey,
    isGroupSummary: event.isGroupSummary,
    isOngoing: event.isOngoing,
    hasProgress: event.hasProgress,
    isCut: content.isCut,
    isNotRemoved: false,
  };
};

/** Progress and persistent notifications report a state, not a message. */
export const isStatus = entry => entry.hasProgress || entry.isOngoing;

export const contentOf = ({title, text, bigText, subText, lines, messages}) =>
  JSON.stringify([title, text, bigText, subText, lines, messages]);

/** Equal for the sightings that may share a row. */
export const identityOf = (entry, content = contentOf(entry)) =>
  [
    entry.packageName,
    entry.notificationKey,
    isStatus(entry) ? '' : content,
  ].join('\n');

// However late, since the phone may have been off when the snooze ended.
const isReturning = (stored, sighting) =>
  stored.returnsAt !== null &&
  sighting.postedAt >= stored.returnsAt - REPEAT_WINDOW &&
  contentOf(sighting) === contentOf(stored);

// It seems to come before the stored one only because the clock was set back.
const isAfterClockChange = (stored, {postedAt, hiddenAt}) =>
  postedAt <= hiddenAt && hiddenAt < stored.lastPostedAt;

/**
 * What a stored entry becomes after another sighting of the same identity: the
 * same object if nothing changes, or null if the sighting needs its own row.
 */
export const absorb = (stored, sighting) => {
  const {postedAt, isNotRemoved, returnsAt} = sighting;
  const isLatest =
    postedAt > stored.lastPostedAt || isAfterClockChange(stored, sighting);
  if (!isLatest && postedAt >= stored.postedAt) {
    const hasNewOutcome =
      postedAt === stored.lastPostedAt && isNotRemoved !== stored.isNotRemoved;
    return hasNewOutcome ? {...stored, isNotRemoved, returnsAt} : stored;
  }
  const isRecent = Math.abs(postedAt - stored.lastPostedAt) <= REPEAT_WINDOW;
  if (!isRecent && !isReturning(stored, sighting)) {
    return null;
  }
  return {
    ...stored,
    ...(isLatest && sighting),
    postedAt: Math.min(postedAt, stored.postedAt),
    repeatCount: stored.repeatCount + 1,
  };
};
