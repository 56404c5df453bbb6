import React, {useMemo} from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import useQuery from '../../hooks/useQuery';
import {loadEntry} from '../../store/history/Queries';
import Screen from '../common/Screen';
import EntryDetail from './EntryDetail';

const HistoryDetailScreen = ({route}) => {
  const {seq, search} = route.params;
  const {
    data: entry,
    hasFailed,
    retry,
  } = useQuery(useMemo(() => loadEntry(seq), [seq]));
  return (
    <Screen title="Notification" isPrivate>
      {entry ? (
        <EntryDetail entry={entry} search={search} />
      ) : (
        <Page>
          {entry === null ? (
            <EmptyState
              icon="delete-outline"
              title="This entry is gone"
              text="It was deleted, or is older than History keeps."
            />
          ) : (
            <Pending
              subject="this entry"
              hasFailed={hasFailed}
              onRetry={retry}
            />
          )}
        </Page>
      )}
    </Screen>
  );
};

export default HistoryDetailScreen;
