import {MAX_BADGE_COUNT, PAGE_SIZE} from '../../Constants';
import {chatIdOf} from '../../rules/Events';
import {sumOf, unique} from '../../rules/Lists';
import {endedSpells} from '../../rules/Recap';
import {countUnreadIn, readThreads} from '../../services/history/Overviews';
import {countByThread} from '../../services/history/Reading';
import {readLastSlot} from '../../services/history/Texts';
import {loadEntries, loadEntry, loadOldest, overKept} from './Queries';

const SENDERS_FROM = 10;
// So that the recap costs no more however long it goes unread.
const ROWS_FROM = 2000;

const loadCounts = overKept(countByThread);
const loadThreads = overKept(readThreads);

/** The filter for what the recap covers, read or not. */
const recapFilter =
  () =>
  (dispatch, getState, {clock}) =>
    endedSpells(getState().saved, clock.now(), clock.utcOffset);

const describeThread =
  (filter, {thread, size, firstAt}) =>
  async dispatch => {
    const latest = await dispatch(
      loadEntries({...filter, thread, isUnread: true}, SENDERS_FROM),
    );
    const messages = latest.flatMap(entry => entry.messages.slice().reverse());
    return {
      entry: latest[0],
      count: size,
      senders: unique(messages.map(each => each.sender).filter(Boolean)),
      filter: {...filter, thread, from: firstAt},
    };
  };

/**
 * "While you were away": its `count` of entries, its `size` in messages, and a
 * row for each of its latest `limit` threads. If it `hasMore`, these figures are
 * of its newest entries only.
 */
export const loadRecap =
  limit =>
  async (dispatch, getState, {history}) => {
    const filter = dispatch(recapFilter());
    const upTo = await readLastSlot(history);
    const unread = {...filter, isUnread: true};
    const threads = await dispatch(loadCounts(unread, ROWS_FROM));
    const count = sumOf(threads, each => each.count);
    const hasMore = count === ROWS_FROM;
    const rows = await Promise.all(
      threads
        .slice(0, limit)
        .map(each => dispatch(describeThread(filter, each))),
    );
    return {
      filter: {...filter, upTo},
      count,
      size: sumOf(threads, each => each.size),
      hasMore,
      threadCount: threads.length,
      rows: rows.filter(row => row.entry).map(row => ({...row, hasMore})),
    };
  };

/** A row for each of the latest `limit` threads, with its unread `count`. */
export const loadConversations = limit => async dispatch => {
  const entries = await dispatch(loadThreads({}, limit));
  const counts = await dispatch(
    overKept(countUnreadIn)(
      {},
      entries.map(entry => entry.thread),
      MAX_BADGE_COUNT + 1,
    ),
  );
  return entries.map(entry => ({
    entry,
    count: Math.min(counts.get(entry.thread), MAX_BADGE_COUNT),
    hasMore: counts.get(entry.thread) > MAX_BADGE_COUNT,
    filter: {thread: entry.thread},
  }));
};

/** The latest unread entry of a chat that is not among these threads; null if there is none. */
export const findNextUnread = visited => async dispatch =>
  (await dispatch(loadThreads({isUnread: true}, 4 * PAGE_SIZE))).find(
    entry => !visited.includes(entry.thread) && chatIdOf(entry),
  ) ?? null;

/** The entry that a transcript opens at: this one, the first unread, or the last. */
export const findOpening = (thread, seq) => async dispatch =>
  (seq && (await dispatch(loadEntry(seq)))) ||
  (await dispatch(loadOldest({thread, isUnread: true}, 1)))[0] ||
  (await dispatch(loadEntries({thread}, 1)))[0] ||
  null;
