import {LOG, STORAGE} from '../../Constants';
import Refusal from '../../rules/Refusal';
import {isDeviceFailure} from '../../services/Failures';
import {logEvent} from '../Diagnostics';
import {selectStorage} from '../Selectors';
import {awaitValues} from './Loading';
import {showThenStore, storeNotes, storeThenShow} from './Writing';

const LOCKED = {
  [STORAGE.UNREADABLE]:
    'Nothing can be changed while your rules cannot be read. See Home.',
  [STORAGE.NEWER]:
    'Your data is from a newer Feltbell. Update the app to change it.',
};

/** Runs a thunk that writes for the user, and says so if the phone would not. */
export const refusingFailure = (thunk, outcome) => async dispatch => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    if (!isDeviceFailure(error)) {
      throw error;
    }
    await dispatch(logEvent(LOG.WRITE_FAILED));
    throw new Refusal(`${outcome()} Check that the phone has free space.`, {
      cause: error,
    });
  }
};

/**
 * Applies the values that `change(saved, now)` returns. Edits take turns, so
 * each starts from the result of the last. One is refused if it cannot be stored,
 * unless it must work `atOnce`.
 */
export const editValues = (change, {atOnce} = {}) =>
  refusingFailure(
    async (dispatch, getState, {clock, queues}) => {
      dispatch(awaitValues());
      await queues.values(() => {
        const storage = selectStorage(getState());
        if (storage !== STORAGE.READY) {
          throw new Refusal(LOCKED[storage]);
        }
        const values = change(getState().saved, clock.now());
        return dispatch((atOnce ? showThenStore : storeThenShow)(values));
      });
      await dispatch(storeNotes());
    },
    () => 'Could not save, so nothing was changed.',
  );

/**
 * An edit that can change a verdict. It marks the moment, so that catching up
 * spares what was let through before.
 */
export const editRules =
  (change, options) =>
  (dispatch, getState, {clock}) =>
    dispatch(
      editValues((saved, now) => {
        const {marks = saved.marks, ...values} = change(saved, now);
        return {
          ...values,
          marks: {...marks, rulesChangedAt: now, zone: clock.zone()},
        };
      }, options),
    );
