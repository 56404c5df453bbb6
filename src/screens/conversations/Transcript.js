import {useNavigation} from '@react-navigation/native';
import React, {useCallback, useMemo} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Pending from '../../components/Pending';
import useFormats from '../../hooks/useFormats';
import useMarkingSeen from '../../hooks/useMarkingSeen';
import {newestFirst} from '../../rules/Entries';
import {transcribe} from '../../wording/Entries';
import MessageRow from './MessageRow';

/** Draws a `useTranscript`. What is scrolled to, or past, is marked as read. */
const Transcript = ({transcript, markedSeq}) => {
  const {entries, opening, hasEarlier, hasFailed} = transcript;
  const navigation = useNavigation();
  const formats = useFormats();
  const lines = useMemo(() => entries?.flatMap(transcribe), [entries]);
  const open = useCallback(
    seq => navigation.push('HistoryDetail', {seq}),
    [navigation],
  );

  const seenWith = ({entry, isLast}) =>
    (entries ?? []).filter(each =>
      each.seq === entry.seq
        ? isLast
        : newestFirst(each, opening) <= 0 && newestFirst(each, entry) > 0,
    );

  const renderLine = ({item: {entry, sender, text, at}, index}) => {
    const before = lines[index - 1];
    const startsDay = !before || formats.dayOf(before.at) !== formats.dayOf(at);
    const startsUnread =
      !markedSeq &&
      opening.isUnread &&
      entry.seq === opening.seq &&
      before?.entry !== entry;
    return (
      <MessageRow
        seq={entry.seq}
        day={startsDay && formats.day(formats.dayOf(at))}
        divider={startsUnread && 'Unread from here'}
        sender={
          (startsDay || startsUnread || sender !== before.sender) && sender
        }
        text={text}
        time={formats.time(at)}
        isMarked={entry.seq === markedSeq}
        onOpen={open}
      />
    );
  };

  return (
    <List
      testID="transcript"
      data={lines}
      renderItem={renderLine}
      onEndReached={transcript.showLater}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        hasEarlier ? (
          <Button
            icon="expand-less"
            label="Earlier messages"
            onPress={transcript.showEarlier}
          />
        ) : null
      }
      ListEmptyComponent={
        entries ? (
          <EmptyState
            icon="delete-outline"
            title="This conversation is gone"
            text="It was deleted, or is older than History keeps."
          />
        ) : (
          <Pending
            subject="this conversation"
            hasFailed={hasFailed}
            onRetry={transcript.retry}
          />
        )
      }
      {...useMarkingSeen(seenWith)}
    />
  );
};

export default Transcript;
