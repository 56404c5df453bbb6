import {MINUTES_PER_DAY} from '../Constants';
import {groupBy, unique} from './Lists';
import {covers, currentQuietHours} from './Schedules';

/**
 * Of these subjects, each with its `schedules`, those that are silenced now:
 * `{endsAt, subjects}` for each end, the soonest first. Null stands for no end.
 */
export const quietSpells = (subjects, now, utcOffset) => {
  // Many share their schedules, and each question to the clock crosses to Android.
  const alike = groupBy(subjects, ({schedules}) =>
    String(schedules.map(({id}) => id)),
  );
  const byEnd = groupBy(
    Array.from(alike.values()),
    ([{schedules}]) => currentQuietHours(schedules, now, utcOffset)?.endsAt,
  );
  byEnd.delete(undefined);
  return Array.from(byEnd, ([endsAt, list]) => ({
    endsAt,
    subjects: list.flat(),
  })).sort((a, b) => (a.endsAt ?? Infinity) - (b.endsAt ?? Infinity));
};

/** For each day from Monday, the `{from, to}` minutes that these schedules cover. */
export const quietWeek = schedules => {
  const edges = unique([
    0,
    MINUTES_PER_DAY,
    ...schedules.flatMap(each => [each.startMinute, each.endMinute]),
  ]).sort((a, b) => a - b);
  return Array.from({length: 7}, (_, weekday) => {
    const spans = [];
    edges.slice(0, -1).forEach((minute, i) => {
      if (schedules.some(schedule => covers(schedule, {weekday, minute}))) {
        const from = spans.at(-1)?.to === minute ? spans.pop().from : minute;
        spans.push({from, to: edges[i + 1]});
      }
    });
    return spans;
  });
};

/** Whether they promise to bring things back, but leave no minute of the week for it. */
export const neverBringBack = schedules =>
  schedules.some(({enabled, bringBack}) => enabled && bringBack) &&
  quietWeek(schedules).every(
    ([span]) => span?.to - span?.from === MINUTES_PER_DAY,
  );
