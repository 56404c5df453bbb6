import {DAY, HOUR, MINUTE} from '../../src/Constants';
import {after, BLOCK_CHAT, post, setMode, START, story} from '../support/Story';

const HELLO = post('a', 'Hello');
const counts = async phone =>
  (await phone.entries()).map(entry => [entry.text, entry.repeatCount]);

test('the hour runs from the last sighting, and survives a kill', async () => {
  const phone = await story([
    BLOCK_CHAT,
    HELLO,
    after(50 * MINUTE),
    HELLO,
    {phone: 'killApp'},
    after(100 * MINUTE),
    HELLO,
  ]);
  expect(await phone.entries()).toMatchObject([
    {
      repeatCount: 3,
      postedAt: START + 1,
      lastPostedAt: START + 100 * MINUTE + 1,
    },
  ]);
  await phone.play(after(161 * MINUTE), HELLO);
  expect(await counts(phone)).toEqual([
    ['Hello', 1],
    ['Hello', 3],
  ]);
});

test('a repeat finds its row past other messages, and moves it to the top', async () => {
  const phone = await story([BLOCK_CHAT, HELLO, post('a', 'Other'), HELLO]);
  expect(await counts(phone)).toEqual([
    ['Hello', 2],
    ['Other', 1],
  ]);
});

test.each([
  [{key: 'b'}],
  [{title: 'x'}],
  [{subText: 'x'}],
  [{lines: ['x']}],
  [{messages: [{sender: 'x', text: 'Hello'}]}],
  [{hasProgress: true}],
])('a post that differs by %j has its own row', async fields => {
  const phone = await story([BLOCK_CHAT, HELLO, post('a', 'Hello', fields)]);
  expect(await phone.entries()).toHaveLength(2);
});

test('the latest post delivered again changes nothing, whatever its text', async () => {
  const phone = await story([
    BLOCK_CHAT,
    HELLO,
    post('p', '1%', {hasProgress: true}),
  ]);
  const events = [
    HELLO,
    post('p', '2%', {hasProgress: true}),
    post('o', 'a\u0000b\ud83d 🔥'),
  ].map(step => phone.post(step.post));
  await phone.settle();
  const before = await phone.entries();
  events.forEach(phone.deliver);
  await phone.settle();
  expect(await phone.entries()).toEqual(before);
  expect(await counts(phone)).toEqual([
    ['ab 🔥', 1],
    ['2%', 2],
    ['Hello', 2],
  ]);
});

test('a repeat that another rule hides is a new entry', async () => {
  const phone = await story([{focus: 25}, HELLO]);
  const [first] = await phone.entries();
  await phone.play(BLOCK_CHAT, HELLO);
  expect(await phone.entries()).toMatchObject([
    {reason: 'blocked', repeatCount: 1},
    first,
  ]);
});

describe('progress', () => {
  const update = text => post('a', text, {hasProgress: true});

  test('keeps the earlier texts that differ in more than digits', async () => {
    const texts = [
      'PIN is 4821',
      '9.5 km away',
      '12 km away',
      'In 10 min',
      'In 2 min',
    ];
    const phone = await story([BLOCK_CHAT, ...texts.map(update)]);
    expect(await phone.entries({search: '4821'})).toMatchObject([
      {text: 'In 2 min', earlierTexts: ['PIN is 4821', '12 km away']},
    ]);
  });

  test('goes on in a new entry once one is full', async () => {
    const texts = Array.from({length: 150}, (_, i) => 'x'.repeat(i + 1));
    const entries = await (
      await story([BLOCK_CHAT, ...texts.map(update)])
    ).entries();
    expect(entries).toHaveLength(2);
    expect(
      entries.reverse().flatMap(each => [...each.earlierTexts, each.text]),
    ).toEqual(texts);
  });
});

test('a persistent notification stays away, in one row, however late it returns', async () => {
  const playing = text => post('a', text, {isOngoing: true});
  const phone = await story([
    BLOCK_CHAT,
    {settings: {filterOngoing: true}},
    playing('One'),
    playing('Two'),
    after(16 * MINUTE),
    after(5 * HOUR),
  ]);
  expect(phone.shade()).toEqual([]);
  expect(await phone.entries()).toMatchObject([
    {text: 'Two', earlierTexts: ['One'], repeatCount: 1, hiddenAt: START + 1},
  ]);
  await phone.play(setMode('allow'), after(6 * HOUR));
  expect(phone.shade()).toEqual(['a']);
});

test('a snooze that never came back does not let later text take its row', async () => {
  const status = text => post('a', text, {isOngoing: true});
  const phone = await story([
    BLOCK_CHAT,
    {settings: {filterOngoing: true}},
    status('Code 4411'),
  ]);
  phone.state.snoozed.clear();
  await phone.play(after(7 * DAY), status('Code 9000'));
  expect(await phone.texts()).toEqual(['Code 9000', 'Code 4411']);
});

test.each([-MINUTE, MINUTE])(
  'an update is kept after the clock goes back to %i',
  async time => {
    const update = text => post('a', text, {hasProgress: true});
    const phone = await story([
      BLOCK_CHAT,
      update('1%'),
      after(5 * MINUTE),
      update('2%'),
      after(time),
      update('3%'),
    ]);
    expect(await counts(phone)).toEqual([['3%', 3]]);
  },
);

describe('limits', () => {
  const chat = length =>
    Array.from({length}, (_, i) => ({sender: 'A', text: `${i}`}));

  test('content at the limits is kept whole', async () => {
    const fields = {bigText: 'x'.repeat(20000), messages: chat(100)};
    const phone = await story([BLOCK_CHAT, post('a', 'Hi', fields)]);
    expect(await phone.entries()).toMatchObject([{...fields, isCut: false}]);
  });

  test('past them it is cut between characters, keeps the newest messages, and is marked', async () => {
    const phone = await story([
      BLOCK_CHAT,
      post('a', `x${'🔥'.repeat(500000)}`),
      post('b', 'Hi', {messages: chat(101)}),
    ]);
    expect(await phone.entries()).toMatchObject([
      {messages: chat(101).slice(1), isCut: true},
      {text: `x${'🔥'.repeat(9999)}`, isCut: true},
    ]);
  });
});
