import {LOG} from '../../Constants';
import {
  hasExpired,
  isRunning,
  newSession,
  NO_SESSION,
} from '../../rules/Sessions';
import {attempt} from '../Diagnostics';
import {editQuietly, editRules, setMarks} from '../saved/Editing';
import {selectFocus, selectIsReady, selectMarks} from '../Selectors';

const isFocusOn = (state, now) =>
  selectIsReady(state) && isRunning(selectFocus(state), now);

/** Brings the mute, the tile and the alarm into line with the stored Focus. */
export const syncFocus =
  () =>
  (dispatch, getState, {clock, listener, reminder, system}) => {
    const {focus, pause, settings} = getState().saved;
    const isOn = isFocusOn(getState(), clock.now());
    const endsAt = isOn ? focus.endsAt : null;
    const isMuted =
      isOn && settings.muteDuringFocus && !isRunning(pause, clock.now());
    return Promise.all(
      [
        () => (isMuted ? listener.muteSounds(endsAt) : listener.unmuteSounds()),
        () => system.setFocusTile(isOn, endsAt),
        () => endsAt !== null && reminder.schedule(endsAt),
      ].map(call => dispatch(attempt(LOG.DEVICE_FAILED, call))),
    );
  };

/** For edits that bear on Focus or the mute. */
export const thenSyncFocus = edit => async dispatch => {
  await dispatch(edit);
  await dispatch(syncFocus());
};

const setFocus =
  toSession =>
  async (dispatch, getState, {reminder}) => {
    await dispatch(editRules((saved, now) => ({focus: toSession(now)})));
    await dispatch(attempt(LOG.DEVICE_FAILED, () => reminder.cancel()));
    await dispatch(syncFocus());
  };

/** Starts Focus for this many minutes or, for null, until it is stopped. */
export const startFocus =
  minutes =>
  async (dispatch, getState, {reminder}) => {
    await dispatch(setFocus(now => newSession(minutes, now)));
    if (minutes !== null && !selectMarks(getState()).hasAskedToRemind) {
      await dispatch(setMarks({hasAskedToRemind: true}));
      await dispatch(
        attempt(LOG.DEVICE_FAILED, () => reminder.askPermission()),
      );
    }
  };

export const stopFocus = () => setFocus(() => NO_SESSION);

export const toggleFocus =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(
      isFocusOn(getState(), clock.now()) ? stopFocus() : startFocus(null),
    );

export const pauseFiltering = minutes =>
  thenSyncFocus(editRules((saved, now) => ({pause: newSession(minutes, now)})));

export const resumeFiltering = () =>
  thenSyncFocus(editRules(() => ({pause: NO_SESSION})));

// The sessions that have run out, marked as over; null if none has.
const endExpired = ({focus, pause}, now) => {
  const ended = Object.entries({focus, pause})
    .filter(([, session]) => hasExpired(session, now))
    .map(([name, session]) => [name, {...session, active: false}]);
  return ended.length > 0 ? Object.fromEntries(ended) : null;
};

/** Marks a Focus or pause that has run out as over. No timer does this. */
export const expireSessions =
  () =>
  (dispatch, getState, {clock}) =>
    endExpired(getState().saved, clock.now()) &&
    dispatch(thenSyncFocus(editQuietly(endExpired)));
