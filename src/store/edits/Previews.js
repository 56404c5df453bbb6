import {MAX_SEARCH_LENGTH} from '../../Constants';
import {readEvent, textsOf, threadOf} from '../../rules/Events';
import {keywordMatcher} from '../../rules/Highlights';
import {forecastReturn, judge} from '../../rules/Holding';
import {forecastHold} from '../../rules/Holds';
import {compileKeywords, findKeywords} from '../../rules/Keywords';
import {loadEntries} from '../history/Queries';
import {selectRuleOf} from '../phone/Apps';
import {selectIsLocked} from '../phone/Lock';
import {listFilterable} from '../phone/Shade';
import {selectRules} from '../Selectors';

const SHOWN_MATCHES = 5;
const CANDIDATES = 200;

/**
 * The newest notifications, showing and in History, that hold this keyword and
 * are not from a Priority app. A locked History is left out. Nothing is stored.
 */
export const previewKeyword = draft => async (dispatch, getState) => {
  const keywords = compileKeywords([{...draft, enabled: true}]);
  if (keywords.length === 0 || draft.text.length > MAX_SEARCH_LENGTH) {
    return null;
  }
  const state = getState();
  const matchesAmong = items =>
    items
      .filter(
        item =>
          !selectRuleOf(state, item.packageName).isPriority &&
          findKeywords(keywords, textsOf(item), item.packageName).length > 0,
      )
      .slice(0, SHOWN_MATCHES);
  const filter = {search: draft.text, packages: draft.packages};
  const [showing, entries] = await Promise.all([
    dispatch(listFilterable()),
    selectIsLocked(state) ? [] : dispatch(loadEntries(filter, CANDIDATES)),
  ]);
  return {
    matcher: keywordMatcher(draft),
    showing: matchesAmong(showing),
    hidden: matchesAmong(entries),
  };
};

/**
 * The verdict on a made-up notification at its `postedAt`, with the `returnsAt`
 * of `forecastReturn`.
 */
export const rehearse =
  (fields, rules) =>
  (dispatch, getState, {clock: {utcOffset}, memory}) => {
    const event = readEvent({key: 'rehearsal', ...fields});
    const verdict = judge([event], rules, {
      now: event.postedAt,
      utcOffset,
      lastShownAt: memory.shownAt.get(threadOf(event)),
    });
    const returnsAt = forecastReturn(
      event,
      verdict.heldUntil,
      rules,
      utcOffset,
    );
    return {...verdict, returnsAt};
  };

/** What is held and will come back: each `{key, heldAt, returnsAt}`, soonest first. */
export const listHeld =
  () =>
  async (dispatch, getState, {clock, memory}) =>
    Array.from(memory.holds.values())
      .filter(
        ({key, source, isPromised, heldUntil}) =>
          isPromised &&
          !source.isGroupSummary &&
          !memory.stuck.has(key) &&
          heldUntil > clock.now(),
      )
      .map(hold => ({
        ...hold,
        returnsAt: forecastHold(hold, selectRules(getState()), clock.utcOffset),
      }))
      .filter(({returnsAt}) => returnsAt !== null)
      .sort((a, b) => a.returnsAt - b.returnsAt);
