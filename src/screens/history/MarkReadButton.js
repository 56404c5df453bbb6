import React, {useMemo} from 'react';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import useQuery from '../../hooks/useQuery';
import {countUnread, markAllRead} from '../../store/history/Unread';

/** There while something that passes the memoised filter is unread. */
const MarkReadButton = ({filter}) => {
  const act = useAction();
  const {data: count} = useQuery(useMemo(() => countUnread(filter), [filter]));
  return (
    count > 0 && (
      <IconButton
        icon="done-all"
        label="Mark all read"
        color="primary"
        onPress={() => act(markAllRead(filter))}
      />
    )
  );
};

export default React.memo(MarkReadButton);
