import {findStored} from '../../dev/replay/Look';
import {DAY, HOUR, REMOVAL, SIGNAL} from '../../src/Constants';
import {readChat} from '../../src/rules/Chats';
import {EMPTY_LEDGER} from '../../src/rules/Ledgers';
import {putLedgers} from '../../src/services/history/StoredLedgers';
import {createEvent} from '../../test/PhoneState';
import {
  after,
  chatWith,
  KILL,
  NIGHT,
  OPEN,
  post,
  setMode,
  START,
  story,
} from '../support/Story';

const FOCUS = {focus: 'untilStopped'};
const SALE = {keyword: {text: 'sale'}};
const OFF = {phone: 'disconnect'};
const ON = {phone: 'reconnect'};
const untimed = (...texts) =>
  post('a', texts.at(-1), {
    messages: texts.map(text => ({sender: 'Sam', text})),
  });

test('a chat of 150 is kept once each, through kills', async () => {
  const say = chatWith();
  const texts = Array.from({length: 150}, (_, i) => `Message ${i}`);
  const phone = await story([
    FOCUS,
    ...texts.flatMap((text, i) => (i % 20 ? say(text) : [say(text), KILL])),
  ]);
  expect(await phone.messages()).toEqual(texts);
  expect(await phone.texts({search: '"message 40"'})).toEqual(['Message 40']);
});

test.each([
  ['deleted', [{delete: 'Code 4471'}]],
  ['cleared', [{clear: true}, KILL]],
  [
    'expired',
    [
      {settings: {retention: 'd7'}},
      after(8 * DAY),
      OPEN,
      after(10 * DAY),
      KILL,
    ],
  ],
])('a message that was %s is not saved again', async (name, steps) => {
  const say = chatWith();
  const phone = await story([FOCUS, say('Code 4471'), ...steps, say('Bye')]);
  expect(await phone.messages()).toEqual(['Bye']);
  expect(findStored(phone, ['4471'])).toEqual([]);
});

test('a late or an edited message is new', async () => {
  const carrying = (...pairs) =>
    post('a', pairs.at(-1)[0], {
      messages: pairs.map(([text, sentAt]) => ({sender: 'Sam', text, sentAt})),
    });
  const phone = await story([
    FOCUS,
    carrying(['At 5', 20], ['Ok', 30]),
    carrying(['Late', 10], ['At 5', 20], ['Ok', 30]),
    KILL,
    carrying(['Late', 10], ['At 6', 20], ['Ok', 30]),
  ]);
  expect(await phone.messages()).toEqual(['At 5', 'Ok', 'Late', 'At 6']);
  expect(await phone.texts()).toEqual([null, null, 'Ok']);
});

test('a chat is known by its profile, app and id, whatever its key', async () => {
  const {post: first} = chatWith()('Hi');
  const phone = await story([
    FOCUS,
    ...[
      {},
      {key: 'b'},
      {key: 'c', profile: '10'},
      {key: 'd', conversationId: 'other'},
    ].map(fields => ({post: {...first, ...fields}})),
  ]);
  expect(phone.shade()).toEqual([]);
  expect(await phone.entries()).toMatchObject([
    {conversationId: 'other'},
    {profile: '10'},
    {notificationKey: 'a'},
  ]);
});

test.each([
  [[['A'], ['A', 'B'], ['B', 'C']], 'ABC'],
  [[['Y'], ['Y', 'Y'], ['Y', 'Y', 'Y']], 'YYY'],
  [[['A'], ['B'], ['A']], 'ABA'],
  [
    [
      ['A', 'B'],
      ['B', 'A'],
    ],
    'ABA',
  ],
])('with no times, %j is kept as %s', async (posts, kept) => {
  const phone = await story([
    FOCUS,
    ...posts.flatMap(texts => [untimed(...texts), KILL]),
  ]);
  expect((await phone.messages()).join('')).toBe(kept);
});

test('with no times, an identical post is a repeat', async () => {
  const phone = await story([
    FOCUS,
    untimed('A'),
    untimed('A', 'B'),
    KILL,
    untimed('A', 'B'),
  ]);
  expect(await phone.entries()).toMatchObject([
    {messages: [{text: 'B'}], repeatCount: 2},
    {messages: [{text: 'A'}], repeatCount: 1},
  ]);
  await phone.play({delete: 'B'}, untimed('A', 'B'));
  expect(await phone.messages()).toEqual(['A']);
});

test('with no times, the same word after the owner’s reply is new', async () => {
  const [yes, own] = [
    {sender: 'Sam', text: 'Yes'},
    {text: 'Sure?', isOwn: true},
  ];
  const phone = await story([
    FOCUS,
    ...[[yes], [yes, own], [own, yes]].flatMap(messages => [
      post('a', null, {messages}),
      KILL,
    ]),
  ]);
  expect(await phone.messages()).toEqual(['Yes', 'Yes']);
});

