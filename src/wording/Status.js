import {LISTENER} from '../Constants';

export const ACCESS = {
  [LISTENER.WORKING]: {
    icon: 'check-circle',
    label: 'Access granted',
  },
  [LISTENER.DISCONNECTED]: {
    icon: 'link-off',
    label: 'Access granted, but not connected',
  },
  [LISTENER.NO_ACCESS]: {icon: 'cancel', label: 'Access not granted'},
};

export const describeFocus = ({allowCallsAndAlarms, muteDuringFocus}) =>
  `Priority apps${allowCallsAndAlarms ? ', calls and alarms' : ''} still get through. The rest waits in History.` +
  (muteDuringFocus ? ' Notification sounds are muted.' : '');
