import {useCallback} from 'react';
import {deleteEntry} from '../store/history/Erasing';
import useAction from './useAction';

/** Deletes a history entry at once; only the snackbar's Undo still holds it. */
const useDeleteEntry = () => {
  const act = useAction();
  return useCallback(
    entry =>
      act(deleteEntry(entry), {
        toNotice: undo => ({text: 'Entry deleted', undo}),
      }),
    [act],
  );
};

export default useDeleteEntry;
