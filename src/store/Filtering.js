import {wasMissed} from '../rules/CatchUp';
import {decide, returnTime} from '../rules/Decision';
import {toEntry} from '../rules/Entries';
import {BATCH_SIZE} from '../services/history/Rows';
import {cameWithHiddenChild, filterSummaries, readShade} from './Groups';
import {keepEntries, removeSaved} from './Hiding';
import {noteApps, noteLetThrough, noteZone} from './Notes';
import {selectMarks, selectRules} from './Selectors';

// One batch is judged by one set of rules, at one instant.
const createJudge = (rules, {now: readTime, utcOffset}) => {
  const now = readTime();
  return {
    decide: event => decide(event, rules, now, utcOffset),
    toEntry: (event, verdict) =>
      toEntry(event, verdict, now, returnTime(event, verdict, now, utcOffset)),
  };
};

/**
 * Decides up to BATCH_SIZE events. Rows are saved before their notifications
 * are removed, so that a process killed in between loses nothing.
 */
export const filterEvents =
  events =>
  async (dispatch, getState, {clock}) => {
    const judge = createJudge(selectRules(getState()), clock);
    const letThrough = [];
    const entries = [];
    events.forEach(event => {
      const verdict = judge.decide(event);
      if (!verdict.isHidden) {
        letThrough.push(event);
      } else if (!event.isGroupSummary) {
        entries.push(judge.toEntry(event, verdict));
      }
    });
    const kept = await dispatch(keepEntries(entries));
    await dispatch(removeSaved(kept));

    const summaries = events.filter(event => event.isGroupSummary);
    const children = kept.filter(entry => entry.groupKey);
    if (summaries.length > 0 || children.length > 0) {
      await dispatch(filterSummaries(summaries, children, judge));
    }
    await Promise.all(
      [noteLetThrough(letThrough), noteApps(events), noteZone()].map(dispatch),
    );
  };

/** Filters what reached the shade while nobody was listening. */
export const catchUp =
  () =>
  async (dispatch, getState, {clock}) => {
    await dispatch(noteZone());
    const showing = (await dispatch(readShade())) ?? [];
    showing.sort((a, b) => a.postedAt - b.postedAt);
    while (showing.length > 0) {
      const batch = showing.splice(0, BATCH_SIZE);
      const state = getState();
      const missed = new Set(
        batch.filter(event =>
          wasMissed(
            event,
            selectRules(state),
            selectMarks(state),
            clock.utcOffset,
          ),
        ),
      );
      // A kill can come between the last child's removal and its summary's.
      for (const summary of batch.filter(event => event.isGroupSummary)) {
        if (await dispatch(cameWithHiddenChild(summary))) {
          missed.add(summary);
        }
      }
      await dispatch(filterEvents([...missed]));
      const others = batch.filter(event => !missed.has(event));
      await Promise.all(
        [noteLetThrough(others), noteApps(others)].map(dispatch),
      );
    }
  };
