import {
  ACTION,
  COOLDOWNS,
  DELIVER,
  MODE,
  REASON,
  RETENTION,
  THEME,
} from '../Constants';
import {listNames} from './Counts';
import {describeDays} from './Times';

export const MODES = {
  [MODE.ALLOW]: {
    label: 'Allow',
    detail: 'Shows, unless Focus or a keyword hides it',
    badge: {label: 'Allowed', tone: 'plain'},
  },
  [MODE.QUIET_ONLY]: {
    label: 'Quiet Hours only',
    detail: 'Silenced while a schedule runs',
    badge: {label: 'Quiet-only', tone: 'blue', icon: 'bedtime'},
  },
  [MODE.BLOCK]: {
    label: 'Always block',
    detail: 'Goes straight to History',
    badge: {label: 'Blocked', tone: 'grey', icon: 'block'},
  },
};

export const PRIORITY_BADGE = {label: 'Priority', tone: 'teal'};

export const REASONS = {
  [REASON.BLOCKED]: {
    label: 'Blocked',
    tone: 'grey',
    icon: 'block',
    bar: 'outline',
  },
  [REASON.FOCUS]: {
    label: 'Focus',
    tone: 'teal',
    icon: 'timelapse',
    bar: 'primary',
  },
  [REASON.QUIET_HOURS]: {
    label: 'Quiet Hours',
    tone: 'blue',
    icon: 'bedtime',
    bar: 'tertiary',
  },
  [REASON.KEYWORD]: {label: 'Keyword', tone: 'sand', icon: 'sell', bar: 'sand'},
  [REASON.HELD]: {
    label: 'Held',
    tone: 'plum',
    icon: 'schedule-send',
    bar: 'plum',
  },
};

export const ACTIONS = {
  [ACTION.HIDE]: {
    label: 'Hide',
    icon: 'sell',
    detail: 'Hides notifications that contain it, except from Priority apps',
  },
  [ACTION.ALLOW]: {
    label: 'Always allow',
    icon: 'verified',
    detail:
      'Gets through Focus, Quiet Hours and keywords. Set for chosen apps, it gets through Always block too',
  },
};

export const DELIVERIES = [
  {value: DELIVER.NOW, label: 'At once'},
  {value: DELIVER.TIMES, label: 'At set times'},
  ...COOLDOWNS.map(value => ({value, label: `At most every ${value} minutes`})),
];

export const HOLDING_LIMIT =
  'The latest version of each returns, unless the phone restarts';

export const THEMES = {
  [THEME.SYSTEM]: {label: 'System'},
  [THEME.LIGHT]: {label: 'Light'},
  [THEME.DARK]: {label: 'Dark'},
};

export const RETENTIONS = {
  [RETENTION.WEEK]: {label: '7 days'},
  [RETENTION.MONTH]: {label: '30 days'},
  [RETENTION.MANUAL]: {label: 'Until cleared'},
};

export const SETTING_LABELS = {
  theme: 'Theme',
  retention: 'Keep history',
  filterOngoing: 'Filter persistent notifications',
  allowCallsAndAlarms: 'Let calls and alarms through',
  muteDuringFocus: 'Mute all notification sounds during Focus',
  allowReminders: 'Let reminders through',
  cutSounds: 'Cut short the sound of hidden notifications',
  lockHistory: 'Lock History',
  deliveryTimes: 'Delivery times',
};

export const describeSetting = ([name, value], formats) => {
  const choice = Array.isArray(value)
    ? listNames(value.map(formats.minute), Infinity)
    : {theme: THEMES, retention: RETENTIONS}[name]?.[value].label;
  return `${SETTING_LABELS[name]}: ${choice ?? (value ? 'on' : 'off')}`;
};

/** One of the tables above as a list of `{value, label, …}`. */
export const optionsOf = table =>
  Object.entries(table).map(([value, option]) => ({value, ...option}));

export const nameSchedule = schedule =>
  schedule.name || describeDays(schedule.days);

export const nameApps = (packageNames, apps) =>
  listNames(packageNames.map(name => apps.get(name)?.label ?? name));
