import {createContext, useCallback, useContext} from 'react';
import {useDispatch} from 'react-redux';
import Refusal from '../rules/Refusal';
import {reportUnexpected} from '../store/Reporting';

/** Holds the function that shows `{text, undo, offer}` in a snackbar. */
export const NoticeContext = createContext(null);

const describeError = error =>
  error instanceof Refusal
    ? error.message
    : 'That did not work. Please try again.';

/**
 * Returns a function that dispatches a thunk for the user and resolves to
 * whether it worked. A failure is shown, or given to `onFailure`.
 * `toNotice(result)` can announce a success, and `onInvalid(fields)` can take a
 * form's errors.
 */
const useAction = () => {
  const dispatch = useDispatch();
  const show = useContext(NoticeContext);
  return useCallback(
    async (
      thunk,
      {toNotice, onInvalid, onFailure = text => show({text})} = {},
    ) => {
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
          onFailure(describeError(error), error);
        }
        return false;
      }
    },
    [dispatch, show],
  );
};

export default useAction;
