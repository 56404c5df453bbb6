import {LOG, PASS} from '../../Constants';
import {groupOf, readEvent} from '../../rules/Events';
import {hasSavedChild} from '../../services/history/Saving';
import {attempt} from '../Diagnostics';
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

const occupiedGroups = showing =>
  new Set(showing.filter(event => !event.isGroupSummary).map(groupOf));

// A summary with no child showing: null if it stays, else `{entry, needsRow}`.
const judgeSummary =
  (summary, lastChild, judge) =>
  async (dispatch, getState, {letThrough}) => {
    const verdict = judge.decide(summary);
    const entry = judge.toEntry(summary, verdict);
    const hadChildren =
      (lastChild && letThrough.hadChildUnder(summary)) ||
      (await dispatch(cameWithHiddenChild(summary)));
    if (verdict.step === PASS.NO_RULE && (lastChild || hadChildren)) {
      const {reason, reasonDetail, ruleId} = lastChild ?? entry;
      return {
        entry: {...entry, reason, reasonDetail, ruleId},
        needsRow: !hadChildren,
      };
    }
    return verdict.isHidden ? {entry, needsRow: !hadChildren} : null;
  };

const removeSummaries = going => async dispatch => {
  const entriesWhere = needsRow =>
    going.filter(each => each.needsRow === needsRow).map(each => each.entry);
  const kept = await dispatch(keepEntries(entriesWhere(true)));
  // A child may have come while the database was busy.
  const showing = await dispatch(
    readShade(going.map(({entry}) => entry.groupKey)),
  );
  const occupied = showing && occupiedGroups(showing);
  const canGo = entry => occupied && !occupied.has(groupOf(entry));
  await Promise.all([
    dispatch(removeFromShade(entriesWhere(false).filter(canGo))),
    dispatch(removeSaved(kept.filter(canGo))),
    dispatch(markNotRemoved(kept.filter(entry => !canGo(entry)))),
  ]);
};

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
    const occupied = occupiedGroups(showing);
    const lastChildren = new Map(
      hiddenChildren.map(child => [groupOf(child), child]),
    );
    const summaries = [
      ...posted.filter(event => !lastChildren.has(groupOf(event))),
      ...showing.filter(
        event => event.isGroupSummary && lastChildren.has(groupOf(event)),
      ),
    ];
    const going = [];
    for (const summary of summaries) {
      const group = groupOf(summary);
      if (occupied.has(group)) {
        letThrough.noteChildAt(summary);
      } else {
        going.push(
          await dispatch(judgeSummary(summary, lastChildren.get(group), judge)),
        );
      }
    }
    if (going.some(Boolean)) {
      await dispatch(removeSummaries(going.filter(Boolean)));
    }
  };
