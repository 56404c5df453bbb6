import {LOG, MAX_BADGE_COUNT, WORK} from '../../Constants';
import {sumOf} from '../../rules/Lists';
import {countByThread, readSeqs} from '../../services/history/Reading';
import {markRead} from '../../services/history/Saving';
import {BATCH_SIZE} from '../../services/history/Sql';
import {readLastSlot} from '../../services/history/Texts';
import {attempt} from '../Diagnostics';
import {refusingFailure} from '../saved/Editing';
import {historyEdited} from '../StatusSlice';
import {inBatches} from './Batches';
import {overKept} from './Queries';

// An entry is unread until it has been seen. The list, the recap and the tab's
// badge all go by that.

/** Counts messages, as the recap does, in up to one more entry than a badge shows. */
export const countUnread = filter => async dispatch =>
  sumOf(
    await dispatch(
      overKept(countByThread)({...filter, isUnread: true}, MAX_BADGE_COUNT + 1),
    ),
    thread => thread.size,
  );

/** Nobody is told if this fails: the entries just stay unread. */
export const markSeen = entries =>
  attempt(LOG.WRITE_FAILED, async (dispatch, getState, {history}) => {
    const seqs = entries
      .filter(entry => entry.isUnread)
      .map(entry => entry.seq);
    if (seqs.length > 0) {
      await markRead(history, seqs);
      dispatch(historyEdited());
    }
  });

/** Marks what passes the filter as read, newest first, but nothing that comes meanwhile. */
export const markAllRead = filter =>
  refusingFailure(
    async (dispatch, getState, {history}) => {
      const unread = {
        upTo: await readLastSlot(history),
        ...filter,
        isUnread: true,
      };
      const markNext = async () => {
        const seqs = await readSeqs(history, unread, BATCH_SIZE);
        await markRead(history, seqs);
        return seqs.length;
      };
      await dispatch(inBatches(WORK.MARKING, unread, markNext));
    },
    () => 'Could not mark them all as read.',
  );
