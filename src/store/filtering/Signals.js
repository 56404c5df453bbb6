import {LOG, SIGNAL} from '../../Constants';
import {readEvent} from '../../rules/Events';
import {BATCH_SIZE} from '../../services/history/Rows';
import {attempt, logEvent} from '../Diagnostics';
import {expireSessions, syncFocus, toggleFocus} from '../edits/Sessions';
import {purgeExpired} from '../history/Erasing';
import {checkListener} from '../phone/Connection';
import {awaitValues} from '../saved/Loading';
import {selectHistoryRevision, selectIsReady} from '../Selectors';
import {appUninstalled, historyEdited} from '../StatusSlice';
import {catchUp} from './CatchUp';
import {filterEvents} from './Filtering';
import {forgetApp} from './Notes';

const RESPONSES = {
  [SIGNAL.CONNECTED]: ({at}) => [
    syncFocus(),
    checkListener(),
    logEvent(LOG.CONNECTED, 1, at),
  ],
  [SIGNAL.DISCONNECTED]: ({at}) => [
    checkListener(),
    logEvent(LOG.DISCONNECTED, 1, at),
  ],
  [SIGNAL.BOOTED]: () => [syncFocus()],
  [SIGNAL.ALARM]: () => [syncFocus()],
  [SIGNAL.TILE_TAPPED]: () => [toggleFocus()],
  [SIGNAL.UNINSTALLED]: ({packageName}) => [
    appUninstalled(packageName),
    forgetApp(packageName),
  ],
  [SIGNAL.DATABASE_SET_ASIDE]: ({at}) => [
    historyEdited(),
    logEvent(LOG.DATABASE_SET_ASIDE, 1, at),
  ],
};

const handleBatch = signals => async (dispatch, getState) => {
  await dispatch(awaitValues());
  const posts = signals.filter(signal => signal.type === SIGNAL.POSTED);
  const events = posts.map(post => readEvent(post.event)).filter(Boolean);
  if (selectIsReady(getState())) {
    await dispatch(attempt(LOG.BAD_EVENT, filterEvents(events)));
  }
  if (events.length < posts.length) {
    await dispatch(logEvent(LOG.BAD_EVENT, posts.length - events.length));
  }
  await dispatch(expireSessions());
  for (const action of signals.flatMap(
    signal => RESPONSES[signal.type]?.(signal) ?? [],
  )) {
    await dispatch(attempt(LOG.DEVICE_FAILED, action));
  }
};

const drain = async (dispatch, getState, {listener}) => {
  let hasConnected = false;
  let signals = await listener.takeSignals(BATCH_SIZE);
  while (signals.length > 0) {
    hasConnected ||= signals.some(signal => signal.type === SIGNAL.CONNECTED);
    await dispatch(handleBatch(signals));
    signals = await listener.takeSignals(BATCH_SIZE);
  }
  if (hasConnected && selectIsReady(getState())) {
    await dispatch(catchUp());
  }
};

/**
 * The headless task: handles all that Android has queued, in order, with or
 * without a screen. It never rejects.
 */
export const handleSignals =
  () =>
  async (dispatch, getState, {queues}) => {
    const revision = selectHistoryRevision(getState());
    await queues.signals(() => dispatch(attempt(LOG.DEVICE_FAILED, drain)));
    // Outside the queue, so that a long purge holds up no later notification.
    if (selectHistoryRevision(getState()) !== revision) {
      await dispatch(purgeExpired());
    }
  };
