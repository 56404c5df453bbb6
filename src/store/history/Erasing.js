import {LOG} from '../../Constants';
import {expiredFilter} from '../../rules/Retention';
import {
  compact,
  eraseEntries,
  eraseEntry,
} from '../../services/history/Erasing';
import {restoreEntry} from '../../services/history/Saving';
import {reclaimSpace} from '../../services/history/Texts';
import {attempt} from '../Diagnostics';
import {saveBacklog} from '../filtering/Hiding';
import {selectIsReady, selectSettings} from '../Selectors';
import {backlogCounted, historyEdited} from '../StatusSlice';

// Waiting rows go in first, so that none can bring deleted text back. Screens
// query again even after a failure, since part of the work may have been done.
const editHistory =
  work =>
  async (dispatch, getState, {history}) => {
    await dispatch(saveBacklog());
    await work(history).finally(() => dispatch(historyEdited()));
  };

export const deleteEntry = entry =>
  editHistory(history => eraseEntry(history, entry));

export const undeleteEntry = entry =>
  editHistory(history => restoreEntry(history, entry));

export const deleteMatching = filter =>
  editHistory(history => eraseEntries(history, filter));

/** Clears the history, up to `lastSeq` if the user was shown a count. */
export const clearHistory =
  lastSeq =>
  async (dispatch, getState, {backlog, history}) => {
    await backlog.clear();
    dispatch(backlogCounted(0));
    await dispatch(deleteMatching({lastSeq}));
    await dispatch(attempt(LOG.CLEANUP_FAILED, () => compact(history)));
  };

const purge = async (dispatch, getState, {clock, history}) => {
  // Unread settings may say to keep everything.
  if (!selectIsReady(getState())) {
    return;
  }
  const filter = expiredFilter(
    selectSettings(getState()).retention,
    clock.now(),
  );
  if (filter && (await eraseEntries(history, filter)) > 0) {
    dispatch(historyEdited());
  }
  await reclaimSpace(history);
};

export const purgeExpired =
  () =>
  (dispatch, getState, {queues}) =>
    queues.cleanup(() => dispatch(attempt(LOG.CLEANUP_FAILED, purge)));
