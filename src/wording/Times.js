import {
  DAY,
  EVERY_DAY,
  MINUTES_PER_DAY,
  SECOND,
  WEEKDAYS,
  WEEKEND,
} from '../Constants';
import {toLocal} from '../rules/LocalTime';
import {hasDay} from '../rules/Schedules';

export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const NAMED_DAYS = {
  [EVERY_DAY]: 'Every day',
  [WEEKDAYS]: 'Weekdays',
  [WEEKEND]: 'Weekend',
};

const pad = number => String(number).padStart(2, '0');
const dateOf = day => new Date(day * DAY);

const formatMinute = (minute, uses24Hours, seconds = '') => {
  const hour = Math.floor(minute / 60);
  const rest = `:${pad(minute % 60)}${seconds}`;
  return uses24Hours
    ? pad(hour) + rest
    : `${hour % 12 || 12}${rest}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
};

/** mm:ss up to an hour, h:mm:ss up to a day, then days and hours. */
export const formatDuration = seconds => {
  const minutes = Math.floor(seconds / 60);
  if (minutes >= MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_DAY)}d ${Math.floor(minutes / 60) % 24}h`;
  }
  const lead =
    seconds > 3600
      ? `${Math.floor(minutes / 60)}:${pad(minutes % 60)}`
      : pad(minutes);
  return `${lead}:${pad(seconds % 60)}`;
};

export const nameWeekday = day => DAY_NAMES[(dateOf(day).getUTCDay() + 6) % 7];

/** Each weekday's name and bit, and whether `days` has it. */
export const listDays = days =>
  DAY_NAMES.map((name, weekday) => ({
    name,
    bit: 1 << weekday,
    isOn: hasDay(days, weekday),
  }));

export const describeDays = days =>
  NAMED_DAYS[days] ??
  listDays(days)
    .filter(day => day.isOn)
    .map(day => day.name.slice(0, 3))
    .join(', ');

/** Writes times as the phone does, on the local day `today`. */
export const createFormats = ({utcOffset, uses24Hours}, today) => {
  const is24 = uses24Hours();
  const localOf = instant => toLocal(instant, utcOffset);
  const minute = value => formatMinute(value, is24);
  const time = instant => minute(localOf(instant).minute);
  const fullDate = day => {
    const date = dateOf(day);
    return `${nameWeekday(day)} ${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
  };
  const date = day =>
    fullDate(day).replace(` ${dateOf(today).getUTCFullYear()}`, '');
  const nearDay = day => ['Yesterday', 'Today', 'Tomorrow'][day - today + 1];
  return {
    uses24Hours: is24,
    minute,
    time,
    range: ({startMinute, endMinute}) =>
      startMinute === 0 && endMinute === 0
        ? 'All day'
        : `${minute(startMinute)} – ${minute(endMinute)}`,
    dayOf: instant => localOf(instant).day,
    day: day => nearDay(day) ?? date(day),
    /** The time if it is today, or else the day. */
    recent: instant => {
      const {day} = localOf(instant);
      return day === today ? time(instant) : (nearDay(day) ?? date(day));
    },
    /** The time, with the day unless it is today. */
    moment: instant => {
      const {day} = localOf(instant);
      const when = nearDay(day)?.toLowerCase() ?? `on ${date(day)}`;
      return day === today ? time(instant) : `${time(instant)} ${when}`;
    },
    exact: instant => {
      const local = localOf(instant);
      const seconds = `:${pad(Math.floor(instant / SECOND) % 60)}`;
      return `${fullDate(local.day)}, ${formatMinute(local.minute, is24, seconds)}`;
    },
  };
};
