export const OWN_PACKAGE = 'com.feltbell';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;

export const MODE = {ALLOW: 'allow', QUIET_ONLY: 'quiet_only', BLOCK: 'block'};
export const PART = {CHAT: 'chat', CHANNEL: 'channel', PROFILE: 'profile'};
export const PART_MODE = {PRIORITY: 'priority', ...MODE};
/** Or else one of COOLDOWNS, the least minutes between two that show. */
export const DELIVER = {NOW: 'now', TIMES: 'times'};
export const COOLDOWNS = [10, 30, 60];
export const ACTION = {HIDE: 'hide', ALLOW: 'allow'};
export const THEME = {SYSTEM: 'system', LIGHT: 'light', DARK: 'dark'};
export const RETENTION = {WEEK: 'd7', MONTH: 'd30', MANUAL: 'manual'};

/** The steps of the decision order that hide a notification. */
export const REASON = {
  BLOCKED: 'blocked',
  FOCUS: 'focus',
  QUIET_HOURS: 'quiet_hours',
  KEYWORD: 'keyword',
  HELD: 'held',
};

/** The reasons that last a while and then end. */
export const SPELL_REASONS = [REASON.FOCUS, REASON.QUIET_HOURS];

/** The steps of the decision order that leave a notification showing. */
export const PASS = {
  OWN: 'own',
  PERSISTENT: 'persistent',
  PRIORITY: 'priority',
  WITHHELD: 'withheld',
  EMERGENCY: 'emergency',
  PAUSED: 'paused',
  PRIORITY_PART: 'priority_part',
  APP_WORD: 'app_word',
  URGENT: 'urgent',
  REMINDER: 'reminder',
  NO_TEXT: 'no_text',
  GLOBAL_WORD: 'global_word',
  LISTENING: 'listening',
  NO_RULE: 'no_rule',
};

/** What Android queues for the headless task. */
export const SIGNAL = {
  POSTED: 'posted',
  REMOVED: 'removed',
  CONNECTED: 'connected',
  DISCONNECTED: 'disconnected',
  BOOTED: 'booted',
  UPDATED: 'updated',
  CLOCK_SET: 'clockSet',
  WOKEN: 'woken',
  ALARM: 'alarm',
  TILE_TAPPED: 'tileTapped',
  UNINSTALLED: 'uninstalled',
};

/** Why a notification left the shade. */
export const REMOVAL = {
  CANCELLED: 'cancelled',
  SNOOZED: 'snoozed',
  WITH_SUMMARY: 'withSummary',
  OTHER: 'other',
};

/** What came of opening a history entry. */
export const OPENED = {
  CONVERSATION: 'conversation',
  APP: 'app',
  NO_SCREEN: 'noScreen',
  NO_COPY: 'noCopy',
  UNINSTALLED: 'uninstalled',
};

export const STORAGE = {
  LOADING: 'loading',
  READY: 'ready',
  UNREADABLE: 'unreadable',
  NEWER: 'newer',
};

export const LISTENER = {
  UNKNOWN: 'unknown',
  NO_ACCESS: 'noAccess',
  DISCONNECTED: 'disconnected',
  WORKING: 'working',
};

export const LOG = {
  CONNECTED: 'connected',
  DISCONNECTED: 'disconnected',
  SAVE_FAILED: 'saveFailed',
  CANCEL_FAILED: 'cancelFailed',
  QUEUE_FULL: 'queueFull',
  BAD_EVENT: 'badEvent',
  READ_FAILED: 'readFailed',
  WRITE_FAILED: 'writeFailed',
  CLEANUP_FAILED: 'cleanupFailed',
  DEVICE_FAILED: 'deviceFailed',
  DATABASE_SET_ASIDE: 'databaseSetAside',
  SCREEN_FAILED: 'screenFailed',
};

/** Work on History that can take long enough to need a progress bar. */
export const WORK = {
  COPYING: 'copying',
  ERASING: 'erasing',
  MARKING: 'marking',
};

/** What Home tells of until it is dismissed. */
export const INCIDENT = {
  HISTORY_DAMAGED: 'historyDamaged',
  SETTINGS_LOST: 'settingsLost',
};

// Bit 0 is Monday.
export const EVERY_DAY = 0b1111111;
export const WEEKDAYS = 0b0011111;
export const WEEKEND = 0b1100000;

export const SUGGESTED_KEYWORDS = {
  [ACTION.HIDE]: ['Sale', 'Offer', 'Promotion', 'Discount', 'Giveaway'],
  [ACTION.ALLOW]: [
    'Verification code',
    'Sign-in code',
    'OTP',
    'Out for delivery',
    'Delivered',
  ],
};

export const MAX_KEYWORD_LENGTH = 50;
export const MAX_SCHEDULE_NAME_LENGTH = 40;
export const MAX_FIELD_LENGTH = 20000;
export const MAX_LIST_ITEMS = 100;
export const MAX_LIST_LENGTH = 200000;
export const MAX_SEARCH_LENGTH = 500;
export const MAX_DELIVERY_TIMES = 8;
export const MIN_FOCUS_MINUTES = 5;
export const MAX_FOCUS_MINUTES = 720;
export const MAX_LOG_LINES = 200;
export const MAX_BADGE_COUNT = 99;
export const MAX_RULES_FILE_BYTES = 1024 * 1024;

export const REPEAT_WINDOW = HOUR;
export const GROUP_WINDOW = 2 * SECOND;
export const SUMMARY_WAIT = SECOND;
export const SHORT_SNOOZE = 15 * MINUTE;
export const PAGE_SIZE = 50;
export const THREAD_PAGE = 20;
