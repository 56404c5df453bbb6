import {LISTENER, LOG, OWN_PACKAGE} from '../../Constants';
import {isIdentified, isPersistent, readEvent} from '../../rules/Events';
import {attempt} from '../Diagnostics';
import {selectListener, selectSettings} from '../Selectors';

/** What is showing, in these groups or in all. Undefined if Android won't say. */
export const readShade = (groupKeys = null) =>
  attempt(LOG.DEVICE_FAILED, async (dispatch, getState, {listener}) =>
    (await listener.getActiveNotifications(groupKeys))
      .filter(isIdentified)
      .map(readEvent),
  );

/** What other apps are showing, newest first and without summaries, for a screen. */
export const listShowing = () => async (dispatch, getState) => {
  const isWorking = selectListener(getState()) === LISTENER.WORKING;
  return ((isWorking && (await dispatch(readShade()))) || [])
    .filter(each => each.packageName !== OWN_PACKAGE && !each.isGroupSummary)
    .sort((a, b) => b.postedAt - a.postedAt);
};

/** The same, without persistent notifications unless those are filtered. */
export const listFilterable = () => async (dispatch, getState) => {
  const {filterOngoing} = selectSettings(getState());
  return (await dispatch(listShowing())).filter(
    event => filterOngoing || !isPersistent(event),
  );
};
