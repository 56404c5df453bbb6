import {PAGE_SIZE} from '../../Constants';
import {isShorter, keptFrom} from '../../rules/Retention';
import {countByApp} from '../../services/history/Overviews';
import {
  countEntries,
  readEntries,
  readEntry,
  readOldest,
} from '../../services/history/Reading';
import {readLastSlot} from '../../services/history/Texts';
import {selectIsReady, selectSettings} from '../Selectors';

const cutoffOf =
  retention =>
  (dispatch, getState, {clock}) =>
    keptFrom(retention, clock.now());

/** The filter, less what has expired and is waiting to be erased. */
export const keptOf = filter => (dispatch, getState) => ({
  ...filter,
  // Unread settings may say to keep everything.
  hiddenFrom: selectIsReady(getState())
    ? dispatch(cutoffOf(selectSettings(getState()).retention))
    : null,
});

export const isKept = entry => dispatch =>
  entry.hiddenAt >= dispatch(keptOf({})).hiddenFrom;

export const expiredUnder = retention => dispatch => ({
  hiddenBefore: dispatch(cutoffOf(retention)) ?? 0,
});

/** Makes a thunk creator of a history function that takes a filter. */
export const overKept =
  read =>
  (filter, ...rest) =>
  async (dispatch, getState, {history}) =>
    read(history, dispatch(keptOf(filter)), ...rest);

export const loadEntries = overKept((history, filter, limit = PAGE_SIZE) =>
  readEntries(history, filter, limit),
);
export const loadOldest = overKept(readOldest);
export const countMatching = overKept(countEntries);
export const loadAppTotals = overKept(countByApp);

export const loadEntry =
  seq =>
  async (dispatch, getState, {history}) => {
    const entry = await readEntry(history, seq);
    return entry && dispatch(isKept(entry)) ? entry : null;
  };

/** The `count`, and the `upTo` with which a deletion spares whatever comes later. */
export const countForDeleting =
  filter =>
  async (dispatch, getState, {history}) => {
    const upTo = await readLastSlot(history);
    return {upTo, count: await dispatch(countMatching({...filter, upTo}))};
  };

/** How many entries a change to this retention would delete now. */
export const countExpiring =
  retention =>
  async (dispatch, getState, {history}) =>
    isShorter(retention, selectSettings(getState()).retention)
      ? countEntries(history, dispatch(expiredUnder(retention)))
      : 0;
