import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

const {FeltbellSystem} = NativeModules;

export const system = {
  onForegroundChange: callback => {
    const subscription = AppState.addEventListener('change', state =>
      callback(state === 'active'),
    );
    return () => subscription.remove();
  },
  onClockChange: callback => {
    const subscription = DeviceEventEmitter.addListener(
      'FeltbellClockChanged',
      () => callback(),
    );
    return () => subscription.remove();
  },
  setFocusTile: (isRunning, endsAt = null) =>
    FeltbellSystem.setFocusTile(isRunning, endsAt),
  openNotificationSettings: packageName =>
    FeltbellSystem.openNotificationSettings(packageName),
  openAppInfo: () => FeltbellSystem.openAppInfo(),
  openBatterySettings: () => FeltbellSystem.openBatterySettings(),
  copyText: text => FeltbellSystem.copyText(text),
};
