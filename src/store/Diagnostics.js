import Refusal from '../rules/Refusal';
import {isDeviceFailure} from '../services/Failures';
import {addLogLine} from '../services/Log';
import {writeValues} from '../services/StoredValues';
import {valuesChanged} from './SavedSlice';
import {selectIsReady, selectLog} from './Selectors';

/** Passes on an error that is neither a refusal nor the phone's doing. */
export const reportUnexpected =
  error =>
  (dispatch, getState, {errors}) => {
    if (!(error instanceof Refusal) && !isDeviceFailure(error)) {
      errors.report(error);
    }
  };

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
        await writeValues(keyValue, {log}).catch(error =>
          dispatch(reportUnexpected(error)),
        );
      }
    });

/** Runs a thunk that must not stop its caller. A failure is logged as `type`. */
export const attempt = (type, thunk) => async dispatch => {
  try {
    return await dispatch(thunk);
  } catch (error) {
    dispatch(reportUnexpected(error));
    await dispatch(logEvent(type));
    return undefined;
  }
};
