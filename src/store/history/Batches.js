import {countEntries} from '../../services/history/Reading';
import {BATCH_SIZE} from '../../services/history/Sql';
import {
  historyEdited,
  historyWorkAdvanced,
  historyWorkEnded,
} from '../StatusSlice';

/**
 * Calls `doBatch(history)` until it resolves to less than BATCH_SIZE, so that
 * saves get their turn. It shows its progress through what passes the filter.
 */
export const inBatches =
  (work, filter, doBatch) =>
  async (dispatch, getState, {history}) => {
    let done = 0;
    let total;
    try {
      while ((await doBatch(history)) === BATCH_SIZE) {
        done += BATCH_SIZE;
        total ??= done + (await countEntries(history, {...filter, upTo: null}));
        dispatch(historyWorkAdvanced({work, share: done / total}));
      }
    } finally {
      dispatch(historyWorkEnded());
      dispatch(historyEdited());
    }
  };
