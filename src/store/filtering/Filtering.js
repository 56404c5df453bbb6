import {decide, returnTime} from '../../rules/Decision';
import {toEntry} from '../../rules/Entries';
import {selectRules} from '../Selectors';
import {filterSummaries} from './Groups';
import {keepEntries, removeSaved} from './Hiding';
import {noteApps, noteLetThrough, noteZone} from './Notes';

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
    await dispatch(noteZone());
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
      [noteLetThrough(letThrough), noteApps(events)].map(dispatch),
    );
  };
