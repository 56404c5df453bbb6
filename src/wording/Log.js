import {LOG} from '../Constants';

const fault = label => ({label, icon: 'error-outline', color: 'error'});

export const LOG_LINES = {
  [LOG.CONNECTED]: {
    label: 'Connected to notifications',
    icon: 'link',
    color: 'primary',
  },
  [LOG.DISCONNECTED]: {
    label: 'Disconnected by Android',
    icon: 'link-off',
    color: 'muted',
  },
  [LOG.SAVE_FAILED]: fault('Could not save to History'),
  [LOG.CANCEL_FAILED]: fault('Could not remove a notification'),
  [LOG.QUEUE_FULL]: fault(
    'Left notifications showing, since too many are waiting to be saved',
  ),
  [LOG.BAD_EVENT]: fault('Left a notification that could not be read'),
  [LOG.READ_FAILED]: fault('Could not read what is stored'),
  [LOG.WRITE_FAILED]: fault('Could not store a change'),
  [LOG.CLEANUP_FAILED]: fault('Could not tidy History'),
  [LOG.DEVICE_FAILED]: fault('Android turned down a request'),
  [LOG.DATABASE_SET_ASIDE]: fault('History was damaged, and was rebuilt'),
  [LOG.SCREEN_FAILED]: fault('A screen could not be drawn'),
};
