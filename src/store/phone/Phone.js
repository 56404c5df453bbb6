import {OPENED} from '../../Constants';
import Refusal from '../../rules/Refusal';

// The screens' way to what the phone does by itself.

const ask = call => (dispatch, getState, device) => call(device);

export const getClock = () => ask(({clock}) => clock);
export const openAccessSettings = () =>
  ask(({listener}) => listener.openAccessSettings());
export const reconnect = () => ask(({listener}) => listener.reconnect());
export const openAppInfo = () => ask(({system}) => system.openAppInfo());
export const openBatterySettings = () =>
  ask(({system}) => system.openBatterySettings());
export const openNotificationSettings = (
  packageName,
  channelId = null,
  conversationId = null,
) =>
  ask(({system}) =>
    system.openNotificationSettings(packageName, channelId, conversationId),
  );
export const copyText = text => ask(({system}) => system.copyText(text));
export const applyTheme = theme => ask(({system}) => system.setTheme(theme));
export const watchBackButton = callback =>
  ask(({system}) => system.onBackPress(callback));
export const watchReminder = callback =>
  ask(({reminder}) => reminder.onOpened(callback));

export const openEntry = ({
  notificationKey,
  lastPostedAt,
  packageName,
  appLabel,
  profile,
}) =>
  ask(async ({listener}) => {
    const opened = await listener.openNotification(
      notificationKey,
      lastPostedAt,
      packageName,
      profile,
    );
    if (opened === OPENED.UNINSTALLED) {
      throw new Refusal(`${appLabel} is no longer installed.`);
    }
    if (opened === OPENED.NO_COPY) {
      throw new Refusal(`Feltbell cannot open the work copy of ${appLabel}.`);
    }
    if (opened === OPENED.NO_SCREEN) {
      throw new Refusal(`${appLabel} has no screen that Feltbell can open.`);
    }
  });
