import {findStored} from '../../dev/replay/Look';
import {HOUR} from '../../src/Constants';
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

const SALE = {keyword: {text: 'sale'}};
const child = (key, text, fields) =>
  post(key, text, {groupKey: 'g', ...fields});
const summary = (text, fields) =>
  child('s', text, {isGroupSummary: true, ...fields});

test.each([
  [
    'an old lone summary that no rule hides',
    [SALE, summary('Rent'), after(60000), child('a', 'sale')],
    [],
    ['sale', 'Rent'],
  ],
  [
    'an old lone summary that Focus now hides',
    [summary('Rent'), after(60000), {focus: 25}, child('a', 'Hi')],
    [],
    ['Hi', 'Rent'],
  ],
  [
    'a summary that a pause let through',
    [
      BLOCK_CHAT,
      child('a', 'Hi'),
      {pause: 15},
      summary('Rent'),
      after(1000000),
      {phone: 'killApp'},
    ],
    ['s'],
    ['Hi'],
  ],
  [
    'a child still waiting to be saved',
    [
      SALE,
      {phone: 'failWrites'},
      child('a', 'sale'),
      summary('1 new'),
      {phone: 'heal'},
      after(HOUR),
    ],
    [],
    ['sale'],
  ],
  [
    'a summary before its child',
    [BLOCK_CHAT, summary('1 new'), child('a', 'Hi')],
    [],
    ['Hi'],
  ],
  [
    'a kill between the two',
    [BLOCK_CHAT, summary('1 new'), {phone: 'killApp'}, child('a', 'Hi')],
    [],
    ['Hi'],
  ],
  [
    'a kill after the child',
    [BLOCK_CHAT, child('a', 'Hi'), {phone: 'killApp'}, summary('1 new')],
    [],
    ['Hi'],
  ],
  [
    'a summary long before',
    [BLOCK_CHAT, summary('Rent'), after(3000), child('a', 'Hi')],
    [],
    ['Hi', 'Rent'],
  ],
  [
    'a summary long after',
    [BLOCK_CHAT, child('a', 'Hi'), after(3000), summary('Rent')],
    [],
    ['Rent', 'Hi'],
  ],
  [
    'an innocent summary after its hidden child',
    [SALE, child('a', 'sale'), summary('1 new')],
    [],
    ['sale'],
  ],
  [
    'an innocent summary before it',
    [SALE, summary('1 new'), child('a', 'sale')],
    [],
    ['sale'],
  ],
  [
    'the last child hidden later',
    [
      SALE,
      child('a', 'Hi'),
      summary('sale'),
      after(60000),
      child('a', 'sale!'),
    ],
    [],
    ['sale!'],
  ],
  [
    'a child that is a call',
    [{focus: 25}, child('a', 'Ring', {category: 'call'}), summary('1 new')],
    ['a', 's'],
    [],
  ],
  [
    'a withheld summary',
    [BLOCK_CHAT, child('a', 'Hi'), summary('?', {isRedacted: true})],
    ['s'],
    ['Hi'],
  ],
  [
    'a child that would not go',
    [
      BLOCK_CHAT,
      {phone: 'failCancels'},
      child('a', 'Hi'),
      {phone: 'heal'},
      summary('1 new'),
    ],
    ['a', 's'],
    ['Hi'],
  ],
  [
    'another app’s group of that name',
    [BLOCK_CHAT, summary('Mail', {packageName: 'app.mail'}), child('a', 'Hi')],
    ['s'],
    ['Hi'],
  ],
  [
    'a group caught up',
    [
      SALE,
      {phone: 'disconnect'},
      summary('1 new'),
      child('a', 'sale'),
      {phone: 'reconnect'},
    ],
    [],
    ['sale'],
  ],
  [
    'death before an emptied summary goes',
    [SALE, summary('1 new'), {phone: 'dieAfterNextCancel'}, child('a', 'sale')],
    [],
    ['sale'],
  ],
])('%s', async (name, steps, shade, texts) => {
  const phone = await story(steps);
  expect({shade: phone.shade(), texts: await phone.texts()}).toEqual({
    shade,
    texts,
  });
});

