/** AsyncStorage's two calls, over a plain object. */
export const createKeyValue = (values = {}) => ({
  getMany: keys =>
    Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
  setMany: entries => {
    Object.assign(values, entries);
  },
});
