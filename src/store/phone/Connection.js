import {LISTENER, LOG, MINUTE} from '../../Constants';
import {attempt} from '../Diagnostics';
import {noteValues} from '../saved/Writing';
import {selectListener, selectSettings} from '../Selectors';
import {listenerChecked} from '../StatusSlice';
import {reconnect} from './Phone';

const askAndroid = async (dispatch, getState, {listener}) => {
  if (!(await listener.isAccessGranted())) {
    return LISTENER.NO_ACCESS;
  }
  return (await listener.isConnected())
    ? LISTENER.WORKING
    : LISTENER.DISCONNECTED;
};

/** Asks Android about access and the connection. Access ends onboarding. */
export const checkListener = () => async (dispatch, getState) => {
  const answer = await dispatch(attempt(LOG.DEVICE_FAILED, askAndroid));
  dispatch(listenerChecked(answer ?? LISTENER.DISCONNECTED));
  if (
    answer !== LISTENER.NO_ACCESS &&
    !selectSettings(getState()).onboardingDone
  ) {
    await dispatch(
      noteValues(({settings}) => ({
        settings: {...settings, onboardingDone: true},
      })),
    );
  }
};

/** Asks for a rebind if access is granted but the listener is not bound. */
export const keepConnected = () => async (dispatch, getState) => {
  await dispatch(checkListener());
  if (selectListener(getState()) === LISTENER.DISCONNECTED) {
    await dispatch(attempt(LOG.DEVICE_FAILED, reconnect()));
  }
};

/** A rebind can itself end in a disconnect, so one a minute is answered. */
export const answerDisconnect =
  () =>
  (dispatch, getState, {clock, memory}) => {
    if (Math.abs(clock.now() - memory.rebindAt) < MINUTE) {
      return dispatch(checkListener());
    }
    memory.rebindAt = clock.now();
    return dispatch(keepConnected());
  };
