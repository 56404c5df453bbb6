import React, {useState} from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {clearHistory, deleteMatching} from '../../store/history/Erasing';
import {countForDeleting} from '../../store/history/Queries';
import {countOfEntries} from '../../wording/Counts';

/** Deletes what the filter shows, or all if there is none. What arrives after the count stays. */
const DeleteButton = ({filter, label, isIcon, onDeleted}) => {
  const act = useAction();
  const [total, setTotal] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  const ask = () =>
    act(async dispatch => setTotal(await dispatch(countForDeleting(filter))));
  const erase = async () => {
    const {upTo} = total;
    setIsBusy(true);
    const isDone = await (filter
      ? act(deleteMatching({...filter, upTo}), {
          toNotice: count => ({text: `${countOfEntries(count)} deleted`}),
        })
      : act(clearHistory(upTo), {toNotice: () => ({text: 'History cleared'})}));
    setIsBusy(false);
    return isDone && onDeleted?.();
  };

  const button = {
    label: isBusy ? 'Deleting…' : label,
    disabled: isBusy,
    onPress: ask,
  };
  return (
    <>
      {isIcon ? (
        <IconButton icon="delete-outline" {...button} />
      ) : (
        <Button {...button} />
      )}
      {total && (
        <MessageDialog
          isDestructive
          title={
            filter
              ? `Delete ${countOfEntries(total.count)}?`
              : 'Clear all History?'
          }
          message={`${filter ? 'The rest of History is kept.' : `This deletes ${countOfEntries(total.count)}.`} It cannot be undone.`}
          confirmLabel={filter ? 'Delete' : label}
          onConfirm={erase}
          onClose={() => setTotal(null)}
        />
      )}
    </>
  );
};

export default React.memo(DeleteButton);
