import {NativeModules} from 'react-native';

const {FeltbellApps, FeltbellListener} = NativeModules;

export const listener = {
  isAccessGranted: () => FeltbellListener.isAccessGranted(),
  isConnected: () => FeltbellListener.isConnected(),
  openAccessSettings: () => FeltbellListener.openAccessSettings(),
  reconnect: () => FeltbellListener.reconnect(),
  getLaunchableApps: () => FeltbellApps.getLaunchableApps(),
  takeSignals: limit => FeltbellListener.takeSignals(limit),
  getActiveNotifications: (groupKeys = null) =>
    FeltbellListener.getActiveNotifications(groupKeys),
  cancelNotification: (key, postedAt) =>
    FeltbellListener.cancelNotification(key, postedAt),
  snoozeNotification: (key, postedAt, duration) =>
    FeltbellListener.snoozeNotification(key, postedAt, duration),
  muteSounds: (until = null) => FeltbellListener.muteSounds(until),
  unmuteSounds: () => FeltbellListener.unmuteSounds(),
  openNotification: (key, postedAt, packageName) =>
    FeltbellApps.openNotification(key, postedAt, packageName),
};
