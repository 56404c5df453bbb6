import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';

const {FeltbellReminder} = NativeModules;

export const reminder = {
  askPermission: async () => {
    if (await FeltbellReminder.needsPermission()) {
      await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      );
    }
  },
  isAllowed: () => FeltbellReminder.isAllowed(),
  schedule: endsAt => FeltbellReminder.schedule(endsAt),
  cancel: () => FeltbellReminder.cancel(),
  onOpened: callback => {
    let isSubscribed = true;
    const reportTap = () => {
      if (isSubscribed && FeltbellReminder.takeTap()) {
        callback();
      }
    };
    const subscription = DeviceEventEmitter.addListener(
      'FeltbellReminderTapped',
      reportTap,
    );
    // A tap that launched the app came before anyone listened.
    Promise.resolve().then(reportTap);
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
