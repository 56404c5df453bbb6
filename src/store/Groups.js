import {LOG, PASS} from '../Constants';
import {readEvent} from '../rules/Events';
import {hasSavedChild} from '../services/history/Saving';
import {attempt} from './Diagnostics';
import {
  keepEntries,
  markNotRemoved,
  removeFromShade,
  removeSaved,
} from './Hiding';

const groupOf = ({packageName, groupKey}) => `${packageName} ${groupKey}`;

/** What is showing, in these groups or in all. Undefined if Android won't say. */
export const readShade = (groupKeys = null) =>
  attempt(LOG.DEVICE_FAILED, async (dispatch, getState, {listener}) =>
    (await listener.getActiveNotifications(groupKeys))
      .map(readEvent)
      .filter(Boolean),
  );

export const cameWithHiddenChild =
  summary =>
  (dispatch, getState, {history}) =>
    hasSavedChild(history, summary).catch(() => false);

/**
 * Deals with the summaries just posted, and those of the children just hidden.
 * Android removes a summary's children with it, so one with a child showing
 * always stays. One whose children were hidden goes too, with no row. Any other
 * stands alone, and is judged like every notification.
 */
export const filterSummaries =
  (posted, hiddenChildren, judge) => async dispatch => {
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
    const emptied = new Set(hiddenChildren.map(groupOf));
    const childless = [
      ...posted.filter(event => !emptied.has(groupOf(event))),
      ...showing.filter(event => emptied.has(groupOf(event))),
    ].filter(event => !occupied.has(groupOf(event)));

    const leftovers = [];
    const lone = [];
    for (const summary of childless) {
      const verdict = judge.decide(summary);
      const hadChildren =
        emptied.has(groupOf(summary)) ||
        (await dispatch(cameWithHiddenChild(summary)));
      if (hadChildren && (verdict.isHidden || verdict.step === PASS.NO_RULE)) {
        leftovers.push(judge.toEntry(summary, verdict));
      } else if (verdict.isHidden) {
        lone.push(judge.toEntry(summary, verdict));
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
