import {LOG} from '../../Constants';
import Refusal from '../../rules/Refusal';
import {attempt} from '../Diagnostics';
import {selectIsReady, selectSettings} from '../Selectors';
import {historyUnlocked, screenLockChecked} from '../StatusSlice';

// Settings that cannot be read may ask for the lock.
const selectWantsLock = state =>
  selectSettings(state).lockHistory || !selectIsReady(state);

/** Whether saved text must stay out of sight. With no screen lock, it never must. */
export const selectIsLocked = state =>
  selectWantsLock(state) &&
  state.status.hasScreenLock &&
  state.status.unlockedAt === null;

/** Asks whether the phone has a screen lock, and blanks Recents if History is guarded. */
export const checkScreenLock = () =>
  attempt(LOG.DEVICE_FAILED, async (dispatch, getState, {lock}) => {
    dispatch(screenLockChecked(await lock.hasScreenLock()));
    await lock.blankRecents(selectWantsLock(getState()));
  });

/** Has the owner unlock History, until the app is left. Resolves to whether it is open. */
export const unlockHistory =
  () =>
  async (dispatch, getState, {clock, lock}) => {
    if (selectIsLocked(getState()) && (await lock.unlock())) {
      dispatch(historyUnlocked(clock.now()));
    }
    return !selectIsLocked(getState());
  };

export const requireUnlock = () => async dispatch => {
  if (!(await dispatch(unlockHistory()))) {
    throw new Refusal('History is locked, so nothing was changed.');
  }
};
