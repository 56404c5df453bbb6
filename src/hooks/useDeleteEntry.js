import {useCallback} from 'react';
import {deleteEntry, undeleteEntry} from '../store/history/Erasing';
import useAction from './useAction';

/** Deletes a history entry at once; only the snackbar's Undo still holds it. */
const useDeleteEntry = () => {
  const act = useAction();
  return useCallback(
    entry =>
      act(deleteEntry(entry), {
        toNotice: () => ({text: 'Entry deleted', undo: undeleteEntry(entry)}),
      }),
    [act],
  );
};

export default useDeleteEntry;
