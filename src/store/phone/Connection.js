import {LISTENER, LOG} from '../../Constants';
import {attempt} from '../Diagnostics';
import {editQuietly} from '../saved/Editing';
import {selectSettings} from '../Selectors';
import {listenerChecked} from '../StatusSlice';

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
  const listener = answer ?? LISTENER.DISCONNECTED;
  const hasAccess = listener !== LISTENER.NO_ACCESS;
  dispatch(listenerChecked(listener));
  if (hasAccess && !selectSettings(getState()).onboardingDone) {
    await dispatch(
      editQuietly(({settings}) => ({
        settings: {...settings, onboardingDone: true},
      })),
    );
  }
};
