import {REASON} from '../../Constants';
import {sumOf} from '../../rules/Lists';
import {fromLocal, toLocal} from '../../rules/LocalTime';
import {countMatching, loadAppTotals} from './Queries';

const spanOf = (day, {utcOffset}) => ({
  from: fromLocal(day, 0, utcOffset),
  before: fromLocal(day + 1, 0, utcOffset),
});

const todayOf = ({now, utcOffset}) => toLocal(now(), utcOffset).day;

export const countToday =
  () =>
  (dispatch, getState, {clock}) =>
    dispatch(
      countMatching({...spanOf(todayOf(clock), clock), wasRemoved: true}),
    );

const loadDay =
  day =>
  async (dispatch, getState, {clock}) => {
    const counts = await Promise.all(
      Object.values(REASON).map(async reason => [
        reason,
        await dispatch(countMatching({...spanOf(day, clock), reason})),
      ]),
    );
    return {
      day,
      counts: Object.fromEntries(counts.filter(([, count]) => count > 0)),
      total: sumOf(counts, ([, count]) => count),
    };
  };

/** The last seven local days, today last, and the apps hidden in them. */
export const loadWeek =
  () =>
  async (dispatch, getState, {clock}) => {
    const today = todayOf(clock);
    const {from} = spanOf(today - 6, clock);
    const [apps, ...days] = await Promise.all([
      dispatch(loadAppTotals({...spanOf(today, clock), from})),
      ...[6, 5, 4, 3, 2, 1, 0].map(ago => dispatch(loadDay(today - ago))),
    ]);
    return {days, apps};
  };