test('a child that arrives while its summary is being saved is not taken with it', async () => {
  const phone = await story([SALE]);
  phone.faults.before = call => {
    if (call === 'database.transact' && !phone.state.shade.has('a')) {
      phone.post(child('a', 'Interview').post);
    }
  };
  await phone.play(summary('Interview, sale'));
  expect(phone.shade()).toEqual(['s', 'a']);
  expect(await phone.entries()).toMatchObject([{isNotRemoved: true}]);
});

test('a group is brought back whole', async () => {
  const phone = await story([
    {schedule: {...NIGHT, bringBack: true}},
    setMode('quiet_only'),
    {at: '2027-01-05T23:00Z'},
    child('a', 'Hi'),
    summary('1 new'),
  ]);
  expect(phone.shade()).toEqual([]);
  await phone.play({at: '2027-01-06T07:00Z'});
  expect(phone.shade()).toEqual(['a', 's']);
  expect(await phone.texts()).toEqual(['Hi']);
});

test('no summary is cancelled in its first second', async () => {
  const phone = await story([SALE]);
  phone.post(summary('sale').post);
  phone.setTime(START + 1000);
  await phone.finishWork();
  expect(phone.shade()).toEqual(['s']);
  await phone.play(child('a', 'Interview'));
  expect([phone.shade(), await phone.texts()]).toEqual([['s', 'a'], []]);
});

describe('a summary’s lines', () => {
  const GYM = child('a', 'New classes start on Monday', {title: 'Gym'});
  const INBOX = summary('2 new', {
    lines: ['Gym: New classes start on Mon…', 'Landlord  Notice'],
  });

  test.each([
    ['after its child', [GYM, INBOX]],
    ['before its child', [INBOX, GYM]],
    ['before its child and a kill', [INBOX, KILL, GYM]],
    ['hours after its child', [GYM, after(3 * HOUR), KILL, INBOX]],
    ['again hours later', [GYM, INBOX, after(3 * HOUR), KILL, INBOX]],
  ])(
    'posted %s, only the one that no child had is saved, once',
    async (name, steps) => {
      const phone = await story([BLOCK_CHAT, ...steps]);
      const entries = await phone.entries();
      expect([phone.shade(), entries.length]).toEqual([[], 2]);
      expect(entries.flatMap(entry => entry.lines)).toEqual([
        'Landlord  Notice',
      ]);
    },
  );

  test('one is not taken for a child that merely has its words', async () => {
    const lines = ['Bank Payment received'];
    const phone = await story([
      BLOCK_CHAT,
      child('a', 'Payment not received', {title: 'Bank'}),
      summary('2 new', {lines}),
    ]);
    expect((await phone.entries())[0].lines).toEqual(lines);
  });

  test('a new line or message is saved though its group once had a chat', async () => {
    const messages = [{sender: 'Ida', text: 'In hospital', sentAt: START}];
    const phone = await story([
      BLOCK_CHAT,
      chatWith({groupKey: 'g'})('Hi'),
      after(HOUR),
      summary(null, {lines: ['Sam: Hi', 'Rent is due']}),
      after(2 * HOUR),
      summary(null, {messages}),
    ]);
    expect(await phone.entries()).toMatchObject([
      {messages},
      {lines: ['Rent is due']},
      {text: 'Hi'},
    ]);
  });

  test('that of a child which was let through is not stored', async () => {
    const phone = await story([
      SALE,
      GYM,
      {dismiss: 'a'},
      child('b', 'sale'),
      INBOX,
    ]);
    expect(findStored(phone, ['Gym', 'Landlord'])).toEqual(['Landlord']);
  });
});

test('a lone summary is not taken for a child of weeks ago', async () => {
  const phone = await story([
    BLOCK_CHAT,
    child('a', 'Rent is due'),
    after(500 * HOUR),
    summary('Final warning', {lines: ['Rent is due']}),
  ]);
  expect(await phone.texts()).toEqual(['Final warning', 'Rent is due']);
});
