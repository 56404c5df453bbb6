import {DAY} from '../Constants';
import {fromLocal, toLocal} from './LocalTime';

export const hasDay = (days, weekday) => Boolean(days & (1 << weekday));

export const endsNextDay = ({startMinute, endMinute}) =>
  endMinute <= startMinute;

/** Whether an enabled schedule covers this local time. */
export const covers = (schedule, {weekday, minute}) => {
  const {enabled, days, startMinute, endMinute} = schedule;
  const startedToday = hasDay(days, weekday) && minute >= startMinute;
  const isBeforeEnd = minute < endMinute;
  return (
    enabled &&
    (endsNextDay(schedule)
      ? startedToday || (isBeforeEnd && hasDay(days, (weekday + 6) % 7))
      : startedToday && isBeforeEnd)
  );
};

/** A rule with no list of schedules follows them all. */
export const follows = ({scheduleIds}, schedule) =>
  !scheduleIds || scheduleIds.includes(schedule.id);

/** When the stretch of a schedule that covers `now` began, and when it ends. */
export const stretchOf = (schedule, now, utcOffset) => {
  const {day, minute} = toLocal(now, utcOffset);
  const startDay = minute >= schedule.startMinute ? day : day - 1;
  const endDay = endsNextDay(schedule) ? startDay + 1 : startDay;
  return {
    startedAt: fromLocal(startDay, schedule.startMinute, utcOffset),
    endsAt: fromLocal(endDay, schedule.endMinute, utcOffset, now),
  };
};

/**
 * The Quiet Hours now running, or null. They end when no schedule takes over;
 * `endsAt` is null if one always does.
 */
export const currentQuietHours = (schedules, now, utcOffset) => {
  const coveringAt = instant => {
    const local = toLocal(instant, utcOffset);
    return schedules.filter(schedule => covers(schedule, local));
  };
  const stretchesAt = instant =>
    coveringAt(instant).map(schedule =>
      stretchOf(schedule, instant, utcOffset),
    );
  let stretches = stretchesAt(now);
  if (stretches.length === 0) {
    return null;
  }
  let endsAt = now;
  while (stretches.length > 0 && endsAt < now + 8 * DAY) {
    endsAt = Math.max(...stretches.map(each => each.endsAt));
    stretches = stretchesAt(endsAt);
  }
  return {
    endsAt: stretches.length > 0 ? null : endsAt,
  };
};
