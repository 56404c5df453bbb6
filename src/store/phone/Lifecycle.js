import {expireSessions, thenSyncFocus} from '../edits/Sessions';
import {saveBacklog} from '../filtering/Hiding';
import {purgeExpired} from '../history/Erasing';
import {awaitValues} from '../saved/Loading';
import {appEntered, appLeft, clockChanged} from '../StatusSlice';
import {loadApps} from './Apps';
import {checkListener} from './Connection';

/** Brings everything up to date as the app comes to the front. */
export const openApp = () => async dispatch => {
  dispatch(appEntered());
  dispatch(clockChanged());
  await dispatch(awaitValues());
  await dispatch(checkListener());
  await Promise.all(
    [
      loadApps(),
      thenSyncFocus(expireSessions()),
      saveBacklog(),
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
        dispatch(isInFront ? openApp() : appLeft()),
      ),
      system.onClockChange(() => dispatch(clockChanged())),
    ];
    dispatch(openApp());
    return () => stops.forEach(stop => stop());
  };
