import {isVisible} from './Folding';

const asText = value =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : null;
const asName = value => asText(value) || null;
const asList = value => (Array.isArray(value) ? value : []);

const readMessage = raw => ({
  sender: asText(raw?.sender),
  text: asText(raw?.text),
  sentAt: Number.isFinite(raw?.sentAt) && raw.sentAt > 0 ? raw.sentAt : null,
  isOwn: Boolean(raw?.isOwn),
});

export const isIdentified = raw =>
  Boolean(asText(raw?.key) && asText(raw.packageName)) &&
  Number.isFinite(raw.postedAt);

/** Gives every field of an identified event its proper type. */
export const readEvent = raw => {
  const key = asText(raw.key);
  const packageName = asText(raw.packageName);
  return {
    key,
    packageName,
    appLabel: asText(raw.appLabel) || packageName,
    postedAt: raw.postedAt,
    title: asText(raw.title),
    text: asText(raw.text),
    bigText: asText(raw.bigText),
    subText: asText(raw.subText),
    lines: asList(raw.lines).map(asText).filter(Boolean),
    messages: asList(raw.messages)
      .map(readMessage)
      .filter(({sender, text}) => sender || text),
    conversationId: asName(raw.conversationId),
    conversationTitle: asName(raw.conversationTitle),
    channelId: asName(raw.channelId),
    channelName: asName(raw.channelName),
    profile: asName(raw.profile),
    category: asText(raw.category),
    groupKey: asName(raw.groupKey),
    isGroupSummary: Boolean(raw.isGroupSummary && raw.groupKey),
    isOngoing: Boolean(raw.isOngoing),
    hasProgress: Boolean(raw.hasProgress),
    isFullScreen: Boolean(raw.isFullScreen),
    isInsistent: Boolean(raw.isInsistent),
    overridesDnd: Boolean(raw.overridesDnd),
    isRedacted: Boolean(raw.isRedacted),
  };
};

// The rest take an event or a history entry.

/** Every text; null for one that it lacks. */
export const textsOf = item => {
  const {title, text, bigText, subText, conversationTitle} = item;
  const texts = [title, text, bigText, subText, conversationTitle];
  item.lines.forEach(line => texts.push(line));
  item.messages.forEach(message => texts.push(message.sender, message.text));
  return texts;
};

export const hasText = item => textsOf(item).some(isVisible);

/** A player counts, since it drops the ongoing flag when paused. */
export const isPersistent = ({isOngoing, category}) =>
  isOngoing || category === 'transport';

export const isChat = ({messages}) => messages.some(message => !message.isOwn);

/** What tells its chat from the app's others, or null if it belongs to none. */
export const chatIdOf = item =>
  item.conversationId ??
  (isChat(item) ? (item.key ?? item.notificationKey) : null);

/** Its chat, or else all of its app's other notifications in that profile. */
export const threadOf = item =>
  `${item.packageName}\n${item.profile ?? ''}\n${chatIdOf(item) ?? ''}`;

export const groupOf = ({packageName, profile, groupKey}) =>
  `${packageName}\n${profile ?? ''}\n${groupKey}`;

export const isChild = ({groupKey, isGroupSummary}) =>
  groupKey !== null && !isGroupSummary;

export const messageLine = ({sender, text}) =>
  [sender, text].filter(Boolean).join(': ');

export const withoutWords = item => ({
  ...item,
  title: null,
  text: null,
  bigText: null,
  subText: null,
  conversationTitle: null,
  lines: [],
  messages: [],
});
