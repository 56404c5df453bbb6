import {LOG} from '../../Constants';
import {FOCUS_LENGTH} from '../../rules/Schemas';
import {
  hasExpired,
  isRunning,
  newSession,
  NO_SESSION,
} from '../../rules/Sessions';
import {validate} from '../../rules/Validation';
import {attempt} from '../Diagnostics';
import {keepConnected} from '../phone/Connection';
import {askToRemind, cancelReminder, remindIfMissed} from '../phone/Reminders';
import {editRules} from '../saved/Editing';
import {resetUnreadable} from '../saved/Loading';
import {noteValues, storeNotes} from '../saved/Writing';
import {selectFocus, selectIsReady} from '../Selectors';

// A session starts and stops at once, even if the disk is too full to say so.
const AT_ONCE = {atOnce: true};

const isFocusOn = (state, now) =>
  selectIsReady(state) && isRunning(selectFocus(state), now);

/** Brings the mute, the tile and the alarm into line with the stored Focus. */
export const syncFocus =
  () =>
  (dispatch, getState, {clock, listener, reminder, system}) => {
    const {focus, pause, settings} = getState().saved;
    const now = clock.now();
    const isOn = isFocusOn(getState(), now);
    const endsAt = isOn ? focus.endsAt : null;
    const from = isRunning(pause, now) ? (pause.endsAt ?? Infinity) : 0;
    const isMuted =
      isOn && settings.muteDuringFocus && from < (endsAt ?? Infinity);
    return Promise.all(
      [
        () =>
          isMuted ? listener.muteSounds(from, endsAt) : listener.unmuteSounds(),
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

const setFocus = toValues => async dispatch => {
  await dispatch(
    editRules((saved, now) => {
      const values = toValues(now);
      const marks = {...saved.marks, reminderDueAt: values.focus.endsAt};
      return {...values, marks};
    }, AT_ONCE),
  );
  await dispatch(thenSyncFocus(cancelReminder()));
};

/** Starts Focus for this many minutes or, for null, until it is stopped. It ends a pause. */
export const startFocus = minutes => async dispatch => {
  validate(FOCUS_LENGTH, {minutes});
  await dispatch(
    setFocus(now => ({focus: newSession(minutes, now), pause: NO_SESSION})),
  );
  await dispatch(keepConnected());
  if (minutes !== null) {
    await dispatch(askToRemind());
  }
};

export const stopFocus = () => setFocus(() => ({focus: NO_SESSION}));

export const toggleFocus =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(
      isFocusOn(getState(), clock.now()) ? stopFocus() : startFocus(null),
    );

/** After a restart or an update, which clear the alarm. */
export const resumeFocus = () => thenSyncFocus(remindIfMissed());

/** Starts over on what cannot be read, which may have been a running Focus. */
export const startOver =
  () =>
  async (dispatch, getState, {clock}) => {
    await dispatch(resetUnreadable());
    if (!isFocusOn(getState(), clock.now())) {
      await dispatch(stopFocus());
    }
    await dispatch(syncFocus());
  };

const setPause = toSession =>
  thenSyncFocus(editRules((saved, now) => ({pause: toSession(now)}), AT_ONCE));

export const pauseFiltering = minutes =>
  setPause(now => newSession(minutes, now));

export const resumeFiltering = () => setPause(() => NO_SESSION);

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
    dispatch(thenSyncFocus(noteValues(endExpired))).then(() =>
      dispatch(storeNotes()),
    );
