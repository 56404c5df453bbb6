import {listNames} from './Counts';
import {describeSetting, nameSchedule} from './Rules';

const LISTS = {
  appRules: {
    title: 'App rules',
    nameOf: rule => rule.label || rule.packageName,
  },
  parts: {
    title: 'Chats, categories and work copies',
    nameOf: part => part.label,
  },
  schedules: {title: 'Schedules', nameOf: nameSchedule},
  keywords: {title: 'Keywords', nameOf: keyword => keyword.text},
};

/** An import's changes as `{title, lines}`, leaving out what stays the same. */
export const describeChanges = (changes, formats) =>
  [
    ...Object.entries(LISTS).map(([list, {title, nameOf}]) => ({
      title,
      lines: Object.entries(changes[list])
        .filter(([, items]) => items.length > 0)
        .map(
          ([verb, items]) =>
            `${items.length} ${verb}: ${listNames(items.map(nameOf))}`,
        ),
    })),
    {
      title: 'Settings',
      lines: changes.settings.map(each => describeSetting(each, formats)),
    },
  ].filter(({lines}) => lines.length > 0);
