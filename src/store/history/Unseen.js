import {MAX_BADGE_COUNT} from '../../Constants';
import {recapSpans} from '../../rules/Recap';
import {readRows} from '../../services/history/Reading';
import {countByApp} from '../../services/history/Totals';
import {editValues, setMarks} from '../saved/Editing';
import {selectMarks} from '../Selectors';

// What the user has yet to catch up on: the recap, and the new entries.

export const selectRecapFrom = state => selectMarks(state).recapFrom;
export const selectHistorySeenAt = state => selectMarks(state).historySeenAt;

export const loadRecap =
  () =>
  async (dispatch, getState, {clock, history}) => {
    const spans = recapSpans(getState().saved, clock.now(), clock.utcOffset);
    return {spans, apps: await countByApp(history, spans)};
  };

export const dismissRecap = spans =>
  editValues(({marks}) => ({
    marks: {
      ...marks,
      recapFrom: Object.fromEntries(
        spans.map(span => [span.reason, span.before]),
      ),
    },
  }));

const readUnseen =
  limit =>
  (dispatch, getState, {clock, history}) => {
    const range = {
      from: selectHistorySeenAt(getState()) + 1,
      before: clock.now() + 1,
    };
    return readRows(history, range, 'hiddenAt, seq', limit);
  };

/** Counts up to one more than a badge shows. */
export const countUnseen = () => async dispatch =>
  (await dispatch(readUnseen(MAX_BADGE_COUNT + 1))).length;

export const markHistorySeen =
  () =>
  async (dispatch, getState, {clock}) => {
    const now = clock.now();
    const wasClockSetBack = selectHistorySeenAt(getState()) > now;
    if (wasClockSetBack || (await dispatch(readUnseen(1))).length > 0) {
      await dispatch(setMarks({historySeenAt: now}));
    }
  };
