import {groupBy} from '../rules/Lists';
import {joinNotes, listLabels} from './Counts';
import {PART_MODES} from './Parts';
import {ACTIONS, nameApps} from './Rules';

/** Where a keyword has no effect, from each such app's `{label, mode}`; null if nowhere. */
export const describeIdle = apps =>
  Array.from(
    groupBy(apps, app => app.mode),
    ([mode, list]) =>
      `No effect in ${listLabels(list)}: ${PART_MODES[mode].label} comes first.`,
  ).join(' ') || null;

export const describeKeyword = ({action, packages, wholeWord}, apps) =>
  joinNotes(
    ACTIONS[action].label,
    packages ? `Only in ${nameApps(packages, apps)}` : 'All apps',
    wholeWord && 'Whole word',
  );
