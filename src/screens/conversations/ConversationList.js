import React, {useMemo, useState} from 'react';
import List from '../../components/List';
import Pending from '../../components/Pending';
import {THREAD_PAGE} from '../../Constants';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {loadConversations} from '../../store/history/Conversations';
import ThreadRow from './ThreadRow';

const keyOf = row => String(row.entry.thread);

const ConversationList = ({header, empty}) => {
  const formats = useFormats();
  const [limit, setLimit] = useState(THREAD_PAGE);
  const {
    data: rows,
    hasFailed,
    retry,
  } = useQuery(useMemo(() => loadConversations(limit), [limit]));
  return (
    <List
      data={rows}
      keyExtractor={keyOf}
      renderItem={({item}) => (
        <ThreadRow
          {...item}
          color="surface"
          time={formats.recent(item.entry.listedAt)}
        />
      )}
      onEndReached={() =>
        rows?.length === limit && setLimit(limit + THREAD_PAGE)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        rows ? (
          empty
        ) : (
          <Pending subject="History" hasFailed={hasFailed} onRetry={retry} />
        )
      }
    />
  );
};

export default React.memo(ConversationList);
