import {REASON} from '../Constants';
import {decide} from './Decision';

// A session that ran out keeps its end, so it can be asked about the past.
const unexpired = session => ({
  ...session,
  active: session.active || session.endsAt !== null,
});

/**
 * The verdict that a notification found in the shade would have had on arrival.
 * That is knowable only if it came under today's rules, and for Quiet Hours in
 * today's time zone. Otherwise this is null: it may have been let through.
 */
export const verdictOnArrival = (event, rules, marks, utcOffset) => {
  const {postedAt} = event;
  if (marks.rulesChangedAt === null || postedAt <= marks.rulesChangedAt) {
    return null;
  }
  const sessions = {
    focus: unexpired(rules.focus),
    pause: unexpired(rules.pause),
  };
  const verdict = decide(event, {...rules, ...sessions}, postedAt, utcOffset);
  return verdict.step === REASON.QUIET_HOURS && postedAt <= marks.zoneChangedAt
    ? null
    : verdict;
};
