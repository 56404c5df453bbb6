import {LOG} from '../../Constants';
import {unique} from '../../rules/Lists';
import {saveSightings} from '../../services/history/Saving';
import {BATCH_SIZE} from '../../services/history/Sql';
import {putHolds} from '../../services/history/StoredHolds';
import {putLedgers} from '../../services/history/StoredLedgers';
import {attempt} from '../Diagnostics';
import {selectMarks, selectRules} from '../Selectors';
import {batchFiltered} from '../StatusSlice';
import {removeFromShade} from './Hiding';
import {makePlan} from './Plan';
import {loadHolds, loadLedgers} from './Recalling';
import {cutSounds} from './Sounds';
import {wakeForGroups} from './Waking';

const holdChanges = plan => Array.from(plan.drafts.holds.changes);

const hasWrites = plan =>
  plan.entries.length +
    plan.ledgersToStore.size +
    plan.drafts.holds.changes.size >
  0;

const savePlan = plan =>
  attempt(LOG.SAVE_FAILED, async (dispatch, getState, {history}) => {
    await saveSightings(history, plan.entries, [
      putLedgers(plan.ledgersToStore),
      ...putHolds(holdChanges(plan)),
    ]);
    return true;
  });

/** What these tasks would do now. It changes nothing. */
export const planTasks =
  (tasks, canSave) =>
  (dispatch, getState, {clock, memory}) =>
    makePlan(tasks, memory, {
      rules: selectRules(getState()),
      marks: selectMarks(getState()),
      now: clock.now(),
      utcOffset: clock.utcOffset,
      canSave,
    });

/**
 * Plans up to BATCH_SIZE tasks and carries the plan out. Entries are saved before
 * their notifications are removed, so that a kill in between loses nothing.
 * Resolves to how many were removed.
 */
export const runTasks =
  tasks =>
  async (dispatch, getState, {memory}) => {
    const unknown = unique(tasks.map(task => task.ledgerId)).filter(
      id => id && !memory.ledgers.has(id),
    );
    if (!memory.hasLoadedHolds) {
      await dispatch(loadHolds());
    }
    if (unknown.length > 0) {
      await dispatch(loadLedgers(unknown));
    }
    const wanted = dispatch(planTasks(tasks, true));
    const hushing = dispatch(cutSounds(wanted));
    const isSaved = hasWrites(wanted)
      ? Boolean(await dispatch(savePlan(wanted)))
      : null;
    const plan = isSaved === false ? dispatch(planTasks(tasks, false)) : wanted;
    Object.values(plan.drafts).forEach(draft => draft.commit());
    const removed = await dispatch(removeFromShade(plan));
    await hushing;
    dispatch(batchFiltered({isSaved, stuckCount: memory.stuck.size}));
    await dispatch(wakeForGroups());
    return removed;
  };

/** Runs any number of tasks, a batch at a time. */
export const runAllTasks = tasks => async dispatch => {
  let removed = 0;
  for (let i = 0; i <= tasks.length; i += BATCH_SIZE) {
    removed += await dispatch(runTasks(tasks.slice(i, i + BATCH_SIZE)));
  }
  return removed;
};
