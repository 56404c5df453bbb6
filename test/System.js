export const createSystem = ({state, listen}) => {
  const open = screen => (packageName, channelId, conversationId) => {
    state.opened = {screen, packageName, channelId, conversationId};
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
