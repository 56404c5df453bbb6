/** All that the phone itself remembers. It can be structurally cloned. */
export const createPhoneState = overrides => ({
  clockShift: 0,
  zone: 'UTC',
  uses24Hours: true,
  /** The launchable apps: `{packageName, label, icon}`. */
  apps: [],
  uninstalled: [],
  isAccessGranted: false,
  isConnected: false,
  shade: new Map(),
  snoozed: new Map(),
  isMuted: false,
  tile: {isRunning: false, endsAt: null},
  reminder: {alarmAt: null, isAllowed: true, isShowing: false, timesAsked: 0},
  /** The screen outside Feltbell that it last opened. */
  opened: null,
  clipboard: null,
  theme: null,
  file: null,
  ...overrides,
});

export const createEvent = fields => ({
  appLabel: fields.packageName,
  title: null,
  text: null,
  bigText: null,
  subText: null,
  lines: [],
  messages: [],
  category: null,
  groupKey: null,
  isGroupSummary: false,
  isOngoing: false,
  hasProgress: false,
  isFullScreen: false,
  isRedacted: false,
  ...fields,
});
