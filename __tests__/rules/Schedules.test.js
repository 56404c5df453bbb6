import fc from 'fast-check';
import {DAY, MINUTE} from '../../src/Constants';
import {fromLocal, nextOccurrence, toLocal} from '../../src/rules/LocalTime';
import {covers, currentQuietHours, stretchOf} from '../../src/rules/Schedules';
import {offsetIn} from '../support/Zones';

const WEEK = 7 * 1440;
const UTC = () => 0;
const anyMinute = fc.oneof(fc.nat(1439), fc.constantFrom(0, 420, 1439));
const anySchedule = fc.record({
  enabled: fc.constant(true),
  startMinute: anyMinute,
  endMinute: anyMinute,
  days: fc.integer({min: 1, max: 127}),
});
const daily = (startMinute, endMinute) => ({
  enabled: true,
  days: 127,
  startMinute,
  endMinute,
});
const iso = instant => new Date(instant).toISOString().slice(0, 16);

test('a schedule covers its length from each chosen day’s start', () => {
  fc.assert(
    fc.property(
      anySchedule,
      fc.nat(6),
      anyMinute,
      (schedule, weekday, minute) => {
        const {startMinute, endMinute, days} = schedule;
        const length = (endMinute - startMinute + 1440) % 1440 || 1440;
        const expected = [0, 1, 2, 3, 4, 5, 6].some(
          day =>
            days & (1 << day) &&
            ((weekday - day) * 1440 + minute - startMinute + WEEK) % WEEK <
              length,
        );
        expect(covers(schedule, {weekday, minute})).toBe(expected);
        expect(covers({...schedule, enabled: false}, {weekday, minute})).toBe(
          false,
        );
      },
    ),
    {numRuns: 1000},
  );
});

test('a running stretch began in the past and ends in the future', () => {
  const changes = [
    ['America/New_York', '2027-03-13'],
    ['America/New_York', '2027-11-06'],
    ['Australia/Lord_Howe', '2027-04-03'],
    ['America/Santiago', '2027-09-04'],
  ];
  fc.assert(
    fc.property(
      anySchedule,
      fc.constantFrom(...changes),
      fc.nat(2880),
      (schedule, [zone, date], minutes) => {
        const now = Date.parse(date) + minutes * MINUTE;
        fc.pre(covers(schedule, toLocal(now, offsetIn(zone))));
        const {startedAt, endsAt} = stretchOf(schedule, now, offsetIn(zone));
        expect(startedAt).toBeLessThanOrEqual(now);
        expect(endsAt).toBeGreaterThan(now);
      },
    ),
    {numRuns: 500},
  );
});

test.each([
  ['a short night', 420, '2027-03-14T04:00', '2027-03-14T11:00'],
  ['a long night', 420, '2027-11-07T03:00', '2027-11-07T12:00'],
  ['a skipped end time', 150, '2027-03-14T04:00', '2027-03-14T07:00'],
  ['a repeated end time', 90, '2027-11-07T03:00', '2027-11-07T05:30'],
  ['its second coming', 90, '2027-11-07T06:10', '2027-11-07T06:30'],
])('daylight saving: %s', (name, endMinute, now, end) => {
  const stretch = stretchOf(
    daily(1320, endMinute),
    Date.parse(`${now}Z`),
    offsetIn('America/New_York'),
  );
  expect(iso(stretch.endsAt)).toBe(end);
});

test('a day with no midnight starts when the clock jumps', () => {
  expect(
    iso(
      fromLocal(
        Date.parse('2027-09-05') / DAY,
        0,
        offsetIn('America/Santiago'),
      ),
    ),
  ).toBe('2027-09-05T04:00');
});

test('Quiet Hours last until no schedule takes over', () => {
  const now = Date.parse('2027-01-05T19:00Z');
  expect(
    iso(
      currentQuietHours([daily(1080, 1320), daily(1320, 420)], now, UTC).endsAt,
    ),
  ).toBe('2027-01-06T07:00');
  expect(currentQuietHours([daily(0, 0)], now, UTC).endsAt).toBeNull();
  expect(currentQuietHours([daily(1320, 420)], now, UTC)).toBeNull();
});

test.each([
  [1, 720, '2027-01-05T12:00'],
  [1, 719, '2027-01-12T11:59'],
  [0, 60, '2027-01-11T01:00'],
])(
  'from Tuesday noon, weekday %i at minute %i is next on %s',
  (weekday, minute, expected) => {
    expect(
      iso(
        nextOccurrence({weekday, minute}, Date.parse('2027-01-05T12:00Z'), UTC),
      ),
    ).toBe(expected);
  },
);
