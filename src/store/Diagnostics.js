import {addLogLine} from '../services/Log';
import {writeValues} from '../services/StoredValues';
import {valuesChanged} from './SavedSlice';
import {selectIsReady, selectLog} from './Selectors';

/** Logs one of LOG. A line that cannot be stored goes in with the next one. */
export const logEvent =
  (type, count = 1, at) =>
  (dispatch, getState, {clock, keyValue, queues}) =>
    queues.values(async () => {
      const log = addLogLine(selectLog(getState()), {
        type,
        count,
        at: at ?? clock.now(),
      });
      dispatch(valuesChanged({log}));
      if (selectIsReady(getState())) {
        await writeValues(keyValue, {log}).catch(() => {});
      }
    });

/** Runs a thunk that must not stop its caller. A failure is logged as `type`. */
export const attempt = (type, thunk) => async dispatch => {
  try {
    return await dispatch(thunk);
  } catch {
    await dispatch(logEvent(type));
    return undefined;
  }
};
