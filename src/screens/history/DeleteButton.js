import React, {useState} from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {clearHistory, deleteMatching} from '../../store/history/Erasing';
import {countForDeleting} from '../../store/history/Queries';
import {countOfEntries} from '../../wording/Counts';

const wordsFor = ({filter, isChat}, count) => {
  const entries = countOfEntries(count);
  if (!filter) {
    return {
      question: 'Clear all History?',
      scope: `This deletes ${entries}.`,
      done: 'History cleared',
    };
  }
  const scope = 'The rest of History is kept.';
  return isChat
    ? {
        question: 'Delete this conversation?',
        scope,
        done: 'Conversation deleted',
      }
    : {question: `Delete ${entries}?`, scope, done: `${entries} deleted`};
};

/** Deletes what the filter shows, or all if there is none. What arrives after the count stays. */
const DeleteButton = ({filter, label, isChat, onDeleted}) => {
  const act = useAction();
  const [total, setTotal] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  const ask = () =>
    act(async dispatch => setTotal(await dispatch(countForDeleting(filter))));
  const erase = async () => {
    const {upTo} = total;
    setIsBusy(true);
    const isDone = await act(
      filter ? deleteMatching({...filter, upTo}) : clearHistory(upTo),
      {
        toNotice: count => ({text: wordsFor({filter, isChat}, count).done}),
      },
    );
    setIsBusy(false);
    return isDone && onDeleted?.();
  };

  const words = total && wordsFor({filter, isChat}, total.count);
  const button = {
    label: isBusy ? 'Deleting…' : label,
    disabled: isBusy,
    onPress: ask,
  };
  return (
    <>
      {isChat ? (
        <IconButton icon="delete-outline" {...button} />
      ) : (
        <Button {...button} />
      )}
      {total && (
        <MessageDialog
          isDestructive
          title={words.question}
          message={`${words.scope} It cannot be undone.`}
          confirmLabel={filter ? 'Delete' : label}
          onConfirm={erase}
          onClose={() => setTotal(null)}
        />
      )}
    </>
  );
};

export default React.memo(DeleteButton);
