import {useCallback, useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {PAGE_SIZE} from '../Constants';
import {newestFirst} from '../rules/Entries';
import {loadEntries} from '../store/history/Queries';
import {reportUnexpected} from '../store/Reporting';
import useQuery from './useQuery';

const loadList = (filter, below, limit) => async dispatch => {
  const entries = await dispatch(loadEntries({...filter, below}, limit));
  return {filter, entries, hasMore: entries.length === limit};
};

// Reads a held list again after a deletion, or else adds its next page.
const updateHeld = (held, edits) => async dispatch => {
  const {filter, entries, top} = held;
  if (held.edits !== edits) {
    return {
      ...held,
      ...(await dispatch(loadList(filter, top, entries.length + 1))),
      edits,
    };
  }
  const page = await dispatch(
    loadList(filter, entries[entries.length - 1], PAGE_SIZE),
  );
  return {
    ...held,
    ...page,
    entries: [...entries, ...page.entries],
    wantsMore: false,
  };
};

/**
 * The entries that pass a memoised filter. At the top the list is live. Once
 * scrolled it is held: it grows page by page, and newer entries wait above it.
 */
const useHistory = filter => {
  const dispatch = useDispatch();
  const edits = useSelector(state => state.status.historyEdits);
  const {
    data: live,
    hasFailed,
    retry,
  } = useQuery(useMemo(() => loadList(filter, null, PAGE_SIZE), [filter]));
  const [kept, setKept] = useState(null);
  const held = kept?.filter === filter && kept.entries.length > 0 ? kept : null;
  const newest = live?.entries[0];

  const hold = fields => {
    if (held || newest) {
      const top = newest && {...newest, seq: newest.seq + 1};
      setKept({...(held ?? {...live, top, edits}), ...fields});
    }
  };
  const release = useCallback(() => setKept(null), []);

  useEffect(() => {
    if (held && !held.hasFailed && (held.wantsMore || held.edits !== edits)) {
      dispatch(updateHeld(held, edits))
        .catch(error => {
          dispatch(reportUnexpected(error));
          return {...held, hasFailed: true};
        })
        .then(next => setKept(current => (current === held ? next : current)));
    }
  }, [dispatch, held, edits]);

  const list = held ?? live;
  return {
    entries: list?.entries,
    search: list?.filter.search,
    hasMore: Boolean(list?.hasMore),
    hasNewer: Boolean(held && newest && newestFirst(newest, held.top) <= 0),
    hasFailed: held ? held.hasFailed : hasFailed,
    retry: held ? () => hold({hasFailed: false}) : retry,
    hold: () => !held && hold(),
    release,
    loadMore: () => list?.hasMore && !list.wantsMore && hold({wantsMore: true}),
  };
};

export default useHistory;
