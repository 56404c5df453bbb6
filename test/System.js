export const createSystem = ({state, listen}) => {
  const open = screen => packageName => {
    state.opened = {screen, packageName};
  };
  return {
    onForegroundChange: listen('foreground'),
    onClockChange: listen('clock'),
    onBackPress: listen('back'),
    setTheme: theme => {
      state.theme = theme;
    },
    setFocusTile: (isRunning, endsAt) => {
      state.tile = {isRunning, endsAt};
    },
    openNotificationSettings: open('notificationSettings'),
    openAppInfo: open('appInfo'),
    openBatterySettings: open('battery'),
    copyText: text => {
      state.clipboard = text;
    },
  };
};
