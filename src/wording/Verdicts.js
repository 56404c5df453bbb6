import {PASS, REASON} from '../Constants';

const quoted = name => (name ? ` “${name}”` : '');

/** The decision order as the user sees it: each step's test, and its account. */
export const STEPS = {
  [PASS.PERSISTENT]: {
    test: 'Persistent, and those are left alone',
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
  [PASS.PAUSED]: {
    test: 'Filtering is paused',
    explain: () => 'Filtering is paused at that time.',
  },
  [PASS.APP_WORD]: {
    test: 'Always-allow word for this app',
    explain: (app, word) =>
      `It contains${quoted(word)}, an always-allow word for ${app}.`,
  },
  [REASON.BLOCKED]: {
    test: 'App is always blocked',
    explain: app => `${app} is set to Always block.`,
  },
  [PASS.URGENT]: {
    test: 'Call or alarm',
    explain: () => 'Calls and alarms are let through.',
  },
  [PASS.GLOBAL_WORD]: {
    test: 'Always-allow word for all apps',
    explain: (app, word) => `It contains${quoted(word)}, an always-allow word.`,
  },
  [REASON.FOCUS]: {
    test: 'Focus is running',
    explain: app =>
      `Focus is running at that time, and ${app} is not Priority.`,
  },
  [REASON.QUIET_HOURS]: {
    test: 'Quiet Hours for this app',
    explain: (app, schedule) =>
      `${app} is silenced by the schedule${quoted(schedule)} at that time.`,
  },
  [REASON.KEYWORD]: {
    test: 'Keyword',
    explain: (app, word) => `It contains the keyword${quoted(word)}.`,
  },
  [PASS.NO_RULE]: {
    test: 'None of these',
    explain: () => 'No rule applies to it.',
  },
};

export const explainVerdict = ({step, keyword, schedule}, appLabel) =>
  STEPS[step].explain(appLabel, keyword?.text ?? schedule?.name);

export const explainEntry = ({reason, appLabel, isGroupSummary}) =>
  ({
    [REASON.BLOCKED]: `${appLabel} was set to Always block.`,
    [REASON.FOCUS]: `Focus was running, and ${appLabel} was not Priority.`,
    [REASON.QUIET_HOURS]: `${appLabel} was following this schedule.`,
    [REASON.KEYWORD]: `Its ${isGroupSummary ? 'group' : 'text'} contained this keyword.`,
  })[reason];
