import {DAY, MINUTE} from '../Constants';

// 1 January 1970, day 0, was a Thursday.
const FIRST_WEEKDAY = 3;

/**
 * An instant as the phone's clock shows it. `day` counts local days since 1970
 * and `weekday` is 0 on Monday.
 */
export const toLocal = (instant, utcOffset) => {
  const wall = instant + utcOffset(instant);
  const day = Math.floor(wall / DAY);
  return {
    day,
    weekday: (day + FIRST_WEEKDAY) % 7,
    minute: Math.floor((wall - day * DAY) / MINUTE),
  };
};

/**
 * The first instant past `after` at which the clock reaches this local time.
 * Daylight saving makes some times come twice, and jumps over others.
 */
export const fromLocal = (day, minute, utcOffset, after = -Infinity) => {
  const wall = day * DAY + minute * MINUTE;
  const [early, late] = [wall - DAY, wall + DAY]
    .map(nearby => wall - utcOffset(nearby))
    .sort((a, b) => a - b);
  let instant = early > after ? early : late;
  while (instant < late && instant + utcOffset(instant) < wall) {
    instant += MINUTE;
  }
  return instant;
};

/** The next time, from this minute on, that it is this weekday and minute. */
export const nextOccurrence = ({weekday, minute}, now, utcOffset) => {
  const today = toLocal(now, utcOffset);
  const daysAhead =
    (weekday - today.weekday + 7) % 7 || (minute < today.minute ? 7 : 0);
  return fromLocal(today.day + daysAhead, minute, utcOffset);
};
