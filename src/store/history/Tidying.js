import {LOG} from '../../Constants';
import {keptFrom} from '../../rules/Retention';
import {datedNow} from '../../rules/Trust';
import {eraseBatch} from '../../services/history/Erasing';
import {pullBack, tryWriting} from '../../services/history/Saving';
import {STEP_SIZE, wipeLog} from '../../services/history/Sql';
import {forgetSilent} from '../../services/history/StoredLedgers';
import {dropBlanks} from '../../services/history/Texts';
import {attempt} from '../Diagnostics';
import {selectIsReady, selectMarks, selectSettings} from '../Selectors';
import {historyEdited, savingChecked} from '../StatusSlice';

// Each chore does one short step, and resolves to whether it has more to do.

// If the clock has gone back behind it, either may be the wrong one.
const selectTrustedAt = state => {
  const {trustedAt = 0, pendingAt = 0} = selectMarks(state).trust ?? {};
  return Math.min(trustedAt, pendingAt);
};

const redate = async (dispatch, getState, {clock, history}) => {
  const now = datedNow(selectMarks(getState()).trust, clock.now());
  const hasMoved = await history.inTurn(() => pullBack(history, now));
  if (hasMoved) {
    dispatch(historyEdited());
  }
  return hasMoved;
};

const eraseExpired = async (dispatch, getState, {history}) => {
  const hiddenBefore = keptFrom(
    selectSettings(getState()).retention,
    selectTrustedAt(getState()),
  );
  return (
    hiddenBefore !== null &&
    (await eraseBatch(history, {hiddenBefore}, STEP_SIZE)) === STEP_SIZE
  );
};

const freeSpace = (dispatch, getState, {history}) =>
  history.inTurn(() => dropBlanks(history));

const forget = (dispatch, getState, {history}) =>
  forgetSilent(history, selectTrustedAt(getState())).then(() => false);

const emptyLog = (dispatch, getState, {history}) =>
  wipeLog(history).then(() => false);

const CHORES = [redate, eraseExpired, freeSpace, forget, emptyLog];
// At each start, which finishes what a kill cut short, and then once a day.
const ROUTINE = [eraseExpired, freeSpace, forget, emptyLog];

export const redateHistory =
  () =>
  (dispatch, getState, {memory}) => {
    memory.chores.add(redate);
  };

const doNextChore = async (dispatch, getState, {memory: {chores}}) => {
  const chore = CHORES.find(each => chores.has(each));
  if (!chores.delete(chore)) {
    return false;
  }
  const hasMore = await dispatch(attempt(LOG.CLEANUP_FAILED, chore));
  if (hasMore !== false) {
    chores.add(chore);
  }
  return hasMore !== undefined && chores.size > 0;
};

/** Resolves to whether to call again. A chore that fails waits for the next call. */
export const tidyOneStep =
  () =>
  (dispatch, getState, {memory, queues}) => {
    const trustedAt = selectTrustedAt(getState());
    // Unread settings may say to keep everything.
    if (memory.tidiedFor !== trustedAt && selectIsReady(getState())) {
      memory.tidiedFor = trustedAt;
      ROUTINE.forEach(chore => memory.chores.add(chore));
    }
    return (
      memory.chores.size > 0 && queues.tidying(() => dispatch(doNextChore))
    );
  };

export const tidyHistory = () => async dispatch => {
  while (await dispatch(tidyOneStep())) {}
};

/** Leaves nothing of what has been deleted in the database's files. */
export const finishErasing =
  () =>
  async (dispatch, getState, {memory}) => {
    memory.chores.add(freeSpace);
    if ((await dispatch(attempt(LOG.CLEANUP_FAILED, emptyLog))) === undefined) {
      memory.chores.add(emptyLog);
    }
  };

/** Tries a write, so that a warning is right before anything has to be saved. */
export const checkSaving =
  () =>
  async (dispatch, getState, {history}) => {
    if (selectIsReady(getState())) {
      const works = await dispatch(
        attempt(LOG.SAVE_FAILED, () => tryWriting(history).then(() => true)),
      );
      dispatch(savingChecked(Boolean(works)));
    }
  };
