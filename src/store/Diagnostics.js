import {addLogLine} from '../services/Log';
import {reportUnexpected} from './Reporting';
import {showThenStore, storeNotes} from './saved/Writing';
import {selectLog} from './Selectors';

/** Logs one of LOG. A line that cannot be stored goes in with a later write. */
export const logEvent =
  (type, count = 1, at) =>
  async (dispatch, getState, {clock, queues}) => {
    await queues.values(() => {
      const line = {type, count, at: at ?? clock.now()};
      dispatch(showThenStore({log: addLogLine(selectLog(getState()), line)}));
    });
    await dispatch(storeNotes());
  };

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
