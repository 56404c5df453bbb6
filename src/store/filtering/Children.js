import {DAY} from '../../Constants';
import {hide} from '../../rules/Decision';
import {groupOf, isChat, isChild} from '../../rules/Events';
import {ledgerIdOf, withNewLines} from '../../rules/Ledgers';
import {cameTogether, describeChild, leftoverOf} from '../../rules/Summaries';
import {readEntries} from '../../services/history/Reading';
import {reviseEntry} from '../../services/history/Saving';
import {remember} from '../../services/Memory';
import {historyEdited} from '../StatusSlice';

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
        entry.isGroupSummary &&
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
 * A group's children of the last day. History is asked if memory cannot
 * tell: after a kill, or about a new line of this summary.
 */
export const findChildren =
  (group, packageName, summary) =>
  async (dispatch, getState, {clock, history, memory}) => {
    const from = clock.now() - DAY;
    const {children: known = [], isAsked} = memory.groups.get(group) ?? {};
    const children = known.filter(child => child.postedAt >= from);
    const ledger = summary && memory.ledgers.get(ledgerIdOf(summary));
    if (
      isAsked &&
      !(summary && leftoverOf(withNewLines(summary, ledger), children))
    ) {
      return children;
    }
    const entries = (
      await readEntries(history, {packageName, from}, RECENT_ENTRIES)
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
    await dispatch(trimSummaries(entries, all));
    return all;
  };
