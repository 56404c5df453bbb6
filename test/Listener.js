import {OPENED} from '../src/Constants';
import {StagedFailure} from './Faults';

const REMEMBERED_CONVERSATIONS = 500;

/** A listener as unkind as Android's. */
export const createListener = ({state, clock, queue, connect}) => {
  const conversations = new Set();

  const remember = ({key, postedAt}) => {
    conversations.add(`${postedAt} ${key}`);
    if (conversations.size > REMEMBERED_CONVERSATIONS) {
      conversations.delete(conversations.values().next().value);
    }
  };

  const inGroups = groupKeys =>
    [...state.shade.values()].filter(
      ({groupKey}) => !groupKeys || groupKeys.includes(groupKey),
    );

  const remove = (key, postedAt, returnsAt) => {
    const shown = state.shade.get(key);
    if (shown?.postedAt !== postedAt) {
      return true;
    }
    const family =
      shown.isGroupSummary && shown.groupKey
        ? inGroups([shown.groupKey]).filter(
            ({packageName}) => packageName === shown.packageName,
          )
        : [shown];
    family
      .filter(event => returnsAt || !event.isOngoing)
      .forEach(event => {
        remember(event);
        state.shade.delete(event.key);
        if (returnsAt) {
          state.snoozed.set(event.key, {event, returnsAt});
        }
      });
    return !state.shade.has(key);
  };

  const whileConnected =
    call =>
    (...args) => {
      if (!state.isConnected) {
        throw new StagedFailure('The listener is not connected');
      }
      return call(...args);
    };

  const findTarget = (key, postedAt, packageName) => {
    if (state.uninstalled.includes(packageName)) {
      return OPENED.UNINSTALLED;
    }
    if (conversations.has(`${postedAt} ${key}`)) {
      return OPENED.CONVERSATION;
    }
    return state.apps.some(app => app.packageName === packageName)
      ? OPENED.APP
      : OPENED.NO_SCREEN;
  };

  return {
    isAccessGranted: () => state.isAccessGranted,
    isConnected: () => state.isConnected,
    openAccessSettings: () => {
      state.opened = {screen: 'access'};
    },
    reconnect: connect,
    getLaunchableApps: () =>
      state.apps
        .filter(app => !state.uninstalled.includes(app.packageName))
        .map(({packageName, label, icon = null}) => ({
          packageName,
          label,
          icon,
        })),
    takeSignals: limit => queue.splice(0, limit),
    getActiveNotifications: whileConnected(inGroups),
    cancelNotification: whileConnected((key, postedAt) =>
      remove(key, postedAt),
    ),
    snoozeNotification: whileConnected((key, postedAt, duration) =>
      remove(key, postedAt, clock.now() + duration),
    ),
    // The deadline is ignored, so that tests see the app release the mute.
    muteSounds: () => {
      state.isMuted = state.isConnected;
    },
    unmuteSounds: () => {
      state.isMuted = false;
    },
    openNotification: (key, postedAt, packageName) => {
      const screen = findTarget(key, postedAt, packageName);
      if (screen === OPENED.CONVERSATION || screen === OPENED.APP) {
        state.opened = {screen, packageName};
      }
      return screen;
    },
  };
};
