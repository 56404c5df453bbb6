import React, {useState} from 'react';
import Button from '../../components/Button';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {clearHistory, deleteMatching} from '../../store/history/Erasing';
import {countMatching} from '../../store/history/Queries';
import {countOfEntries} from '../../wording/Counts';

/** Deletes what the filter shows, but nothing that arrives after the count. */
const DeleteButton = ({filter, isFiltered}) => {
  const act = useAction();
  const [total, setTotal] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const label = isFiltered ? 'Delete these' : 'Clear all';

  const ask = () =>
    act(async dispatch => setTotal(await dispatch(countMatching(filter))));
  const erase = async () => {
    const {count, lastSeq} = total;
    setIsBusy(true);
    await act(
      isFiltered ? deleteMatching({...filter, lastSeq}) : clearHistory(lastSeq),
      {
        toNotice: () => ({text: `${countOfEntries(count)} deleted`}),
      },
    );
    setIsBusy(false);
  };

  return (
    <>
      <Button
        label={isBusy ? 'Deleting…' : label}
        disabled={isBusy}
        onPress={ask}
      />
      {total && (
        <MessageDialog
          isDestructive
          title={
            isFiltered
              ? `Delete ${countOfEntries(total.count)}?`
              : 'Clear all History?'
          }
          message={`${isFiltered ? 'The rest of History is kept.' : `This deletes ${countOfEntries(total.count)}.`} It cannot be undone.`}
          confirmLabel={isFiltered ? 'Delete' : label}
          onConfirm={erase}
          onClose={() => setTotal(null)}
        />
      )}
    </>
  );
};

export default React.memo(DeleteButton);
