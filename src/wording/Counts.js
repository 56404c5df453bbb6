export const formatNumber = new Intl.NumberFormat('en').format;

export const plural = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const countOfEntries = count => plural(count, 'entry', 'entries');

/** "Chat, Mail and Shop", or "Chat, Mail, Shop and 4 more". */
export const listNames = (names, most = 3) => {
  const shown =
    names.length > most + 1
      ? [...names.slice(0, most), `${names.length - most} more`]
      : names;
  return shown.length > 1
    ? `${shown.slice(0, -1).join(', ')} and ${shown[shown.length - 1]}`
    : shown.join('');
};

export const listLabels = (items, most) =>
  listNames(
    items.map(item => item.label),
    most,
  );

export const formatCount = (count, hasMore) =>
  `${formatNumber(count)}${hasMore ? '+' : ''}`;

export const joinNotes = (...notes) => notes.filter(Boolean).join(' · ');
