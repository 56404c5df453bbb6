import {LOG, PASS} from '../Constants';
import {groupOf, readEvent} from '../rules/Events';
import {hasSavedChild} from '../services/history/Saving';
import {attempt} from './Diagnostics';
import {
  keepEntries,
  markNotRemoved,
  removeFromShade,
  removeSaved,
} from './Hiding';

/** What is showing, in these groups or in all. Undefined if Android won't say. */
export const readShade = (groupKeys = null) =>
  attempt(LOG.DEVICE_FAILED, async (dispatch, getState, {listener}) =>
    (await listener.getActiveNotifications(groupKeys))
      .map(readEvent)
      .filter(Boolean),
  );

export const cameWithHiddenChild =
  summary =>
  (dispatch, getState, {backlog, history}) =>
    backlog.hasChildOf(summary) ||
    hasSavedChild(history, summary).catch(() => false);

/**
 * Deals with the summaries just posted, and those of the children just hidden.
 * Android removes a summary's children with it, so one with a child showing
 * always stays. It goes with its last child, and has no row if it came with
 * one. Otherwise it may say something of its own, so it is saved first.
 */
export const filterSummaries =
  (posted, hiddenChildren, judge) =>
  async (dispatch, getState, {letThrough}) => {
    const groupKeys = new Set(
      [...posted, ...hiddenChildren].map(each => each.groupKey),
    );
    const showing = await dispatch(readShade([...groupKeys]));
    if (!showing) {
      return;
    }
    const occupied = new Set(
      showing.filter(event => !event.isGroupSummary).map(groupOf),
    );
    const emptied = new Map(
      hiddenChildren.map(child => [groupOf(child), child]),
    );
    const childless = [
      ...posted.filter(event => !emptied.has(groupOf(event))),
      ...showing.filter(event => emptied.has(groupOf(event))),
    ].filter(event => !occupied.has(groupOf(event)));

    posted
      .filter(event => occupied.has(groupOf(event)))
      .forEach(letThrough.noteChildAt);

    const leftovers = [];
    const lone = [];
    for (const summary of childless) {
      const verdict = judge.decide(summary);
      const lastChild = emptied.get(groupOf(summary));
      const hadChildren =
        (lastChild && letThrough.hadChildUnder(summary)) ||
        (await dispatch(cameWithHiddenChild(summary)));
      const followsChildren =
        verdict.step === PASS.NO_RULE && (lastChild || hadChildren);
      if (verdict.isHidden || followsChildren) {
        const entry = judge.toEntry(summary, verdict);
        const {reason, reasonDetail, ruleId} =
          (followsChildren && lastChild) || entry;
        (hadChildren ? leftovers : lone).push({
          ...entry,
          reason,
          reasonDetail,
          ruleId,
        });
      }
    }
    const kept = await dispatch(keepEntries(lone));

    // A child may have come while the database was busy.
    const latest = await dispatch(readShade([...groupKeys]));
    const isStillChildless = entry =>
      latest?.every(
        event => event.isGroupSummary || groupOf(event) !== groupOf(entry),
      );
    await Promise.all([
      dispatch(removeFromShade(leftovers.filter(isStillChildless))),
      dispatch(removeSaved(kept.filter(isStillChildless))),
      dispatch(markNotRemoved(kept.filter(entry => !isStillChildless(entry)))),
    ]);
  };
