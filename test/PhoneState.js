/** All that the phone itself remembers. It can be structurally cloned. */
export const createPhoneState = overrides => ({
  clockShift: 0,
  zone: 'UTC',
  uses24Hours: true,
  /** The launchable apps: `{packageName, label, icon, profiles}`. */
  apps: [],
  uninstalled: [],
  isAccessGranted: false,
  isConnected: false,
  /** Whether it ignores the app's requests for a rebind. */
  staysUnbound: false,
  shade: new Map(),
  snoozed: new Map(),
  /** The Focus mute's `{from, until}`. */
  mute: null,
  hushedUntil: 0,
  lock: {
    hasScreenLock: true,
    isOwnerThere: true,
    isRecentsBlank: false,
    timesAsked: 0,
  },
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
  conversationId: null,
  conversationTitle: null,
  channelId: null,
  channelName: null,
  profile: null,
  category: null,
  groupKey: null,
  isGroupSummary: false,
  isOngoing: false,
  hasProgress: false,
  isFullScreen: false,
  isInsistent: false,
  overridesDnd: false,
  isRedacted: false,
  ...fields,
});
