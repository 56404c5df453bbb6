import {PART} from '../../Constants';
import {threadOf} from '../../rules/Events';
import {groupBy, sumOf} from '../../rules/Lists';
import {partsOf} from '../../rules/Parts';
import {planTasks, runAllTasks} from '../filtering/Filtering';
import {foundTask} from '../filtering/Posts';
import {listFilterable, listShowing} from './Shade';

const toRow = events => {
  const [latest] = events;
  const {packageName, appLabel, profile} = latest;
  const part = partsOf(latest).find(({kind}) => kind !== PART.CHANNEL);
  return {
    id: threadOf(latest),
    packageName,
    appLabel,
    profile,
    part,
    label: part?.kind === PART.CHAT ? part.label : appLabel,
    count: sumOf(
      events,
      ({messages}) => messages.filter(message => !message.isOwn).length || 1,
    ),
  };
};

/**
 * A row for each chat in the shade and for each app's other notifications, the
 * noisiest first. Its `part` is what a rule for it would name, if not the app.
 */
export const loadShowing = () => async dispatch => {
  const events = await dispatch(listFilterable());
  return Array.from(groupBy(events, threadOf).values(), toRow).sort(
    (a, b) => b.count - a.count,
  );
};

const movingTasks = packageName => async dispatch =>
  (await dispatch(listShowing()))
    .filter(event => !packageName || event.packageName === packageName)
    .reverse()
    .map(event => foundTask(event, () => true));

/** How many of those showing, of one app or of all, the rules would hide now. */
export const countMovable = packageName => async dispatch =>
  dispatch(planTasks(await dispatch(movingTasks(packageName)), true)).removals
    .size;

/** Hides those, and resolves to how many went. */
export const moveToHistory =
  packageName =>
  (dispatch, getState, {queues}) =>
    queues.signals(async () =>
      dispatch(runAllTasks(await dispatch(movingTasks(packageName)))),
    );
