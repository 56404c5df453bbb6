import {PASS} from '../../Constants';
import {verdictOnArrival} from '../../rules/CatchUp';
import {BATCH_SIZE} from '../../services/history/Rows';
import {selectMarks, selectRules} from '../Selectors';
import {filterEvents} from './Filtering';
import {cameWithHiddenChild, readShade} from './Groups';
import {noteApps, noteLetThrough, noteZone} from './Notes';

const catchUpOn =
  events =>
  async (dispatch, getState, {clock}) => {
    const rules = selectRules(getState());
    const marks = selectMarks(getState());
    const missed = [];
    const others = [];
    for (const event of events) {
      const verdict = verdictOnArrival(event, rules, marks, clock.utcOffset);
      // A kill can come between the last child's removal and its summary's.
      const isLeftover =
        event.isGroupSummary &&
        verdict?.step === PASS.NO_RULE &&
        (await dispatch(cameWithHiddenChild(event)));
      (verdict?.isHidden || isLeftover ? missed : others).push(event);
    }
    await dispatch(filterEvents(missed));
    await Promise.all([noteLetThrough(others), noteApps(others)].map(dispatch));
  };

/** Filters what reached the shade while nobody was listening. */
export const catchUp =
  () =>
  async (dispatch, getState, {letThrough}) => {
    await dispatch(noteZone());
    const showing = await dispatch(readShade());
    if (showing) {
      showing.sort((a, b) => a.postedAt - b.postedAt);
      while (showing.length > 0) {
        await dispatch(catchUpOn(showing.splice(0, BATCH_SIZE)));
      }
      letThrough.markComplete();
    }
  };
