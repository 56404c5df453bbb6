import {PAGE_SIZE} from '../../Constants';
import {fromLocal, toLocal} from '../../rules/LocalTime';
import {expiredFilter} from '../../rules/Retention';
import {
  countEntries,
  readEntries,
  readEntry,
} from '../../services/history/Reading';
import {
  countByApp,
  countByReason,
  forEveryReason,
} from '../../services/history/Totals';

export const loadEntries =
  (filter, limit = PAGE_SIZE) =>
  (dispatch, getState, {history}) =>
    readEntries(history, filter, limit);

export const loadEntry =
  seq =>
  (dispatch, getState, {history}) =>
    readEntry(history, seq);

export const countMatching =
  filter =>
  (dispatch, getState, {history}) =>
    countEntries(history, filter);

/** How many entries this retention would delete now. */
export const countExpiring =
  retention =>
  async (dispatch, getState, {clock, history}) => {
    const filter = expiredFilter(retention, clock.now());
    return filter ? (await countEntries(history, filter)).count : 0;
  };

export const loadAppTotals =
  () =>
  (dispatch, getState, {history}) =>
    countByApp(history, forEveryReason());

// The midnights around the last `count` local days.
const dayEdges = ({now, utcOffset}, count) => {
  const first = toLocal(now(), utcOffset).day + 1 - count;
  const edges = Array.from({length: count + 1}, (_, i) =>
    fromLocal(first + i, 0, utcOffset),
  );
  return {first, edges};
};

export const countToday =
  () =>
  (dispatch, getState, {clock, history}) => {
    const [from, before] = dayEdges(clock, 1).edges;
    return countEntries(history, {from, before});
  };

/** The last seven local days, today last, and the apps hidden in them. */
export const loadWeek =
  () =>
  async (dispatch, getState, {clock, history}) => {
    const {first, edges} = dayEdges(clock, 7);
    const [reasons, apps] = await Promise.all([
      countByReason(history, edges),
      countByApp(history, forEveryReason(edges[0], edges[7])),
    ]);
    const days = reasons.map((counts, i) => ({
      day: first + i,
      counts,
      total: Object.values(counts).reduce((sum, count) => sum + count, 0),
    }));
    return {days, apps};
  };
