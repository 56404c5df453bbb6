import {DAY, HOUR} from '../../src/Constants';
import {
  findOpening,
  loadConversations,
  loadRecap,
} from '../../src/store/history/Conversations';
import {countToday, loadWeek} from '../../src/store/history/Days';
import {
  countUnread,
  markAllRead,
  markSeen,
} from '../../src/store/history/Unread';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  KILL,
  NIGHT,
  post,
  setMode,
  START,
  story,
} from '../support/Story';

test.each(['title', 'body', 'longer', 'sub', 'line', 'sender', 'said', 'chat'])(
  'a search finds %j',
  async search => {
    const fields = {
      title: 'Title',
      bigText: 'Longer',
      subText: 'Sub',
      lines: ['Line'],
      messages: [{sender: 'Sender', text: 'Said'}],
    };
    const phone = await story([BLOCK_CHAT, post('a', 'Body', fields)]);
    expect(await phone.texts({search})).toEqual(['Body']);
    expect(await phone.texts({search: `body ${search}`})).toEqual(['Body']);
    expect(await phone.texts({search: `"${search} body"`})).toEqual([]);
  },
);

test.each([
  ['jose', 'José', true],
  ['José', 'jose', true],
  ['καλημερα', 'Καλημέρα', true],
  ['lodz', 'Łódź', true],
  ['viet', 'Việt', true],
  ['“gate b”', 'Use Gate\nB', true],
  ['"gate b', 'Gate B', true],
  ['100%', '100% 🔥', true],
  ['1_0', '100', false],
  ['कम', 'काम', false],
  ['かき', 'かぎ', false],
  ['мои', 'мой', false],
])('a search for %j in %j: %j', async (search, text, isFound) => {
  const phone = await story([BLOCK_CHAT, post('a', text)]);
  expect(await phone.texts({search})).toEqual(isFound ? [text] : []);
});

test('the longest search runs, and a longer one is refused', async () => {
  const phone = await story([BLOCK_CHAT, post('a', 'Hi')]);
  const search = Array.from({length: 250}, (_, i) =>
    String.fromCharCode(0x4e00 + i),
  ).join(' ');
  expect(await phone.texts({search})).toEqual([]);
  await expect(phone.texts({search: `${search} x`})).rejects.toThrow(
    '500 characters',
  );
});

test('what is caught up is listed when it came, and kept from when it was hidden', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {phone: 'disconnect'},
    after(9 * HOUR),
    post('a', 'Evening'),
    after(20 * HOUR),
    {phone: 'reconnect'},
  ]);
  expect(await phone.run(countToday())).toBe(0);
  await phone.play(after(30 * DAY + 20 * HOUR));
  expect(await phone.entries()).toMatchObject([
    {listedAt: START + 9 * HOUR + 1, hiddenAt: START + 20 * HOUR},
  ]);
});

test('today and the week follow the time zone', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Noon'),
    after(4 * HOUR),
    post('b', 'Four'),
  ]);
  const look = async () => ({
    today: await phone.run(countToday()),
    week: (await phone.run(loadWeek())).days.map(
      day => day.counts.blocked ?? 0,
    ),
  });
  expect(await look()).toEqual({today: 2, week: [0, 0, 0, 0, 0, 0, 2]});
  await phone.play({zone: 'Asia/Tokyo'});
  expect(await look()).toEqual({today: 1, week: [0, 0, 0, 0, 0, 1, 1]});
});

test('the recap covers spells that have ended, until it is dismissed', async () => {
  const phone = await story([
    {schedule: NIGHT},
    setMode('quiet_only'),
    setMode('block', 'app.shop'),
    after(11 * HOUR),
    post('a', 'Quiet'),
    {focus: 25},
    post('b', 'Focused', {packageName: 'app.mail'}),
    post('c', 'Blocked', {packageName: 'app.shop'}),
  ]);
  const recapTexts = async () =>
    (await phone.run(loadRecap(5))).rows.map(row => row.entry.text);
  expect(await recapTexts()).toEqual([]);
  await phone.play({focus: 'stop'});
  expect(await recapTexts()).toEqual(['Focused']);
  await phone.run(markAllRead((await phone.run(loadRecap(5))).filter));
  expect([await recapTexts(), await phone.run(countUnread())]).toEqual([[], 2]);
  await phone.play(after(DAY), KILL);
  expect(await recapTexts()).toEqual(['Quiet']);
});

test('the recap has a row for each chat and for an app’s others, and shares what is unread', async () => {
  const say = chatWith();
  say('One', {sender: 'Ida'});
  const phone = await story([
    {focus: 25},
    say('Two'),
    post('b', 'Backup done'),
    say('Three'),
    {focus: 'stop'},
  ]);
  const {rows} = await phone.run(loadRecap(5));
  expect(rows).toMatchObject([
    {count: 3, senders: ['Sam', 'Ida'], entry: {text: 'Three'}},
    {count: 1, senders: []},
  ]);
  const opening = await phone.run(findOpening(rows[0].entry.thread));
  expect(opening.text).toBe('Two');
  await phone.run(markSeen([opening]));
  await phone.play(KILL);
  expect([
    (await phone.run(loadRecap(5))).count,
    await phone.run(countUnread()),
  ]).toEqual([2, 2]);
  expect(await phone.run(loadConversations(5))).toMatchObject([
    {count: 1, entry: {text: 'Three'}},
    {count: 1},
  ]);
});

test('the badge and the recap both count messages', async () => {
  const say = chatWith();
  ['One', 'Two'].forEach(text => say(text));
  const phone = await story([{focus: 25}, say('Three'), {focus: 'stop'}]);
  const {size} = await phone.run(loadRecap(1));
  expect([size, await phone.run(countUnread())]).toEqual([3, 3]);
});
