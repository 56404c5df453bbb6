import {isCustom} from './AppRules';
import {RULE_LISTS} from './Schemas';

const substanceOf = item =>
  JSON.stringify({...item, label: null, createdAt: null, updatedAt: null});

const compareLists = (current, incoming, keyOf) => {
  const before = new Map(current.map(item => [keyOf(item), substanceOf(item)]));
  const kept = new Set(incoming.map(keyOf));
  return {
    added: incoming.filter(item => !before.has(keyOf(item))),
    changed: incoming.filter(
      item =>
        before.has(keyOf(item)) &&
        before.get(keyOf(item)) !== substanceOf(item),
    ),
    removed: current.filter(item => !kept.has(keyOf(item))),
  };
};

const itemsOf = (rules, list) =>
  list === 'appRules' ? rules.appRules.filter(isCustom) : rules[list];

/** What an import would do to each list, and the settings it would change. */
export const compareRules = (current, incoming) => ({
  ...Object.fromEntries(
    Object.entries(RULE_LISTS).map(([list, {keyOf}]) => [
      list,
      compareLists(itemsOf(current, list), itemsOf(incoming, list), keyOf),
    ]),
  ),
  settings: Object.entries(incoming.settings).filter(
    ([name, value]) => String(current.settings[name]) !== String(value),
  ),
});
