import {LOG, MAX_BADGE_COUNT} from '../../Constants';
import {readSeqs} from '../../services/history/Reading';
import {markRead} from '../../services/history/Saving';
import {BATCH_SIZE} from '../../services/history/Sql';
import {readLastSlot} from '../../services/history/Texts';
import {attempt} from '../Diagnostics';
import {refusingFailure} from '../saved/Editing';
import {historyEdited} from '../StatusSlice';
import {overKept} from './Queries';

// An entry is unread until it has been seen. The list, the recap and the tab's
// badge all go by that.

const loadSeqs = overKept(readSeqs);

/** Counts up to one more than a badge shows. */
export const countUnread = filter => async dispatch =>
  (await dispatch(loadSeqs({...filter, isUnread: true}, MAX_BADGE_COUNT + 1)))
    .length;

const markSeqs =
  seqs =>
  async (dispatch, getState, {history}) => {
    if (seqs.length > 0) {
      await markRead(history, seqs);
      dispatch(historyEdited());
    }
  };

/** Nobody is told if this fails: the entries just stay unread. */
export const markSeen = entries =>
  attempt(
    LOG.WRITE_FAILED,
    markSeqs(entries.filter(entry => entry.isUnread).map(entry => entry.seq)),
  );

/** Marks what passes the filter as read, newest first, but nothing that comes meanwhile. */
export const markAllRead = filter =>
  refusingFailure(
    async (dispatch, getState, {history}) => {
      const unread = {
        upTo: await readLastSlot(history),
        ...filter,
        isUnread: true,
      };
      const next = () => readSeqs(history, unread, BATCH_SIZE);
      // The screens hear at once of the first batch, which is what they show.
      await dispatch(markSeqs(await next()));
      for (let seqs = await next(); seqs.length > 0; seqs = await next()) {
        await markRead(history, seqs);
      }
      dispatch(historyEdited());
    },
    () => 'Could not mark them all as read.',
  );
