import {isPersistent, threadOf} from '../../rules/Events';
import {ledgerIdOf} from '../../rules/Ledgers';
import {carryOut} from './Outcomes';
import {awaitSummary, judgeNow, readPost} from './Plan';

const STAYS = {isHidden: false};

const planPost = (plan, event, ledgerId) => {
  const post = readPost(plan, event, ledgerId);
  const {isStale, stays} = post.news;
  const verdict = stays ? STAYS : judgeNow(plan, post);
  if (carryOut(plan, post, verdict)) {
    plan.hidden.push(event);
    return;
  }
  plan.shown.push(event);
  if ((!isStale || post.hold) && !isPersistent(event)) {
    plan.drafts.shownAt.set(threadOf(event), plan.now);
  }
};

/** The Task for a notification that has just been posted. */
export const postTask = event => {
  if (event.isGroupSummary) {
    // Its children would go with it, and may still be on their way.
    return {run: plan => awaitSummary(plan, event)};
  }
  const ledgerId = ledgerIdOf(event);
  return {ledgerId, run: plan => planPost(plan, event, ledgerId)};
};

/** The Task for one found in the shade, which is judged only if `isDue(post, plan)`. */
export const foundTask = (event, isDue) => {
  const ledgerId = ledgerIdOf(event);
  const run = plan => {
    const post = readPost(plan, event, ledgerId, true);
    carryOut(plan, post, isDue(post, plan) ? judgeNow(plan, post) : STAYS);
  };
  return {ledgerId, run};
};
