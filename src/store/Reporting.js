import Refusal from '../rules/Refusal';
import {isDeviceFailure} from '../services/Failures';

/** Passes on an error that is neither a refusal nor the phone's doing. */
export const reportUnexpected =
  error =>
  (dispatch, getState, {errors}) => {
    if (!(error instanceof Refusal) && !isDeviceFailure(error)) {
      errors.report(error);
    }
  };
