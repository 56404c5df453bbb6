import {PASS, REASON} from '../Constants';
import {PART_KINDS} from './Parts';

const quoted = name => (name ? ` “${name}”` : '');

// A part's cause has its kind as the id.
const subjectOf = (app, {id, label}) =>
  id ? `${PART_KINDS[id].name(label)} of ${app}` : app;

/** The decision order as the user sees it: each step's test, and its account. */
export const STEPS = {
  [PASS.PERSISTENT]: {
    test: 'Persistent or a player, and those are left alone',
    explain: () =>
      'Persistent notifications are left alone. Settings can change that.',
  },
  [PASS.PRIORITY]: {
    test: 'Priority app',
    explain: app => `${app} is a Priority app.`,
  },
  [PASS.WITHHELD]: {
    test: 'Android withholds the text',
    explain: () => 'Android withholds its text, so it could not be saved.',
  },
  [PASS.EMERGENCY]: {
    test: 'Emergency alert',
    explain: () => 'Emergency alerts always show.',
  },
  [PASS.PAUSED]: {
    test: 'Filtering is paused',
    explain: () => 'Filtering is paused at that time.',
  },
  [PASS.PRIORITY_PART]: {
    test: 'Priority chat, category or work copy',
    explain: (app, cause) => `${subjectOf(app, cause)} is Priority.`,
  },
  [PASS.APP_WORD]: {
    test: 'Always-allow word for this app',
    explain: (app, {label}) =>
      `It contains${quoted(label)}, an always-allow word for ${app}.`,
  },
  [REASON.BLOCKED]: {
    test: 'Always blocked',
    explain: (app, cause) => `${subjectOf(app, cause)} is set to Always block.`,
  },
  [PASS.URGENT]: {
    test: 'Call or alarm',
    explain: () => 'Calls and alarms are let through.',
  },
  [PASS.REMINDER]: {
    test: 'Reminder',
    explain: () => 'Reminders are let through.',
  },
  [PASS.NO_TEXT]: {
    test: 'No text to save',
    explain: () => 'It has no text, so nothing of it could be saved.',
  },
  [PASS.GLOBAL_WORD]: {
    test: 'Always-allow word for all apps',
    explain: (app, {label}) =>
      `It contains${quoted(label)}, an always-allow word.`,
  },
  [REASON.FOCUS]: {
    test: 'Focus is running',
    explain: app =>
      `Focus is running at that time, and ${app} is not Priority.`,
  },
  [REASON.QUIET_HOURS]: {
    test: 'Its Quiet Hours are running',
    explain: (app, {label}) =>
      `The schedule${quoted(label)} silences it at that time.`,
  },
  [REASON.KEYWORD]: {
    test: 'Keyword',
    explain: (app, {label}) => `It contains the keyword${quoted(label)}.`,
  },
  [PASS.LISTENING]: {
    test: 'A chat that cannot wait for delivery',
    explain: app =>
      `Chats are not held while an always-allow word covers ${app}.`,
  },
  [REASON.HELD]: {
    test: 'The app delivers later',
    explain: app => `${app} is set to deliver later.`,
  },
  [PASS.NO_RULE]: {
    test: 'None of these',
    explain: () => 'No rule applies to it.',
  },
};

export const explainCause = (cause, appLabel) =>
  STEPS[cause.kind].explain(appLabel, cause);

/** For each reason, why an entry was hidden. */
export const ENTRY_ACCOUNTS = {
  [REASON.BLOCKED]: ({appLabel, ruleId: id, reasonDetail: label}) =>
    `${subjectOf(appLabel, {id, label})} was set to Always block.`,
  [REASON.FOCUS]: ({appLabel}) =>
    `Focus was running, and ${appLabel} was not Priority.`,
  [REASON.QUIET_HOURS]: () => 'This schedule was silencing it.',
  [REASON.KEYWORD]: ({isGroupSummary, isSweptUp}) =>
    isSweptUp
      ? 'The one before it contained this keyword.'
      : `Its ${isGroupSummary ? 'group' : 'text'} contained this keyword.`,
  [REASON.HELD]: ({appLabel}) => `${appLabel} was set to deliver later.`,
};

/** "at 07:00 tomorrow", for a time from `forecastReturn`. */
export const describeReturn = (returnsAt, formats) =>
  returnsAt === Infinity
    ? 'within an hour of stopping Focus'
    : `at ${formats.moment(returnsAt)}`;
