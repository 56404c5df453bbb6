import {ID_FIELDS} from './Schemas';

const substanceOf = item =>
  JSON.stringify({...item, label: null, createdAt: null, updatedAt: null});

const compareLists = (current, incoming, field) => {
  const before = new Map(current.map(item => [item[field], substanceOf(item)]));
  const kept = new Set(incoming.map(item => item[field]));
  return {
    added: incoming.filter(item => !before.has(item[field])),
    changed: incoming.filter(
      item =>
        before.has(item[field]) &&
        before.get(item[field]) !== substanceOf(item),
    ),
    removed: current.filter(item => !kept.has(item[field])),
  };
};

/** What an import would do to each list, and the settings it would change. */
export const compareRules = (current, incoming) => ({
  ...Object.fromEntries(
    Object.entries(ID_FIELDS).map(([list, field]) => [
      list,
      compareLists(current[list], incoming[list], field),
    ]),
  ),
  settings: Object.entries(incoming.settings).filter(
    ([name, value]) => current.settings[name] !== value,
  ),
});
