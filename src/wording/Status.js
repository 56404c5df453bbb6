import {LISTENER} from '../Constants';
import {formatCount, listLabels, listNames} from './Counts';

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

export const describeFocus = ({
  allowCallsAndAlarms,
  allowReminders,
  muteDuringFocus,
}) => {
  const spared = [
    'Priority apps',
    ...(allowCallsAndAlarms ? ['calls', 'alarms'] : []),
    ...(allowReminders ? ['reminders'] : []),
  ];
  return (
    `${listNames(spared)} still get through. The rest waits in History.` +
    (muteDuringFocus ? ' Notification sounds are muted.' : '')
  );
};

/** The headline and text for running Quiet Hours, from `quietSpells`. */
export const describeQuiet = (spells, until) => {
  const [{endsAt, subjects}] = spells;
  if (spells.length > 1) {
    const each = spells.map(
      spell => `${listLabels(spell.subjects)} ${until(spell.endsAt)}`,
    );
    return {
      headline: 'Quiet Hours active',
      text: `Silencing ${each.join('; ')}.`,
    };
  }
  return {
    headline: `Quiet Hours active ${until(endsAt)}`,
    text:
      subjects.length > 0
        ? `Silencing ${listLabels(subjects)}.`
        : 'No app is silenced yet. Add some under Schedules.',
  };
};

export const RECAP_TITLE = 'While you were away';

export const describeRecap = ({size, hasMore}) =>
  size > 0 ? `${formatCount(size, hasMore)} unread` : 'Nothing to catch up on';
