const asText = value =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : null;
const asList = value => (Array.isArray(value) ? value : []);

/** Gives every field its proper type. Null if the event cannot be identified. */
export const readEvent = raw => {
  const key = asText(raw?.key);
  const packageName = asText(raw?.packageName);
  if (!key || !packageName || !Number.isFinite(raw.postedAt)) {
    return null;
  }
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
      .map(item => ({sender: asText(item?.sender), text: asText(item?.text)}))
      .filter(({sender, text}) => sender || text),
    category: asText(raw.category),
    groupKey: asText(raw.groupKey) || null,
    isGroupSummary: Boolean(raw.isGroupSummary && raw.groupKey),
    isOngoing: Boolean(raw.isOngoing),
    hasProgress: Boolean(raw.hasProgress),
    isFullScreen: Boolean(raw.isFullScreen),
    isRedacted: Boolean(raw.isRedacted),
  };
};

/** Every text of an event or a history entry; null for one it lacks. */
export const textsOf = ({title, text, bigText, subText, lines, messages}) => {
  const texts = [title, text, bigText, subText];
  if (lines.length > 0 || messages.length > 0) {
    lines.forEach(line => texts.push(line));
    messages.forEach(message => texts.push(message.sender, message.text));
  }
  return texts;
};

export const messageLine = ({sender, text}) =>
  [sender, text].filter(Boolean).join(': ');

export const groupOf = ({packageName, groupKey}) =>
  `${packageName} ${groupKey}`;
