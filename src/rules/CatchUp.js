import {REASON} from '../Constants';
import {decide} from './Decision';

/**
 * Whether a notification found in the shade would have been hidden on arrival.
 * That is knowable only if it came under today's rules, and for Quiet Hours in
 * today's time zone. Anything else may have been let through on purpose.
 */
export const wasMissed = (event, rules, marks, utcOffset) => {
  const {postedAt} = event;
  if (marks.rulesChangedAt === null || postedAt <= marks.rulesChangedAt) {
    return false;
  }
  const {isHidden, step} = decide(event, rules, postedAt, utcOffset);
  return (
    isHidden && (step !== REASON.QUIET_HOURS || postedAt > marks.zoneChangedAt)
  );
};
