import {REASON} from '../Constants';
import {currentQuietHours} from './Schedules';
import {isRunning} from './Sessions';

/**
 * The spans of history that "While you were away" covers: what Focus and Quiet
 * Hours hid since it was last dismissed, short of any spell still running.
 */
export const recapSpans = ({focus, schedules, marks}, now, utcOffset) => {
  const running = {
    [REASON.FOCUS]: isRunning(focus, now) ? focus : null,
    [REASON.QUIET_HOURS]: currentQuietHours(schedules, now, utcOffset),
  };
  return Object.entries(running).map(([reason, spell]) => {
    const from = marks.recapFrom[reason];
    return {reason, from, before: Math.max(from, spell?.startedAt ?? now + 1)};
  });
};
