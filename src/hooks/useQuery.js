import {useEffect, useReducer, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {selectIsLocked} from '../store/phone/Lock';
import {reportUnexpected} from '../store/Reporting';
import {selectHistoryRevision} from '../store/Selectors';
import useIsVisible from './useIsVisible';

/**
 * Runs a memoised thunk while the screen is visible, and again when the revision or
 * `refreshKey` changes. A flood of changes runs it once at a time, and the
 * answer to an earlier query is dropped. `data` stays until the next answer,
 * or until History is locked.
 */
const useQuery = (
  query,
  refreshKey,
  selectRevision = selectHistoryRevision,
) => {
  const store = useStore();
  const isVisible = useIsVisible();
  const isLocked = useSelector(selectIsLocked);
  const [result, setResult] = useState({});
  const [tries, retry] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isVisible || !query) {
      return undefined;
    }
    let isWanted = true;
    let isBusy = false;
    let answered = null;
    const refresh = async () => {
      const revision = selectRevision(store.getState());
      if (isBusy || revision === answered) {
        return;
      }
      isBusy = true;
      const answer = await store.dispatch(query).then(
        data => ({data}),
        error => {
          store.dispatch(reportUnexpected(error));
          return {hasFailed: true};
        },
      );
      isBusy = false;
      answered = revision;
      if (isWanted) {
        setResult({...answer, isLocked});
        refresh();
      }
    };
    refresh();
    const unsubscribe = store.subscribe(refresh);
    return () => {
      isWanted = false;
      unsubscribe();
    };
  }, [store, query, isVisible, refreshKey, selectRevision, isLocked, tries]);

  return {...((result.isLocked || !isLocked) && result), retry};
};

export default useQuery;
