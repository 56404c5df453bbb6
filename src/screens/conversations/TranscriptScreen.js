import React, {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import IconButton from '../../components/IconButton';
import useQuery from '../../hooks/useQuery';
import useTranscript from '../../hooks/useTranscript';
import {partsOf} from '../../rules/Parts';
import {loadEntries} from '../../store/history/Queries';
import {selectIsLocked} from '../../store/phone/Lock';
import {nameThread} from '../../wording/Entries';
import Screen from '../common/Screen';
import DeleteButton from '../history/DeleteButton';
import PartDialog from '../parts/PartDialog';
import Transcript from './Transcript';
import TranscriptActions from './TranscriptActions';

const TranscriptScreen = ({navigation, route}) => {
  const {thread, seq, passed} = route.params;
  const transcript = useTranscript(thread, seq);
  const filter = useMemo(() => ({thread}), [thread]);
  const latest = useQuery(useMemo(() => loadEntries(filter, 1), [filter]))
    .data?.[0];
  const isLocked = useSelector(selectIsLocked);
  const [isRuling, setIsRuling] = useState(false);

  const actions = latest && (
    <>
      <IconButton
        icon="tune"
        label="Rule for this chat"
        onPress={() => setIsRuling(true)}
      />
      <DeleteButton
        filter={filter}
        label="Delete conversation"
        isChat
        onDeleted={navigation.goBack}
      />
    </>
  );

  return (
    <Screen
      title={latest && !isLocked ? nameThread(latest) : 'Conversation'}
      isPrivate
      actions={actions}>
      <Transcript transcript={transcript} markedSeq={seq} />
      {latest && <TranscriptActions latest={latest} passed={passed} />}
      {latest && isRuling && (
        <PartDialog
          part={partsOf(latest)[0]}
          onClose={() => setIsRuling(false)}
        />
      )}
    </Screen>
  );
};

export default TranscriptScreen;
