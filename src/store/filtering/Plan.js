import {SUMMARY_WAIT} from '../../Constants';
import {groupOf, isChat, textsOf, threadOf} from '../../rules/Events';
import {judge} from '../../rules/Holding';
import {EMPTY_LEDGER} from '../../rules/Ledgers';
import {readNews} from '../../rules/News';
import {describeChild} from '../../rules/Summaries';
import {draftOf} from '../../services/Memory';

// A batch is planned on a draft of the memory, by one set of rules at one
// instant. If its save fails, it can then be planned again.

/**
 * One thing to plan for. `run(plan)` is called once its ledger has been loaded.
 *
 * @typedef {object} Task
 * @property {?string} ledgerId
 * @property {(plan: object) => void} run
 */

/** `world` is `{rules, marks, now, utcOffset, canSave}`. */
export const makePlan = (tasks, memory, world) => {
  const plan = {
    ...world,
    entries: [],
    ledgersToStore: new Map(),
    removals: new Map(),
    hidden: [],
    shown: [],
    drafts: {
      showing: draftOf(memory.showing, Infinity),
      holds: draftOf(memory.holds, Infinity),
      ledgers: draftOf(memory.ledgers),
      shownAt: draftOf(memory.shownAt),
      groups: draftOf(memory.groups),
      dueGroups: draftOf(memory.dueGroups),
    },
  };
  tasks.forEach(task => task.run(plan));
  return plan;
};

/** An event with its ledger, its hold and its News, as the outcomes take it. */
export const readPost = ({drafts}, event, ledgerId, isFound = false) => {
  const ledger = drafts.ledgers.get(ledgerId) ?? EMPTY_LEDGER;
  const hold = drafts.holds.get(event.key);
  const isShowing = isFound || Boolean(drafts.showing.get(event.key));
  const news = readNews(event, ledger, {isShowing, hold, isFound});
  return {event, ledgerId, ledger, hold, isShowing, news};
};

export const judgeNow = (plan, {event, hold, isShowing, news}) =>
  judge(news.pieces, plan.rules, {
    now: plan.now,
    utcOffset: plan.utcOffset,
    isShowing,
    isReturn: hold?.isPromised && hold.isAway,
    lastShownAt: plan.drafts.shownAt.get(threadOf(event)),
  });

// So that one wake-up serves the groups of a burst.
const WAKE_STEP = 250;

/** Has Groups look at this event's summary. One that `wasLetThrough` goes only with a child. */
export const awaitSummary = ({drafts, now}, event, wasLetThrough = false) =>
  drafts.dueGroups.set(groupOf(event), {
    packageName: event.packageName,
    groupKey: event.groupKey,
    wasLetThrough,
    dueAt: now - (now % WAKE_STEP) + WAKE_STEP + SUMMARY_WAIT,
  });

const REMEMBERED_CHILDREN = 25;

export const noteChild = ({drafts: {groups}}, event, verdict) => {
  const {children = [], isAsked} = groups.get(groupOf(event)) ?? {};
  groups.set(groupOf(event), {
    isAsked,
    children: children
      .slice(1 - REMEMBERED_CHILDREN)
      .concat(
        describeChild(event, verdict, isChat(event) ? [] : textsOf(event)),
      ),
  });
};
