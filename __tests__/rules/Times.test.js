import {DAY} from '../../src/Constants';
import {createFormats, formatDuration} from '../../src/wording/Times';

const formatsFor = is24 =>
  createFormats(
    {utcOffset: () => 0, uses24Hours: () => is24},
    Date.parse('2027-01-05') / DAY,
  );

test.each([
  [0, '00:00', '12:00\u00a0AM'],
  [425, '07:05', '7:05\u00a0AM'],
  [720, '12:00', '12:00\u00a0PM'],
  [1439, '23:59', '11:59\u00a0PM'],
])('minute %i is %s or %s', (minute, long, short) => {
  expect([true, false].map(is24 => formatsFor(is24).minute(minute))).toEqual([
    long,
    short,
  ]);
});

test.each([
  ['2027-01-05T09:00Z', '09:00'],
  ['2027-01-04T09:00Z', '09:00 yesterday'],
  ['2027-01-01T09:00Z', '09:00 on Friday 1 January'],
  ['2026-12-31T09:00Z', '09:00 on Thursday 31 December 2026'],
])('%s reads %j', (instant, text) => {
  expect(formatsFor(true).moment(Date.parse(instant))).toBe(text);
});

test('durations', () => {
  expect([0, 1500, 3600, 3661].map(formatDuration)).toEqual([
    '00:00',
    '25:00',
    '60:00',
    '1:01:01',
  ]);
});
