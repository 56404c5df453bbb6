import {
  Appearance,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  NativeModules,
} from 'react-native';
import {THEME} from '../Constants';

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
  onBackPress: callback => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        callback();
        return true;
      },
    );
    return () => subscription.remove();
  },
  setTheme: async theme =>
    Appearance.setColorScheme(theme === THEME.SYSTEM ? 'unspecified' : theme),
  setFocusTile: (isRunning, endsAt = null) =>
    FeltbellSystem.setFocusTile(isRunning, endsAt),
  openNotificationSettings: (packageName, channelId, conversationId) =>
    FeltbellSystem.openNotificationSettings(
      packageName,
      channelId,
      conversationId,
    ),
  openAppInfo: () => FeltbellSystem.openAppInfo(),
  openBatterySettings: () => FeltbellSystem.openBatterySettings(),
  copyText: text => FeltbellSystem.copyText(text),
};
