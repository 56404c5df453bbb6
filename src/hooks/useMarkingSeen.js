import {useEffect, useMemo, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {unique} from '../rules/Lists';
import {markSeen} from '../store/history/Unread';

const VIEWABILITY = {
  minimumViewTime: 300,
  viewAreaCoveragePercentThreshold: 20,
};

/** Props for a list that marks as read the `entriesOf` each row that is seen. */
const useMarkingSeen = entriesOf => {
  const dispatch = useDispatch();
  // A list keeps its first callback for good.
  const latest = useRef(entriesOf);
  useEffect(() => {
    latest.current = entriesOf;
  });
  return useMemo(
    () => ({
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged: ({viewableItems}) =>
        dispatch(
          markSeen(
            unique(viewableItems.flatMap(({item}) => latest.current(item))),
          ),
        ),
    }),
    [dispatch],
  );
};

export default useMarkingSeen;
