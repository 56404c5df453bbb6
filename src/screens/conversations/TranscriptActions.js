import {useNavigation} from '@react-navigation/native';
import React, {useMemo} from 'react';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import useQuery from '../../hooks/useQuery';
import {findNextUnread} from '../../store/history/Conversations';
import {selectShadeRevision} from '../../store/Selectors';
import shared from '../../Styles';
import {nameThread} from '../../wording/Entries';
import OpenButton from '../common/OpenButton';

/** Open, and on to the next unread chat that is not one of those `passed`. */
const TranscriptActions = ({latest, passed}) => {
  const navigation = useNavigation();
  const {thread} = latest;
  const visited = useMemo(() => [...(passed ?? []), thread], [passed, thread]);
  const {data: next} = useQuery(
    useMemo(() => findNextUnread(visited), [visited]),
    null,
    selectShadeRevision,
  );
  return (
    <ActionBar>
      <OpenButton entry={latest} />
      {next && (
        <Button
          tone="soft"
          icon="arrow-forward"
          label="Next unread"
          aria-label={`Next unread: ${nameThread(next)}`}
          onPress={() =>
            navigation.replace('Transcript', {
              thread: next.thread,
              passed: visited,
            })
          }
          style={shared.grow}
        />
      )}
    </ActionBar>
  );
};

export default React.memo(TranscriptActions);
