import {LOG, WORK} from '../../Constants';
import Refusal from '../../rules/Refusal';
import {eraseAll, eraseBatch, shrinkFile} from '../../services/history/Erasing';
import {restoreEntry, reviseEntry} from '../../services/history/Saving';
import {BATCH_SIZE} from '../../services/history/Sql';
import {attempt} from '../Diagnostics';
import {requireUnlock} from '../phone/Lock';
import {refusingFailure} from '../saved/Editing';
import {selectSettings} from '../Selectors';
import {historyEdited} from '../StatusSlice';
import {inBatches} from './Batches';
import {expiredUnder, isKept, keptOf} from './Queries';
import {finishErasing} from './Tidying';

const NOT_DELETED = () => 'Could not delete, so nothing was changed.';

// Screens query again even after a failure, since part of the work may be done.
const erasing =
  (work, outcome = NOT_DELETED) =>
  async dispatch => {
    await dispatch(requireUnlock());
    try {
      return await dispatch(refusingFailure(work, outcome));
    } finally {
      dispatch(historyEdited());
      await dispatch(finishErasing());
    }
  };

const undelete = (entry, clearings) =>
  refusingFailure(
    async (dispatch, getState, {history, memory}) => {
      if (memory.clearings !== clearings || !dispatch(isKept(entry))) {
        throw new Refusal('That entry has since expired or been cleared.', {
          isFinal: true,
        });
      }
      await restoreEntry(history, entry);
      dispatch(historyEdited());
    },
    () => 'Could not put it back.',
  );

/** Resolves to the thunk that puts it back, as it was when it went. */
export const deleteEntry = ({seq}) =>
  erasing(async (dispatch, getState, {history, memory}) => {
    const entry = await reviseEntry(history, seq, () => null);
    if (!entry) {
      throw new Refusal('That entry is already gone.');
    }
    return undelete(entry, memory.clearings);
  });

// Resolves to the count.
const eraseMatching = (filter, describeRest) => {
  let count = 0;
  const eraseNext = async history => {
    const erased = await eraseBatch(history, filter, BATCH_SIZE);
    count += erased;
    return erased;
  };
  const work = dispatch =>
    dispatch(inBatches(WORK.ERASING, filter, eraseNext)).then(() => count);
  return erasing(
    work,
    () =>
      `${count > 0 ? `Only ${count}` : 'Nothing'} could be deleted${describeRest}.`,
  );
};

export const deleteMatching = filter => dispatch =>
  dispatch(eraseMatching(dispatch(keptOf(filter)), ''));

/** Erases at once what the retention no longer keeps. Resolves to the count. */
export const deleteExpired = () => (dispatch, getState) =>
  dispatch(
    eraseMatching(
      dispatch(expiredUnder(selectSettings(getState()).retention)),
      ' yet, so the older entries are just out of sight',
    ),
  );

/** All or nothing. It spares what was saved after `upTo`, from `countForDeleting`. */
export const clearHistory = upTo =>
  erasing(async (dispatch, getState, {history, memory}) => {
    await eraseAll(history, upTo);
    memory.clearings += 1;
    await dispatch(attempt(LOG.CLEANUP_FAILED, () => shrinkFile(history)));
  });
