import {writeValues} from '../../services/values/StoredValues';
import {reportUnexpected} from '../Reporting';
import {valuesChanged} from '../SavedSlice';
import {selectIsReady} from '../Selectors';
import {valuesWriteFailed, valuesWritten} from '../StatusSlice';

const write =
  values =>
  async (dispatch, getState, {keyValue, unstored}) => {
    const {saved} = getState();
    const waiting = Array.from(unstored, name => [name, saved[name]]);
    try {
      await writeValues(keyValue, {...Object.fromEntries(waiting), ...values});
    } catch (error) {
      dispatch(valuesWriteFailed());
      throw error;
    }
    unstored.clear();
    dispatch(valuesWritten());
  };

/** Stores these values, with any that are waiting, and only then shows them. */
export const storeThenShow = values => async dispatch => {
  await dispatch(write(values));
  dispatch(valuesChanged(values));
};

/** Shows these values at once. They wait for `storeNotes`, or the next edit. */
export const showThenStore =
  values =>
  (dispatch, getState, {unstored}) => {
    Object.keys(values).forEach(name => unstored.add(name));
    dispatch(valuesChanged(values));
  };

/** Stores the values that are waiting. If that fails, they wait for the next try. */
export const storeNotes =
  () =>
  (dispatch, getState, {queues, unstored}) =>
    unstored.size > 0 &&
    selectIsReady(getState()) &&
    queues
      .values(() => unstored.size > 0 && dispatch(write({})))
      .catch(error => dispatch(reportUnexpected(error)));

/** The app's own note of the values that `change(saved, now)` returns, if any. */
export const noteValues =
  change =>
  (dispatch, getState, {clock, queues}) =>
    queues.values(() => {
      const values =
        selectIsReady(getState()) && change(getState().saved, clock.now());
      if (values) {
        dispatch(showThenStore(values));
      }
    });

export const noteMarks = fields =>
  noteValues(({marks}) => ({marks: {...marks, ...fields}}));
