import {useNavigation} from '@react-navigation/native';
import React, {useMemo} from 'react';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import useQuery from '../../hooks/useQuery';
import {findNextUnread} from '../../store/history/Conversations';
import {openEntry} from '../../store/phone/Phone';
import {selectShadeRevision} from '../../store/Selectors';
import shared from '../../Styles';
import {nameThread} from '../../wording/Entries';

/** Open, and on to the next unread chat. */
const TranscriptActions = ({latest}) => {
  const act = useAction();
  const navigation = useNavigation();
  const {thread} = latest;
  const {data: next} = useQuery(
    useMemo(() => findNextUnread(thread), [thread]),
    null,
    selectShadeRevision,
  );
  return (
    <ActionBar>
      <Button
        tone="primary"
        icon="open-in-new"
        label="Open"
        onPress={() => act(openEntry(latest))}
        style={shared.grow}
      />
      {next && (
        <Button
          tone="soft"
          icon="arrow-forward"
          label="Next unread"
          aria-label={`Next unread: ${nameThread(next)}`}
          onPress={() =>
            navigation.replace('Transcript', {thread: next.thread})
          }
          style={shared.grow}
        />
      )}
    </ActionBar>
  );
};

export default React.memo(TranscriptActions);
