import {useEffect, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {markHistorySeen, selectHistorySeenAt} from '../store/history/Unseen';
import {selectIsInFront} from '../store/Selectors';

/** When History was last seen before this visit; entries since then are new. */
const useLastVisit = isOnHistory => {
  const store = useStore();
  const isVisiting = useSelector(selectIsInFront) && isOnHistory;
  const [seenAt, setSeenAt] = useState(() =>
    selectHistorySeenAt(store.getState()),
  );

  useEffect(() => {
    if (isVisiting) {
      const markSeen = () => {
        // If History cannot be read, the list says so and nothing has been seen.
        store.dispatch(markHistorySeen()).catch(() => {});
      };
      setSeenAt(selectHistorySeenAt(store.getState()));
      markSeen();
      return markSeen;
    }
  }, [store, isVisiting]);

  return seenAt;
};

export default useLastVisit;
