import {createContext, useCallback, useContext} from 'react';
import {useDispatch} from 'react-redux';
import Refusal from '../rules/Refusal';
import {reportUnexpected} from '../store/Diagnostics';

/** Holds the function that shows `{text, undo}` in the snackbar. */
export const NoticeContext = createContext(null);

export const describeError = error =>
  error instanceof Refusal
    ? error.message
    : 'That did not work. Please try again.';

/**
 * Returns a function that dispatches a thunk for the user and resolves to
 * whether it worked. A failure is always shown. `toNotice(result)` can announce
 * a success, and `onInvalid(fields)` can take a form's errors.
 */
const useAction = () => {
  const dispatch = useDispatch();
  const show = useContext(NoticeContext);
  return useCallback(
    async (thunk, {toNotice, onInvalid} = {}) => {
      try {
        const result = await dispatch(thunk);
        const notice = toNotice?.(result);
        if (notice) {
          show(notice);
        }
        return true;
      } catch (error) {
        dispatch(reportUnexpected(error));
        if (onInvalid && error.fields) {
          onInvalid(error.fields);
        } else {
          show({text: describeError(error)});
        }
        return false;
      }
    },
    [dispatch, show],
  );
};

export default useAction;
