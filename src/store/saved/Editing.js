import {LOG, STORAGE} from '../../Constants';
import Refusal from '../../rules/Refusal';
import {isDeviceFailure} from '../../services/Failures';
import {writeValues} from '../../services/StoredValues';
import {logEvent, reportUnexpected} from '../Diagnostics';
import {valuesChanged} from '../SavedSlice';
import {selectStorage} from '../Selectors';
import {awaitValues} from './Loading';

const LOCKED = {
  [STORAGE.UNREADABLE]:
    'Nothing can be changed while your rules cannot be read. See Home.',
  [STORAGE.NEWER]:
    'Your data is from a newer Feltbell. Update the app to change it.',
};

/**
 * Stores the values that `change(saved, now)` returns, if any, and only then
 * shows them. Edits take turns, so each starts from the result of the last.
 */
export const editValues =
  change =>
  async (dispatch, getState, {clock, keyValue, queues}) => {
    dispatch(awaitValues());
    try {
      await queues.values(async () => {
        const storage = selectStorage(getState());
        if (storage !== STORAGE.READY) {
          throw new Refusal(LOCKED[storage]);
        }
        const values = change(getState().saved, clock.now());
        if (values) {
          await writeValues(keyValue, values);
          dispatch(valuesChanged(values));
        }
      });
    } catch (error) {
      if (!isDeviceFailure(error)) {
        throw error;
      }
      await dispatch(logEvent(LOG.WRITE_FAILED));
      throw new Refusal(
        'Could not save, so nothing was changed. Check that the phone has free space.',
      );
    }
  };

/** An edit that nobody asked for, so nobody is told if it is turned down. */
export const editQuietly = change => dispatch =>
  dispatch(editValues(change)).catch(error =>
    dispatch(reportUnexpected(error)),
  );

export const setMarks = fields =>
  editQuietly(({marks}) => ({marks: {...marks, ...fields}}));

/**
 * An edit that can change a verdict. It marks the moment, so that catching up
 * spares what was let through before, even if the clock has been set back.
 */
export const editRules =
  change =>
  (dispatch, getState, {clock, letThrough}) =>
    dispatch(
      editValues((saved, now) => ({
        ...change(saved, now),
        marks: {
          ...saved.marks,
          rulesChangedAt: Math.max(now, letThrough.latest()),
          zone: clock.zone(),
        },
      })),
    );
