import {LOG, SIGNAL} from '../../Constants';
import {isIdentified, readEvent} from '../../rules/Events';
import {BATCH_SIZE} from '../../services/history/Sql';
import {attempt, logEvent} from '../Diagnostics';
import {
  expireSessions,
  resumeFocus,
  syncFocus,
  toggleFocus,
} from '../edits/Sessions';
import {redateHistory, tidyOneStep} from '../history/Tidying';
import {
  answerDisconnect,
  checkListener,
  keepConnected,
} from '../phone/Connection';
import {noteReminded} from '../phone/Reminders';
import {awaitValues} from '../saved/Loading';
import {followClock} from '../saved/Time';
import {storeNotes} from '../saved/Writing';
import {selectIsReady} from '../Selectors';
import {appUninstalled} from '../StatusSlice';
import {catchUp, releaseHolds} from './CatchUp';
import {runTasks} from './Filtering';
import {filterSummaries} from './Groups';
import {forgetApp, noteFuturePosts, noteSources, noteZone} from './Notes';
import {postTask} from './Posts';
import {removalTask} from './Removals';

const ifReady = thunk => (dispatch, getState) =>
  selectIsReady(getState()) && dispatch(thunk);

const RESPONSES = {
  [SIGNAL.CONNECTED]: ({at}) => [
    ifReady(catchUp(at)),
    syncFocus(),
    checkListener(),
    logEvent(LOG.CONNECTED, 1, at),
  ],
  [SIGNAL.DISCONNECTED]: ({at}) => [
    logEvent(LOG.DISCONNECTED, 1, at),
    answerDisconnect(),
  ],
  [SIGNAL.BOOTED]: ({bootedAt}) => [
    ifReady(releaseHolds(bootedAt)),
    resumeFocus(),
    keepConnected(),
  ],
  [SIGNAL.UPDATED]: () => [resumeFocus(), keepConnected()],
  [SIGNAL.CLOCK_SET]: () => [redateHistory(), noteFuturePosts()],
  [SIGNAL.WOKEN]: ({dueAt}) => [filterSummaries(dueAt)],
  [SIGNAL.ALARM]: () => [noteReminded(), syncFocus()],
  [SIGNAL.TILE_TAPPED]: () => [toggleFocus()],
  [SIGNAL.UNINSTALLED]: ({packageName}) => [
    appUninstalled(packageName),
    forgetApp(packageName),
  ],
};

const isOfShade = ({type}) => type === SIGNAL.POSTED || type === SIGNAL.REMOVED;

const filterSignals =
  signals =>
  async (dispatch, getState, {memory}) => {
    const readable = signals.filter(({event}) => isIdentified(event));
    const events = [];
    const tasks = readable
      .map(signal => {
        if (signal.type === SIGNAL.REMOVED) {
          return removalTask(signal, memory);
        }
        events.push(readEvent(signal.event));
        return postTask(events[events.length - 1]);
      })
      .filter(Boolean);
    if (tasks.length > 0) {
      await dispatch(runTasks(tasks));
      await dispatch(noteSources(events));
    }
    if (readable.length < signals.length) {
      await dispatch(logEvent(LOG.BAD_EVENT, signals.length - readable.length));
    }
  };

// In order. Posts and removals that follow one another are one batch.
const handleInOrder = signals => async dispatch => {
  while (signals.length > 0) {
    const count = signals.findIndex(signal => !isOfShade(signal));
    if (count === 0) {
      const signal = signals.shift();
      for (const action of RESPONSES[signal.type](signal)) {
        await dispatch(attempt(LOG.DEVICE_FAILED, action));
      }
    } else {
      const batch = signals.splice(0, count === -1 ? signals.length : count);
      await dispatch(attempt(LOG.BAD_EVENT, ifReady(filterSignals(batch))));
    }
  }
};

// Android starts the task again for what comes later, so the queue is read once
// more only if it may hold more, or between two steps of tidying.
const drain = async (dispatch, getState, {listener}) => {
  let isFull;
  do {
    const signals = await listener.takeSignals(BATCH_SIZE);
    isFull = signals.length === BATCH_SIZE;
    await dispatch(awaitValues());
    await dispatch(followClock());
    await dispatch(noteZone());
    await dispatch(handleInOrder(signals));
    await dispatch(expireSessions());
    await dispatch(storeNotes());
  } while (isFull || (await dispatch(tidyOneStep())));
};

/**
 * The headless task: handles what Android has queued, with or without a screen.
 * It never rejects.
 */
export const handleSignals =
  () =>
  (dispatch, getState, {queues}) =>
    queues.signals(() => dispatch(attempt(LOG.DEVICE_FAILED, drain)));
