import {MINUTE, PASS} from '../../Constants';
import {verdictOnArrival, wasMissed} from '../../rules/CatchUp';
import {readShade} from '../phone/Shade';
import {runAllTasks, runTasks} from './Filtering';
import {noteFuturePosts, noteSources} from './Notes';
import {awaitSummary} from './Plan';
import {foundTask} from './Posts';

// A kill can come between the last child's removal and its summary's.
const foundSummaryTask = summary => ({
  run: plan => {
    const verdict = verdictOnArrival(summary, plan);
    plan.drafts.showing.set(summary.key, summary.postedAt);
    if (verdict?.isHidden || verdict?.cause.kind === PASS.NO_RULE) {
      awaitSummary(plan, summary, !verdict.isHidden);
    }
  },
});

const releaseTask = isOver => ({
  run: ({drafts: {holds}, now}) =>
    holds.original.forEach(hold => isOver(hold, now) && holds.delete(hold.key)),
});

const taskFor = event =>
  event.isGroupSummary ? foundSummaryTask(event) : foundTask(event, wasMissed);

/**
 * Filters what reached the shade while nobody was listening, and learns what
 * shows. What has come since `connectedAt` has a signal of its own.
 */
export const catchUp =
  connectedAt =>
  async (dispatch, getState, {clock, memory}) => {
    const shade = await dispatch(readShade());
    if (!shade) {
      return;
    }
    const keys = new Set(shade.map(event => event.key));
    [memory.showing, memory.stuck].forEach(known =>
      Array.from(known.keys()).forEach(
        key => keys.has(key) || known.delete(key),
      ),
    );
    const now = clock.now();
    const hasComeAndGone = ({key, heldUntil}) =>
      heldUntil + MINUTE <= now && !keys.has(key);
    const found = shade
      .filter(({postedAt}) => postedAt <= connectedAt || postedAt > now)
      .sort((a, b) => a.postedAt - b.postedAt);
    await dispatch(
      runAllTasks([releaseTask(hasComeAndGone), ...found.map(taskFor)]),
    );
    memory.hasSeenShade = true;
    await dispatch(noteSources(found));
    await dispatch(noteFuturePosts());
  };

/** Android drops the originals of what is snoozed when the phone restarts. */
export const releaseHolds = bootedAt =>
  runTasks([
    releaseTask(({heldAt}, now) => heldAt <= bootedAt || heldAt > now),
  ]);
