import {expireSessions, thenSyncFocus} from '../edits/Sessions';
import {checkSaving, tidyHistory} from '../history/Tidying';
import {awaitValues} from '../saved/Loading';
import {followClock} from '../saved/Time';
import {storeNotes} from '../saved/Writing';
import {appEntered, appLeft, clockChanged} from '../StatusSlice';
import {loadApps} from './Apps';
import {keepConnected} from './Connection';
import {checkScreenLock} from './Lock';
import {checkReminder} from './Reminders';

/** Brings everything up to date as the app comes to the front. */
export const openApp =
  () =>
  async (dispatch, getState, {clock}) => {
    dispatch(appEntered(clock.now()));
    dispatch(clockChanged());
    await dispatch(awaitValues());
    await dispatch(followClock());
    await dispatch(checkScreenLock());
    await dispatch(keepConnected());
    await Promise.all(
      [
        loadApps(),
        thenSyncFocus(expireSessions()),
        checkReminder(),
        checkSaving(),
        tidyHistory(),
      ].map(dispatch),
    );
    await dispatch(storeNotes());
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
      () => dispatch(appLeft()),
    ];
    dispatch(openApp());
    return () => stops.forEach(stop => stop());
  };
