import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {markSeen} from '../store/history/Unread';

const VIEWABILITY = {
  minimumViewTime: 300,
  viewAreaCoveragePercentThreshold: 20,
};

/** Props for a list that marks as read the entry, if any, of each row that is seen. */
const useMarkingSeen = entryOf => {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged: ({viewableItems}) =>
        dispatch(
          markSeen(
            viewableItems.map(({item}) => entryOf(item)).filter(Boolean),
          ),
        ),
    }),
    [dispatch, entryOf],
  );
};

export default useMarkingSeen;
