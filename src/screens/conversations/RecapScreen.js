import React, {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Pending from '../../components/Pending';
import {THREAD_PAGE} from '../../Constants';
import useRecap from '../../hooks/useRecap';
import {RECAP_TITLE} from '../../wording/Status';
import Screen from '../common/Screen';
import MarkReadButton from '../history/MarkReadButton';
import ThreadRow from './ThreadRow';

const RecapScreen = () => {
  const [limit, setLimit] = useState(THREAD_PAGE);
  const {data: recap, hasFailed, retry} = useRecap(limit);
  return (
    <Screen
      title={RECAP_TITLE}
      isPrivate
      actions={recap && <MarkReadButton filter={recap.filter} />}>
      <List
        data={recap?.rows}
        keyExtractor={row => String(row.entry.thread)}
        renderItem={({item}) => <ThreadRow {...item} color="surface" />}
        onEndReached={() =>
          recap?.threadCount > limit && setLimit(limit + THREAD_PAGE)
        }
        ListEmptyComponent={
          recap ? (
            <EmptyState
              icon="done-all"
              tone="teal"
              title="You have caught up"
              text="What you have read stays in History."
            />
          ) : (
            <Pending
              subject="the recap"
              hasFailed={hasFailed}
              onRetry={retry}
            />
          )
        }
      />
    </Screen>
  );
};

export default RecapScreen;
