import {LOG, PASS, SUMMARY_WAIT} from '../../Constants';
import {
  groupOf,
  hasText,
  isChat,
  isChild,
  withoutWords,
} from '../../rules/Events';
import {
  EMPTY_LEDGER,
  ledgerIdOf,
  withLines,
  withNewLines,
} from '../../rules/Ledgers';
import {groupBy} from '../../rules/Lists';
import {
  findLastHidden,
  hadChild,
  leftoverOf,
  unsaidLines,
} from '../../rules/Summaries';
import {attempt} from '../Diagnostics';
import {readShade} from '../phone/Shade';
import {findChildren} from './Children';
import {runAllTasks} from './Filtering';
import {carryOut, letThrough} from './Outcomes';
import {awaitSummary, judgeNow, noteChild, readPost} from './Plan';

// Of a summary that had children, only lines that nothing has said are news.
const retelling = (post, children) => {
  const {event, ledger} = post;
  const fresh = withNewLines(event, ledger);
  return {
    ...post,
    ledgerId: isChat(event) ? null : post.ledgerId,
    news: {
      unsaved: leftoverOf(fresh, children),
      isStale: fresh.lines.length === 0,
      ledgerAfter: ({isSaved}) =>
        isSaved ? withLines(ledger, event.lines) : ledger,
    },
  };
};

/**
 * A summary with no child showing goes the way of its last child. If it had none
 * it may say something of its own, and is judged and saved whole.
 */
const planEmptied = (plan, summary, children, wasLetThrough) => {
  const post = readPost(plan, summary, ledgerIdOf(summary));
  const own = judgeNow(plan, post);
  const last =
    (own.isHidden || own.cause.kind === PASS.NO_RULE) &&
    findLastHidden(summary, children);
  const verdict = last
    ? {...last, heldUntil: last.heldUntil > plan.now ? last.heldUntil : null}
    : {...own, isHidden: own.isHidden && !wasLetThrough};
  const isLone = hasText(summary) && !hadChild(summary, children);
  const savedBefore = plan.entries.length;
  carryOut(plan, isLone ? post : retelling(post, children), verdict);
  if (plan.entries.length > savedBefore) {
    // Its entry may have to give way to a later child, so History is asked again.
    plan.drafts.groups.set(groupOf(summary), {children, isAsked: false});
  }
};

// The lines of children that were let through must not be saved when it goes.
const planOccupied = (plan, summary) => {
  const {groups, ledgers} = plan.drafts;
  const ledgerId = !isChat(summary) && ledgerIdOf(summary);
  if (ledgerId) {
    const ledger = ledgers.get(ledgerId) ?? EMPTY_LEDGER;
    const fresh = withNewLines(summary, ledger);
    const unsaid = unsaidLines(
      fresh,
      groups.get(groupOf(summary))?.children ?? [],
    );
    ledgers.set(
      ledgerId,
      withLines(
        ledger,
        summary.lines.filter(line => !unsaid.includes(line)),
      ),
    );
  }
  letThrough(plan, {event: summary});
  noteChild(plan, withoutWords(summary), null);
};

const taskFor = (group, due, showing, now) => async dispatch => {
  const summary = showing.find(event => event.isGroupSummary);
  const task = run => summary && {ledgerId: ledgerIdOf(summary), run};
  if (summary && showing.some(isChild)) {
    return task(plan => planOccupied(plan, summary));
  }
  if (summary?.postedAt <= now && now < summary.postedAt + SUMMARY_WAIT) {
    return task(plan => awaitSummary(plan, summary));
  }
  const children = await dispatch(
    attempt(LOG.READ_FAILED, findChildren(group, due.packageName, summary)),
  );
  return task(plan =>
    planEmptied(plan, summary, children ?? [], due.wasLetThrough),
  );
};

/** Looks at the summaries that have had their moment, on being woken for them. */
export const filterSummaries =
  wokenFor =>
  async (dispatch, getState, {clock, memory}) => {
    const now = Math.max(clock.now(), wokenFor);
    // One far ahead was set before the clock was put back.
    const due = Array.from(memory.dueGroups).filter(
      ([, {dueAt}]) => dueAt <= now || dueAt > now + 2 * SUMMARY_WAIT,
    );
    memory.wakeAt = null;
    due.forEach(([group]) => memory.dueGroups.delete(group));
    const showing = groupBy(
      (await dispatch(readShade(due.map(([, each]) => each.groupKey)))) ?? [],
      groupOf,
    );
    const tasks = [];
    for (const [group, each] of due) {
      tasks.push(
        await dispatch(taskFor(group, each, showing.get(group) ?? [], now)),
      );
    }
    await dispatch(runAllTasks(tasks.filter(Boolean)));
  };
