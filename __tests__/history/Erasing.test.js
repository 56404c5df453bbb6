import {findStored} from '../../dev/replay/Look';
import {DAY} from '../../src/Constants';
import {changeSettings} from '../../src/store/edits/Settings';
import {
  loadConversations,
  loadRecap,
} from '../../src/store/history/Conversations';
import {
  clearHistory,
  deleteEntry,
  deleteMatching,
} from '../../src/store/history/Erasing';
import {
  countExpiring,
  countForDeleting,
  countMatching,
  loadAppTotals,
  loadEntry,
} from '../../src/store/history/Queries';
import {countUnread} from '../../src/store/history/Unread';
import {after, BLOCK_CHAT, OPEN, post, story} from '../support/Story';

const HELLO = post('a', 'Hello');
const update = text => post('a', text, {hasProgress: true});

describe('undo', () => {
  const deleteFirst = async steps => {
    const phone = await story([BLOCK_CHAT, ...steps]);
    const before = await phone.entries();
    return {phone, before, undo: await phone.run(deleteEntry(before[0]))};
  };

  test('puts an entry back as it was, in its place', async () => {
    const {phone, before, undo} = await deleteFirst([
      {...post('{n}', '{n}', {lines: ['x']}), times: 3},
    ]);
    await phone.play(post('new', 'New'));
    await phone.run(undo);
    expect(await phone.entries()).toEqual([
      expect.objectContaining({text: 'New'}),
      ...before,
    ]);
  });

  test.each([
    ['repeated', HELLO, HELLO, {text: 'Hello', repeatCount: 2}],
    [
      'was updated',
      update('PIN 4821'),
      update('Here'),
      {text: 'Here', earlierTexts: ['PIN 4821']},
    ],
  ])(
    'gives one entry if it has %s since',
    async (name, first, second, entry) => {
      const {phone, undo} = await deleteFirst([first]);
      await phone.play(second);
      await phone.run(undo);
      expect(await phone.entries()).toMatchObject([entry]);
    },
  );

  test('brings back the text that was deleted, not what the screen had', async () => {
    const phone = await story([BLOCK_CHAT, update('1%')]);
    const [stale] = await phone.entries();
    await phone.play(update('2%'));
    await phone.run(await phone.run(deleteEntry(stale)));
    expect(await phone.texts()).toEqual(['2%']);
  });

  test.each([after(31 * DAY), {clear: true}])(
    'gives none after %j',
    async step => {
      const {phone, undo} = await deleteFirst([HELLO]);
      await phone.play(step);
      await expect(phone.run(undo)).rejects.toThrow('expired or been cleared');
      expect(findStored(phone, ['Hello'])).toEqual([]);
    },
  );
});

test.each([
  ['Delete these', upTo => deleteMatching({search: 'sale', upTo})],
  ['Clear all', clearHistory],
])(
  '%s spares what arrived or repeated after the count',
  async (name, erase) => {
    const phone = await story([
      BLOCK_CHAT,
      {...post('{n}', 'sale {n}'), times: 1200},
    ]);
    const {count, upTo} = await phone.run(countForDeleting({search: 'sale'}));
    await phone.play(post('late', 'late sale'), post('1', 'sale 1'));
    await phone.run(erase(upTo));
    await phone.play(post('next', 'Next'));
    expect(count).toBe(1200);
    expect(await phone.texts()).toEqual(['Next', 'sale 1', 'late sale']);
  },
);

test('an entry leaves every list and count the millisecond that it expires', async () => {
  const phone = await story([{focus: 25}, HELLO]);
  const [{seq}] = await phone.entries();
  const sightings = async () => [
    (await phone.entries({search: 'hello'})).length,
    await phone.run(countMatching({})),
    await phone.run(countUnread()),
    (await phone.run(loadRecap(5))).count,
    (await phone.run(loadConversations(5))).length,
    (await phone.run(loadAppTotals())).length,
    Number(Boolean(await phone.run(loadEntry(seq)))),
  ];
  await phone.play(after(30 * DAY + 1));
  expect(await sightings()).toEqual(Array(7).fill(1));
  await phone.play(after(30 * DAY + 2));
  expect(await sightings()).toEqual(Array(7).fill(0));
});

describe('a shorter retention', () => {
  const TWO_DAYS = [
    BLOCK_CHAT,
    HELLO,
    after(DAY),
    post('b', 'Later'),
    after(7.5 * DAY),
  ];

  test('reports what it deleted, not what it would have', async () => {
    const phone = await story(TWO_DAYS);
    expect(await phone.run(countExpiring('d7'))).toBe(1);
    await phone.play(after(8.5 * DAY));
    expect(await phone.run(changeSettings({retention: 'd7'}))).toBe(2);
  });

  test('says so if it could not, and erases later', async () => {
    const phone = await story([...TWO_DAYS, {phone: 'failWrites'}]);
    await expect(phone.run(changeSettings({retention: 'd7'}))).rejects.toThrow(
      'Nothing could be deleted yet',
    );
    await phone.play({phone: 'heal'}, OPEN, after(9 * DAY), OPEN);
    expect(findStored(phone, ['Hello'])).toEqual([]);
  });
});
