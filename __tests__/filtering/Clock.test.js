import {findStored} from '../../dev/replay/Look';
import {DAY, HOUR, MINUTE} from '../../src/Constants';
import {loadRecap} from '../../src/store/history/Conversations';
import {countUnread} from '../../src/store/history/Unread';
import {
  after,
  BLOCK_CHAT,
  KILL,
  OPEN,
  post,
  START,
  story,
} from '../support/Story';

const YEARS = 1100 * DAY;
const SETTLED = [after(2 * DAY), OPEN, after(4 * DAY), OPEN];

describe.each([
  ['on the first day', [], 0],
  ['later', SETTLED, 4 * DAY],
])('%s', (name, start, now) => {
  test.each([[[YEARS]], [[-YEARS]], [[-YEARS, 0, -YEARS]], [[YEARS, -YEARS]]])(
    'a clock that is out by %j loses nothing',
    async errors => {
      const phone = await story([
        ...start,
        {focus: 'untilStopped'},
        post('a', 'Before'),
        ...errors.flatMap((error, i) => [
          after(now + error),
          post(`${i}`, 'During'),
          KILL,
          OPEN,
        ]),
        after(now + 10 * MINUTE),
        {focus: 'stop'},
      ]);
      const count = errors.length + 1;
      const entries = await phone.entries();
      expect(
        entries.filter(entry => entry.hiddenAt <= phone.clock.now()),
      ).toHaveLength(count);
      expect(await phone.run(countUnread())).toBe(count);
      expect((await phone.run(loadRecap(0))).count).toBe(count);
      await phone.play(after(now + 2 * DAY), OPEN, after(now + 4 * DAY), OPEN);
      expect(await phone.entries()).toHaveLength(count);
    },
  );
});

test('what was hidden under a clock that was ahead expires like the rest', async () => {
  const phone = await story([
    BLOCK_CHAT,
    after(YEARS),
    post('a', 'secret'),
    after(HOUR),
    after(32 * DAY),
    OPEN,
    after(34 * DAY),
    OPEN,
  ]);
  expect(findStored(phone, ['secret'])).toEqual([]);
});

test('setting the clock back restarts the wait for trust', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Kept'),
    ...[
      YEARS,
      YEARS + 20 * HOUR,
      YEARS + 10 * HOUR,
      YEARS + 30 * HOUR,
      HOUR,
    ].flatMap(time => [after(time), OPEN]),
  ]);
  expect(await phone.texts()).toEqual(['Kept']);
});

test('a rule made under a clock that was ahead does not stop catching up', async () => {
  const phone = await story([
    after(YEARS),
    post('a', 'Let through'),
    BLOCK_CHAT,
    after(HOUR),
    {phone: 'disconnect'},
    post('b', 'Missed'),
    {phone: 'reconnect'},
  ]);
  expect(phone.shade()).toEqual(['a']);
});

test('Focus keeps its length, and its reminder, when the clock is corrected', async () => {
  const phone = await story([
    after(YEARS),
    {focus: 25},
    after(0),
    post('a', 'Hi'),
  ]);
  expect(phone.shade()).toEqual([]);
  expect(phone.state.reminder.alarmAt).toBe(START + 25 * MINUTE);
  await phone.play(after(25 * MINUTE), post('b', 'Hi'));
  expect(phone.shade()).toEqual(['b']);
});

test('so does a pause', async () => {
  const phone = await story([
    BLOCK_CHAT,
    after(YEARS),
    {pause: 15},
    after(0),
    after(HOUR),
    post('a', 'Hi'),
  ]);
  expect(phone.shade()).toEqual([]);
});

test('a clock set back in mid-Focus adds nothing to it', async () => {
  const phone = await story([
    {focus: 60},
    after(50 * MINUTE),
    OPEN,
    after(MINUTE),
  ]);
  expect(phone.saved().focus.endsAt).toBe(START + 11 * MINUTE);
});

test('a dip after ten idle days does not age fresh entries', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {settings: {retention: 'd7'}},
    after(10 * DAY),
    post('a', 'One'),
    after(-YEARS),
    {phone: 'reboot'},
    post('b', 'Two'),
    after(10 * DAY + HOUR),
    OPEN,
  ]);
  expect(await phone.texts()).toEqual(['Two', 'One']);
});

test('a first reading that was wrong erases nothing', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Kept'),
    after(YEARS),
    {phone: 'loseValues'},
    after(HOUR),
    {settings: {retention: 'd30'}},
    KILL,
  ]);
  expect(await phone.texts()).toEqual(['Kept']);
});
