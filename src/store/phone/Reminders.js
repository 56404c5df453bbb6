import {LOG} from '../../Constants';
import {attempt} from '../Diagnostics';
import {noteMarks, storeNotes} from '../saved/Writing';
import {selectMarks} from '../Selectors';
import {reminderChecked} from '../StatusSlice';

const withReminder = call =>
  attempt(LOG.DEVICE_FAILED, (dispatch, getState, {reminder}) =>
    call(reminder),
  );

export const cancelReminder = () => withReminder(reminder => reminder.cancel());

export const checkReminder = () => async dispatch => {
  const isAllowed = await dispatch(
    withReminder(reminder => reminder.isAllowed()),
  );
  dispatch(reminderChecked(isAllowed ?? true));
};

/** Asks for the permission to post, the first time only. */
export const askToRemind = () => async (dispatch, getState) => {
  if (!selectMarks(getState()).hasAskedToRemind) {
    await dispatch(noteMarks({hasAskedToRemind: true}));
    await dispatch(storeNotes());
    await dispatch(withReminder(reminder => reminder.askPermission()));
  }
  await dispatch(checkReminder());
};

const ifDue =
  toThunk =>
  () =>
  (dispatch, getState, {clock}) => {
    const dueAt = selectMarks(getState()).reminderDueAt;
    return dueAt !== null && dueAt <= clock.now() && dispatch(toThunk(dueAt));
  };

/** An alarm in the past rings at once. */
export const remindIfMissed = ifDue(dueAt =>
  withReminder(reminder => reminder.schedule(dueAt)),
);

export const noteReminded = ifDue(() => noteMarks({reminderDueAt: null}));
