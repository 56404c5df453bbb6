import {useCallback} from 'react';
import {deleteEntry} from '../store/history/Erasing';
import {nameEntry} from '../wording/Entries';
import useAction from './useAction';

/** Deletes a history entry at once; only the snackbar's Undo still holds it. */
const useDeleteEntry = () => {
  const act = useAction();
  return useCallback(
    entry =>
      act(deleteEntry(entry), {
        toNotice: undo => ({text: `“${nameEntry(entry)}” deleted`, undo}),
      }),
    [act],
  );
};

export default useDeleteEntry;
