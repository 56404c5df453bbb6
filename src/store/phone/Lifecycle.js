import {expireSessions, thenSyncFocus} from '../edits/Sessions';
import {keepEntries} from '../filtering/Hiding';
import {purgeExpired} from '../history/Erasing';
import {loadRules} from '../saved/Loading';
import {clockChanged, statusChanged} from '../StatusSlice';
import {loadApps} from './Apps';
import {checkListener} from './Connection';

/** Brings everything up to date as the app comes to the front. */
export const openApp = () => async dispatch => {
  dispatch(statusChanged({isInFront: true}));
  dispatch(clockChanged());
  await dispatch(loadRules());
  await dispatch(checkListener());
  await Promise.all(
    [
      loadApps(),
      thenSyncFocus(expireSessions()),
      keepEntries([]),
      purgeExpired(),
    ].map(dispatch),
  );
};

/** Follows the phone while there are screens. Returns the function that stops. */
export const watchPhone =
  () =>
  (dispatch, getState, {system}) => {
    const stops = [
      system.onForegroundChange(isInFront =>
        dispatch(isInFront ? openApp() : statusChanged({isInFront})),
      ),
      system.onClockChange(() => dispatch(clockChanged())),
    ];
    dispatch(openApp());
    return () => stops.forEach(stop => stop());
  };