test('with no times, a kill brings back no deleted message', async () => {
  const phone = await story([
    untimed('Read'),
    {dismiss: 'a'},
    FOCUS,
    untimed('Read', '4471'),
    {delete: '4471'},
    KILL,
    untimed('Read', '4471', 'Next'),
  ]);
  expect(await phone.messages()).toEqual(['Read', 'Next']);
});

test('a chat that goes on showing keeps its marks past 30 days', async () => {
  const say = chatWith();
  const phone = await story([
    FOCUS,
    say('4471'),
    {delete: '4471'},
    {focus: 'stop'},
    ...[20, 33, 35].flatMap(day => [after(day * DAY), say(`Day ${day}`)]),
    KILL,
    FOCUS,
    say('Last'),
  ]);
  expect(await phone.messages()).toEqual([
    'Day 20',
    'Day 33',
    'Day 35',
    'Last',
  ]);
});

test('the owner’s words are never saved', async () => {
  const say = chatWith();
  const own = {sender: null, isOwn: true};
  const phone = await story([FOCUS, say('Mine first', own)]);
  expect(phone.shade()).toEqual(['a']);
  say('Theirs');
  await phone.play(say('Mine last', own));
  expect(await phone.entries()).toMatchObject([
    {text: null, messages: [{text: 'Theirs'}]},
  ]);
  expect(findStored(phone, ['Mine'])).toEqual([]);
});

test('what shows is still protected after a kill', async () => {
  const say = chatWith();
  const phone = await story([SALE, say('In hospital'), KILL, say('Shoe sale')]);
  expect(phone.shade()).toEqual(['a']);
});

test('a chat that the owner snoozed shows on its return, even in Focus', async () => {
  const phone = await story([chatWith()('Hi')]);
  const event = phone.state.shade.get('a');
  phone.state.shade.clear();
  phone.state.snoozed.set('a', {event, returnsAt: START + HOUR});
  phone.signal(SIGNAL.REMOVED, {event, reason: REMOVAL.SNOOZED});
  await phone.play(FOCUS, after(HOUR));
  expect(phone.shade()).toEqual(['a']);
});

describe('a chat found in the shade', () => {
  const at = time => ({sentAt: START + time});

  test('is hidden if each unsaved message was missed', async () => {
    const say = chatWith();
    const phone = await story([
      FOCUS,
      say('One'),
      OFF,
      after(HOUR),
      say('Two', at(HOUR)),
      ON,
    ]);
    expect([phone.shade(), await phone.messages()]).toEqual([
      [],
      ['One', 'Two'],
    ]);
  });

  test('stays if one came before the rule', async () => {
    const say = chatWith();
    const phone = await story([
      OFF,
      say('One'),
      after(HOUR),
      FOCUS,
      say('Two', at(HOUR)),
      ON,
    ]);
    expect([phone.shade(), await phone.messages()]).toEqual([['a'], []]);
  });

  test('stays if one came before Quiet Hours began', async () => {
    const say = chatWith();
    const phone = await story([
      {schedule: NIGHT},
      setMode('quiet_only'),
      OFF,
      say('Day'),
      after(11 * HOUR),
      say('Night', at(11 * HOUR)),
      ON,
    ]);
    expect(phone.shade()).toEqual(['a']);
  });
});

test.each([START, null])(
  'what is stored of a code sent at %j fits many others',
  sentAt => {
    const stored = code => {
      const event = createEvent({
        text: `Code ${code}`,
        messages: [{sender: 'Sam', text: `Code ${code}`, sentAt}],
      });
      return putLedgers([
        [
          'chat',
          readChat(event, EMPTY_LEDGER, {}).ledgerAfter({isSaved: true}),
        ],
      ]).rows.join();
    };
    const wanted = stored(44719);
    const codes = Array.from({length: 50000}, (_, i) => 10000 + i);
    expect(
      codes.filter(code => stored(code) === wanted).length,
    ).toBeGreaterThan(5);
  },
);

test('only hidden messages’ marks are stored, the latest 100, for 30 days', async () => {
  const say = chatWith();
  const phone = await story([say('Shown'), {dismiss: 'a'}]);
  const counts = () =>
    phone.database
      .query('SELECT marks FROM ledgers')
      .map(row => JSON.parse(row.marks).at(-1).length);
  expect(counts()).toEqual([]);
  await phone.play(FOCUS, say('Hidden'));
  expect(counts()).toEqual([1]);
  await phone.play(...Array.from({length: 120}, (_, i) => say(`${i}`)));
  expect(counts()).toEqual([100]);
  await phone.play(after(31 * DAY), OPEN, after(33 * DAY), OPEN);
  expect(counts()).toEqual([]);
});
