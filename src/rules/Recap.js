import {REASON, SPELL_REASONS} from '../Constants';
import {toLocal} from './LocalTime';
import {covers, stretchOf} from './Schedules';
import {isRunning} from './Sessions';

/**
 * The history filter for what Focus and Quiet Hours hid, short of each spell
 * that is still running. Its unread entries are "While you were away".
 */
export const endedSpells = ({focus, schedules}, now, utcOffset) => ({
  reasons: SPELL_REASONS,
  except: [
    ...(isRunning(focus, now)
      ? [{reason: REASON.FOCUS, from: focus.startedAt}]
      : []),
    ...schedules
      .filter(schedule => covers(schedule, toLocal(now, utcOffset)))
      .map(schedule => ({
        reason: REASON.QUIET_HOURS,
        ruleId: schedule.id,
        from: stretchOf(schedule, now, utcOffset).startedAt,
      })),
  ],
});
