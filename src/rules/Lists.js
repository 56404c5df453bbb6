/** A Map from each key to the items that have it, in order. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  items.forEach(item => {
    const key = keyOf(item);
    if (groups.has(key)) {
      groups.get(key).push(item);
    } else {
      groups.set(key, [item]);
    }
  });
  return groups;
};

/** One item for each key: the last, in the place of the first. */
export const uniqueBy = (items, keyOf) =>
  Array.from(new Map(items.map(item => [keyOf(item), item])).values());

export const unique = items => Array.from(new Set(items));

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);
