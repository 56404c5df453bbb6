import {storableContent} from './Content';

/**
 * One sighting of a hidden notification, as a history entry. It is dated by
 * `hiddenAt`, and listed as much earlier as it had been waiting at `now`.
 */
export const toEntry = (event, cause, {now, hiddenAt, returnsAt = null}) => {
  const content = storableContent(event);
  return {
    notificationKey: event.key,
    packageName: event.packageName,
    appLabel: content.appLabel,
    title: content.title,
    text: content.text,
    bigText: content.bigText,
    subText: content.subText,
    lines: content.lines,
    messages: content.messages,
    earlierTexts: [],
    conversationId: event.conversationId,
    conversationTitle: content.conversationTitle,
    channelId: event.channelId,
    channelName: content.channelName,
    profile: event.profile,
    postedAt: event.postedAt,
    lastPostedAt: event.postedAt,
    listedAt: hiddenAt - Math.max(0, now - event.postedAt),
    hiddenAt,
    returnsAt,
    repeatCount: 1,
    reason: cause.kind,
    reasonDetail: cause.label,
    ruleId: cause.id,
    groupKey: event.groupKey,
    isGroupSummary: event.isGroupSummary,
    isOngoing: event.isOngoing,
    hasProgress: event.hasProgress,
    isCut: content.isCut,
    isNotRemoved: false,
    isSweptUp: false,
    isUnread: true,
  };
};

/** Progress and persistent notifications report a state, not a message. */
export const isStatus = entry =>
  (entry.hasProgress || entry.isOngoing) && entry.messages.length === 0;

/** How many messages an entry counts as. */
export const sizeOf = entry => entry.messages.length || 1;

/** What an event or an entry says, as one string. */
export const contentOf = ({title, text, bigText, subText, lines, messages}) =>
  JSON.stringify([
    title,
    text,
    bigText,
    subText,
    lines,
    messages.map(message => ({sender: message.sender, text: message.text})),
  ]);

/** Equal for the sightings that may share an entry. Timed messages never do. */
export const identityOf = entry =>
  entry.messages.some(message => message.sentAt !== null)
    ? null
    : `${entry.packageName}\n${entry.notificationKey}\n${isStatus(entry) ? '' : contentOf(entry)}`;

/** The order of History's list. */
export const newestFirst = (a, b) =>
  b.listedAt - a.listedAt || b.hiddenAt - a.hiddenAt || b.seq - a.seq;
