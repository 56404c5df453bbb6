import {OPENED, SIGNAL} from '../src/Constants';
import {StagedFailure} from './Faults';

const REMEMBERED_CONVERSATIONS = 500;

/** A listener as unkind as Android's. */
export const createListener = ({
  state,
  clock,
  shade,
  process,
  faults,
  rebind,
}) => {
  const conversations = new Set();

  const remember = ({key, postedAt}) => {
    conversations.add(`${postedAt} ${key}`);
    if (conversations.size > REMEMBERED_CONVERSATIONS) {
      conversations.delete(conversations.values().next().value);
    }
  };

  // The check and the removal are two calls to Android, and a post can land between.
  const remove = (key, postedAt, request) => {
    const shown = state.shade.get(key);
    if (shown?.postedAt !== postedAt) {
      return true;
    }
    if (shade.childrenOf(shown).length > 0) {
      return false;
    }
    remember(shown);
    const late = faults.duringCancel && shade.post(faults.duringCancel, false);
    faults.duringCancel = null;
    request(state.shade.get(key));
    if (late && state.shade.has(late.key)) {
      process.signal({type: SIGNAL.POSTED, at: clock.now(), event: late});
    }
    return state.shade.get(key)?.postedAt !== postedAt;
  };

  const whileConnected =
    call =>
    (...args) => {
      if (!state.isConnected) {
        throw new StagedFailure('The listener is not connected');
      }
      return call(...args);
    };

  const findTarget = (key, postedAt, packageName, profile) => {
    const app = state.apps.find(each => each.packageName === packageName);
    if (state.uninstalled.includes(packageName)) {
      return OPENED.UNINSTALLED;
    }
    if (conversations.has(`${postedAt} ${key}`)) {
      return OPENED.CONVERSATION;
    }
    if (profile !== null) {
      return app?.profiles?.includes(profile) ? OPENED.APP : OPENED.NO_COPY;
    }
    return app ? OPENED.APP : OPENED.NO_SCREEN;
  };

  return {
    isAccessGranted: () => state.isAccessGranted,
    isConnected: () => state.isConnected,
    openAccessSettings: () => {
      state.opened = {screen: 'access'};
    },
    reconnect: rebind,
    getLaunchableApps: () =>
      state.apps
        .filter(app => !state.uninstalled.includes(app.packageName))
        .map(({packageName, label, icon = null}) => ({
          packageName,
          label,
          icon,
        })),
    takeSignals: limit => process.takeSignals(limit),
    wakeAt: dueAt => {
      process.wakes.push(dueAt);
    },
    getActiveNotifications: whileConnected(groupKeys =>
      [...state.shade.values()].filter(
        ({groupKey}) => !groupKeys || groupKeys.includes(groupKey),
      ),
    ),
    cancelNotification: whileConnected((key, postedAt) =>
      remove(key, postedAt, shade.cancel),
    ),
    snoozeNotification: whileConnected((key, postedAt, duration) =>
      remove(key, postedAt, shown =>
        shade.snooze(shown, clock.now() + duration),
      ),
    ),
    muteSounds: (from, until) => {
      state.mute = state.isConnected ? {from, until} : null;
    },
    unmuteSounds: () => {
      state.mute = null;
    },
    hushSounds: duration => {
      state.hushedUntil = state.isConnected ? clock.now() + duration : 0;
    },
    openNotification: (key, postedAt, packageName, profile) => {
      const screen = findTarget(key, postedAt, packageName, profile);
      if (screen === OPENED.CONVERSATION || screen === OPENED.APP) {
        state.opened = {screen, packageName, profile};
      }
      return screen;
    },
  };
};
