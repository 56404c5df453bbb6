import {WEEKDAYS, WEEKEND} from '../../src/Constants';
import {nameChat} from '../../src/rules/Parts';
import {quietWeek} from '../../src/rules/QuietWeek';
import {bodyOf, lastLineOf, nameEntry} from '../../src/wording/Entries';
import {createEvent} from '../../test/PhoneState';

test.each([
  ['Paid 25', 'Paid 250 last month', 2],
  ['Paid 25', 'Paid 25.90', 2],
  ['Paid 25', 'Paid 25. Thank you', 1],
])(
  'the text %j with the big text %j makes %i paragraphs',
  (text, bigText, count) => {
    expect(bodyOf(createEvent({text, bigText}))).toHaveLength(count);
  },
);

test.each([
  ['Campers (12 messages): Sam', 'Campers'],
  ['Campers (3)', 'Campers'],
  ['Class of (2009)', 'Class of (2009)'],
  [null, 'Sam'],
])('a chat titled %j is named %j', (title, name) => {
  expect(nameChat(createEvent({title, messages: [{sender: 'Sam'}]}))).toBe(
    name,
  );
});

test('a group’s last line has its sender and its text', () => {
  const messages = [{sender: 'Sam', text: 'The coach is running late'}];
  const entry = createEvent({key: 'a', title: 'Campers', messages});
  expect(lastLineOf(entry)).toBe('Sam: The coach is running late');
  expect(nameEntry(entry)).toBe('Sam: The coach is runnin…');
});

test('the quiet week shows the Monday morning that evenings and weekends leave open', () => {
  const [monday, tuesday] = quietWeek([
    {enabled: true, days: WEEKDAYS, startMinute: 1080, endMinute: 480},
    {enabled: true, days: WEEKEND, startMinute: 0, endMinute: 0},
  ]);
  expect(monday).toEqual([{from: 1080, to: 1440}]);
  expect(tuesday).toEqual([
    {from: 0, to: 480},
    {from: 1080, to: 1440},
  ]);
});
