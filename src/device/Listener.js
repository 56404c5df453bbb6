import {NativeModules} from 'react-native';

const {FeltbellApps, FeltbellListener} = NativeModules;

export const listener = {
  isAccessGranted: () => FeltbellListener.isAccessGranted(),
  isConnected: () => FeltbellListener.isConnected(),
  openAccessSettings: () => FeltbellListener.openAccessSettings(),
  reconnect: () => FeltbellListener.reconnect(),
  getLaunchableApps: () => FeltbellApps.getLaunchableApps(),
  takeSignals: limit => FeltbellListener.takeSignals(limit),
  wakeAt: dueAt => FeltbellListener.wakeAt(dueAt),
  getActiveNotifications: (groupKeys = null) =>
    FeltbellListener.getActiveNotifications(groupKeys),
  cancelNotification: (key, postedAt) =>
    FeltbellListener.cancelNotification(key, postedAt),
  snoozeNotification: (key, postedAt, duration) =>
    FeltbellListener.snoozeNotification(key, postedAt, duration),
  muteSounds: (from, until) => FeltbellListener.muteSounds(from, until),
  unmuteSounds: () => FeltbellListener.unmuteSounds(),
  hushSounds: duration => FeltbellListener.hushSounds(duration),
  openNotification: (key, postedAt, packageName, profile) =>
    FeltbellApps.openNotification(key, postedAt, packageName, profile),
};
