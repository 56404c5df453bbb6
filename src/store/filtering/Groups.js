import {LOG, PASS, SUMMARY_WAIT} from '../../Constants';
import {hide} from '../../rules/Decision';
import {contentOf} from '../../rules/Entries';
import {
  groupOf,
  hasText,
  isChat,
  isChild,
  withoutWords,
} from '../../rules/Events';
import {markOf} from '../../rules/Hashes';
import {
  EMPTY_LEDGER,
  ledgerIdOf,
  ledgerOfLines,
  linesNotIn,
} from '../../rules/Ledgers';
import {groupBy} from '../../rules/Lists';
import {
  cameTogether,
  describeChild,
  findLastHidden,
  hadChild,
  leftoverOf,
} from '../../rules/Summaries';
import {readEntries} from '../../services/history/Reading';
import {reviseEntry} from '../../services/history/Saving';
import {remember} from '../../services/Memory';
import {attempt} from '../Diagnostics';
import {readShade} from '../phone/Shade';
import {historyEdited} from '../StatusSlice';
import {runAllTasks} from './Filtering';
import {carryOut, letThrough} from './Outcomes';
import {awaitSummary, judgeNow, noteChild, readPost} from './Plan';
import {wakeForGroups} from './Waking';

const RECENT_ENTRIES = 50;

const verdictOf = entry => ({
  ...hide(entry.reason, entry.ruleId, entry.reasonDetail),
  heldUntil: entry.returnsAt,
});

// A summary that was saved before its children came gives way to them.
const trimSummaries =
  (entries, children) =>
  async (dispatch, getState, {history}) => {
    const early = entries.filter(
      entry =>
        !isChat(entry) &&
        children.some(
          child =>
            child.postedAt > entry.postedAt && cameTogether(entry, child),
        ),
    );
    for (const {seq} of early) {
      await reviseEntry(history, seq, entry => leftoverOf(entry, children));
      dispatch(historyEdited());
    }
  };

/**
 * All that is known of a group's children. History is asked if memory cannot
 * tell: after a kill, or about a line.
 */
const findChildren =
  (group, {packageName}, summary) =>
  async (dispatch, getState, {history, memory}) => {
    const {children = [], isAsked} = memory.groups.get(group) ?? {};
    if (isAsked && !(summary && leftoverOf(summary, children))) {
      return children;
    }
    const entries = (
      await readEntries(history, {packageName}, RECENT_ENTRIES)
    ).filter(entry => groupOf(entry) === group);
    const all = entries
      .filter(isChild)
      .reverse()
      .map(entry => describeChild(entry, verdictOf(entry)))
      .concat(children);
    remember(memory.groups, group, {
      children: isAsked ? children : all,
      isAsked: true,
    });
    await dispatch(
      trimSummaries(
        entries.filter(entry => entry.isGroupSummary),
        all,
      ),
    );
    return all;
  };

// Of a summary that had children, only lines that nothing has said are news.
const newsOf = (summary, ledger, children) => {
  const isOfChats = children.some(child => child.isChat);
  const lines = linesNotIn(ledger, summary.lines);
  return {
    unsaved: leftoverOf({...summary, lines}, children),
    isStale: isOfChats || lines.length === 0,
    postMark: markOf(contentOf(summary)),
    ledgerAfter: ({isSaved}) => {
      const next = isOfChats
        ? {...ledger, isOfChats}
        : ledgerOfLines(summary.lines);
      return isSaved ? next : ledger;
    },
  };
};

const A_CHAT = {isChat: true, words: []};

/**
 * The Task for a summary with no child showing. It goes the way of its last
 * child. If it had none it may say something of its own, and is saved whole.
 */
const summaryTask = (summary, knownChildren) => {
  const ledgerId = isChat(summary)
    ? ledgerIdOf(summary)
    : `summary\n${groupOf(summary)}`;
  const run = plan => {
    const ledger = plan.drafts.ledgers.get(ledgerId) ?? EMPTY_LEDGER;
    const children = ledger.isOfChats
      ? [A_CHAT, ...knownChildren]
      : knownChildren;
    const post = readPost(plan, summary, ledgerId);
    const own = judgeNow(plan, post);
    const last =
      (own.isHidden || own.cause.kind === PASS.NO_RULE) &&
      findLastHidden(summary, children);
    const verdict = last
      ? {...last, heldUntil: last.heldUntil > plan.now ? last.heldUntil : null}
      : own;
    const isLone = hasText(summary) && !hadChild(summary, children);
    carryOut(
      plan,
      isLone
        ? post
        : {
            ...post,
            ledgerId: isChat(summary) ? null : ledgerId,
            news: newsOf(summary, ledger, children),
          },
      verdict,
    );
    if (plan.entries.some(entry => entry.notificationKey === summary.key)) {
      plan.drafts.groups.set(groupOf(summary), {children: knownChildren});
    }
  };
  return {ledgerId, run};
};

const occupiedTask = summary => ({
  run: plan => {
    letThrough(plan, {event: summary});
    noteChild(plan, withoutWords(summary), null);
  },
});

const taskFor = (group, source, showing, now) => async dispatch => {
  const summary = showing.find(event => event.isGroupSummary);
  if (summary && showing.some(isChild)) {
    return occupiedTask(summary);
  }
  if (now - summary?.postedAt < SUMMARY_WAIT && summary.postedAt <= now) {
    return {run: plan => awaitSummary(plan, summary)};
  }
  const children = await dispatch(
    attempt(LOG.SAVE_FAILED, findChildren(group, source, summary)),
  );
  return summary && summaryTask(summary, children ?? []);
};

/** Looks at the summaries that have had their moment, on being woken for them. */
export const filterSummaries =
  wokenFor =>
  async (dispatch, getState, {clock, memory}) => {
    const now = Math.max(clock.now(), wokenFor);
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
    for (const [group, source] of due) {
      tasks.push(
        await dispatch(taskFor(group, source, showing.get(group) ?? [], now)),
      );
    }
    await dispatch(runAllTasks(tasks.filter(Boolean)));
    await dispatch(wakeForGroups());
  };
