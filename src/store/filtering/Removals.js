import {REMOVAL, SECOND} from '../../Constants';
import {groupOf, readEvent} from '../../rules/Events';
import {ledgerIdOf} from '../../rules/Ledgers';
import {hadChild, leftoverOf} from '../../rules/Summaries';
import {carryOut} from './Outcomes';
import {readPost} from './Plan';

const REPORT_TIME = 5 * SECOND;

// The owner and other listeners remove posts for the same reasons, so a removal
// is Feltbell's only if it follows a request, and the post was there by its end.
const findRequest = ({event, reason, at}, requests) => {
  const madeFor = id => {
    const request = requests.get(id);
    return (
      event.postedAt <= request?.doneAt &&
      at <= request.doneAt + REPORT_TIME &&
      request
    );
  };
  return (
    reason !== REMOVAL.OTHER && (madeFor(event.key) || madeFor(groupOf(event)))
  );
};

const planGone = ({drafts: {holds, showing}}, key, reason) => {
  const hold = holds.get(key);
  if (reason !== REMOVAL.SNOOZED) {
    holds.delete(key);
    showing.delete(key);
  } else if (hold) {
    // The stored hold already says so. What the owner snoozes counts as showing.
    hold.isAway = true;
  }
};

// It landed between the check and the removal, and this is the only sight of it.
const sweptTask = (event, reason, request) => {
  const ledgerId = ledgerIdOf(event);
  const run = plan => {
    const post = {...readPost(plan, event, ledgerId), isSweptUp: true};
    // If it cannot be saved it stays unknown, so that a chat's next post brings it.
    if (plan.canSave) {
      carryOut(plan, post, request.verdict);
      plan.removals.delete(event.key);
    }
    planGone(plan, event.key, reason);
  };
  return {ledgerId, run};
};

/** The Task for a REMOVED signal, or null if that only confirms a cancel. */
export const removalTask = (signal, {requests, stuck, groups}) => {
  const {event, reason} = signal;
  const request = findRequest(signal, requests);
  stuck.delete(event.key);
  if (
    request &&
    (request.key !== event.key || request.postedAt !== event.postedAt)
  ) {
    const swept = readEvent(event);
    const children = groups.get(groupOf(swept))?.children ?? [];
    const own =
      swept.isGroupSummary && hadChild(swept, children)
        ? leftoverOf(swept, children)
        : swept;
    if (own) {
      return sweptTask(own, reason, request);
    }
  }
  return request && reason === REMOVAL.CANCELLED
    ? null
    : {run: plan => planGone(plan, event.key, reason)};
};
