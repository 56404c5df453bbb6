import {useMemo, useState} from 'react';
import {PAGE_SIZE} from '../Constants';
import {sizeOf} from '../rules/Entries';
import {sumOf} from '../rules/Lists';
import {findOpening} from '../store/history/Conversations';
import {loadEntries, loadOldest} from '../store/history/Queries';
import useQuery from './useQuery';

const STEP = 20;
const SCREENFUL = 6;

const loadWindow =
  (thread, {opening, earlier, later}) =>
  async dispatch => {
    const after = await dispatch(
      loadOldest({thread, above: {...opening, seq: opening.seq - 1}}, later),
    );
    const before = await dispatch(
      loadEntries({thread, below: opening}, earlier + 1),
    );
    return {
      entries: [...before.slice(0, earlier).reverse(), ...after],
      hasEarlier: before.length > earlier,
      hasLater: after.length === later,
    };
  };

// Enough of what came before to fill a screen, and no more: it opens at the top.
const findRange = (thread, seq) => async dispatch => {
  const opening = await dispatch(findOpening(thread, seq));
  if (!opening) {
    return null;
  }
  const after = await dispatch(loadOldest({thread, above: opening}, SCREENFUL));
  const before = await dispatch(
    loadEntries({thread, below: opening}, SCREENFUL),
  );
  let room = Math.max(1, SCREENFUL - sumOf(after, sizeOf));
  const earlier = before.filter(entry => (room -= sizeOf(entry)) >= 0).length;
  return {opening, earlier, later: STEP};
};

/** A thread's entries, oldest first, around its `opening`. It grows a page at a time. */
const useTranscript = (thread, seq) => {
  const [range, setRange] = useState();
  const first = useQuery(
    useMemo(
      () => (range ? null : findRange(thread, seq)),
      [range, thread, seq],
    ),
  );
  if (!range && first.data) {
    setRange(first.data);
  }
  const rest = useQuery(
    useMemo(() => range && loadWindow(thread, range), [thread, range]),
  );
  const {data, hasFailed, retry} = range ? rest : {...first, data: null};
  const grow = (side, count) =>
    setRange({...range, [side]: range[side] + count});
  return {
    ...data,
    ...(first.data === null && {entries: []}),
    opening: range?.opening,
    hasFailed,
    retry,
    showEarlier: () => grow('earlier', STEP),
    showLater: () => data?.hasLater && grow('later', PAGE_SIZE),
  };
};

export default useTranscript;
