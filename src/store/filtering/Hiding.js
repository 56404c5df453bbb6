import {LOG} from '../../Constants';
import {logEvent} from '../Diagnostics';
import {backlogCounted, historyGrew} from '../StatusSlice';

/** Saves entries, after any that were waiting. Resolves to those safe to remove. */
export const keepEntries =
  entries =>
  async (dispatch, getState, {backlog}) => {
    if (entries.length === 0 && backlog.size() === 0) {
      return entries;
    }
    const {kept, isSaved} = await backlog.save(entries);
    dispatch(historyGrew());
    if (backlog.size() !== getState().status.waitingRows) {
      dispatch(backlogCounted(backlog.size()));
    }
    if (!isSaved) {
      const isFull = kept.length < entries.length;
      await dispatch(
        logEvent(isFull ? LOG.QUEUE_FULL : LOG.SAVE_FAILED, entries.length),
      );
    }
    return kept;
  };

export const saveBacklog = () => keepEntries([]);

const takeFromShade = (
  {listener, clock},
  {notificationKey, postedAt, returnsAt},
) =>
  (returnsAt === null
    ? listener.cancelNotification(notificationKey, postedAt)
    : listener.snoozeNotification(
        notificationKey,
        postedAt,
        Math.max(1, returnsAt - clock.now()),
      )
  ).catch(() => false);

/** Cancels or snoozes the entries' notifications. Resolves to those that stayed. */
export const removeFromShade =
  entries => async (dispatch, getState, services) => {
    const newest = Array.from(
      new Map(entries.map(entry => [entry.notificationKey, entry])).values(),
    );
    const hasGone = await Promise.all(
      newest.map(entry => takeFromShade(services, entry)),
    );
    const stayed = newest.filter((entry, i) => !hasGone[i]);
    if (stayed.length > 0) {
      await dispatch(logEvent(LOG.CANCEL_FAILED, stayed.length));
    }
    return stayed;
  };

export const markNotRemoved = entries => dispatch =>
  entries.length > 0 &&
  dispatch(
    keepEntries(
      entries.map(entry => ({...entry, isNotRemoved: true, returnsAt: null})),
    ),
  );

/** Removes saved entries' notifications, and notes on its row if one stayed. */
export const removeSaved = entries => async dispatch =>
  dispatch(markNotRemoved(await dispatch(removeFromShade(entries))));
