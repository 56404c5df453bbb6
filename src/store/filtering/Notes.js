import {LOG, OWN_PACKAGE} from '../../Constants';
import {byPackage} from '../../rules/AppRules';
import {markReturned} from '../../services/history/Saving';
import {attempt} from '../Diagnostics';
import {editQuietly, setMarks} from '../saved/Editing';
import {selectMarks, selectSchedules, selectSeenApps} from '../Selectors';
import {historyGrew} from '../StatusSlice';

// What filtering remembers besides history. None of it is content, and nothing
// is written unless something is new.

export const noteApps = events => (dispatch, getState) => {
  const seen = selectSeenApps(getState());
  const strangers = events
    .filter(({packageName, appLabel}) => {
      const label = seen.get(packageName)?.label;
      const gainsLabel = label === packageName && appLabel !== packageName;
      return packageName !== OWN_PACKAGE && (label === undefined || gainsLabel);
    })
    .map(({packageName, appLabel}) => ({packageName, label: appLabel}));
  return (
    strangers.length > 0 &&
    dispatch(
      editQuietly(({seenApps}) => ({
        seenApps: [...byPackage([...seenApps, ...strangers]).values()],
      })),
    )
  );
};

/** Notes up to when Quiet Hours may have been judged in another time zone. */
export const noteZone =
  () =>
  (dispatch, getState, {clock, letThrough}) =>
    selectSchedules(getState()).length > 0 &&
    selectMarks(getState()).zone !== clock.zone() &&
    dispatch(
      setMarks({
        zone: clock.zone(),
        zoneChangedAt: letThrough.isComplete()
          ? letThrough.latest()
          : clock.now(),
      }),
    );

export const noteLetThrough =
  events =>
  async (dispatch, getState, {history, letThrough}) => {
    events.forEach(letThrough.add);
    const keys = events.map(event => event.key);
    if (
      keys.length > 0 &&
      (await dispatch(
        attempt(LOG.SAVE_FAILED, () => markReturned(history, keys)),
      ))
    ) {
      dispatch(historyGrew());
    }
  };

export const forgetApp = packageName =>
  editQuietly(({seenApps}) => ({
    seenApps: seenApps.filter(app => app.packageName !== packageName),
  }));
