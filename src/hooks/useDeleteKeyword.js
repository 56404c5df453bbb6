import {useCallback} from 'react';
import {deleteKeyword, restoreKeyword} from '../store/edits/RuleEdits';
import useAction from './useAction';

const useDeleteKeyword = () => {
  const act = useAction();
  return useCallback(
    keyword =>
      act(deleteKeyword(keyword.id), {
        toNotice: () => ({
          text: `“${keyword.text}” deleted`,
          undo: restoreKeyword(keyword),
        }),
      }),
    [act],
  );
};

export default useDeleteKeyword;
