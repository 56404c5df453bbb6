import fc from 'fast-check';
import {DAY} from '../../src/Constants';
import {
  clearHistory,
  deleteEntry,
  deleteMatching,
  undeleteEntry,
} from '../../src/store/history/Erasing';
import {countMatching} from '../../src/store/history/Queries';
import {after, BLOCK_CHAT, post, story} from '../support/Story';

const fileOf = phone =>
  Buffer.from(phone.database.exportFile()).toString('latin1');
const tokensIn = text =>
  [...new Set(text.toLowerCase().match(/secret\d+x/g))].sort();

test.each([
  ['delete', [{delete: 'secret1x'}]],
  ['Clear all', [{clear: true}]],
  ['retention', [after(31 * DAY), {phone: 'openApp'}]],
])(
  'after %s the text is not in the file, and the log is emptied',
  async (name, steps) => {
    const phone = await story([
      BLOCK_CHAT,
      post('secret2x', 'secret1x', {bigText: 'secret3x '.repeat(2000)}),
    ]);
    expect(tokensIn(fileOf(phone))).toHaveLength(3);
    const queries = [];
    phone.watch(
      (call, args) => call === 'database.query' && queries.push(args[0]),
    );
    await phone.play(...steps);
    expect(tokensIn(fileOf(phone))).toEqual([]);
    expect(queries).toContain('PRAGMA wal_checkpoint(TRUNCATE)');
  },
);

test('no mix of posts, repeats and deletions leaves deleted text in the file', async () => {
  const anyRound = fc.record({
    posts: fc.array(fc.nat(600), {minLength: 150, maxLength: 200}),
    doomed: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.noBias(anyRound), {minLength: 8, maxLength: 10}),
      async rounds => {
        const phone = await story([BLOCK_CHAT]);
        for (const {posts, doomed} of rounds) {
          posts.forEach(n =>
            phone.post(
              post(`${n}`, `secret${n}x `.repeat(1 + ((n * 7) % 40))).post,
            ),
          );
          await phone.settle();
          await phone.run(deleteMatching({search: `${doomed}`}));
          expect(tokensIn(fileOf(phone))).toEqual(
            tokensIn((await phone.texts()).join()),
          );
        }
        phone.database.close();
      },
    ),
    {numRuns: 20, endOnFailure: true},
  );
});

test('undo puts an entry back as it was, in its place', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {...post('{n}', '{n}', {lines: ['x']}), times: 3},
  ]);
  const before = await phone.entries();
  await phone.run(deleteEntry(before[0]));
  await phone.play(post('new', 'New'));
  await phone.run(undeleteEntry(before[0]));
  expect(await phone.entries()).toEqual([
    expect.objectContaining({text: 'New'}),
    ...before,
  ]);
});

test.each([
  ['Delete these', lastSeq => deleteMatching({search: 'sale', lastSeq})],
  ['Clear all', clearHistory],
])('%s spares what arrived after the count', async (name, erase) => {
  const phone = await story([
    BLOCK_CHAT,
    {...post('{n}', 'sale {n}'), times: 1200},
  ]);
  const {count, lastSeq} = await phone.run(countMatching({search: 'sale'}));
  await phone.play(post('late', 'late sale'));
  await phone.run(erase(lastSeq));
  expect(count).toBe(1200);
  expect(await phone.texts()).toEqual(['late sale']);
});

test('retention keeps an entry to the millisecond, and runs on each insert', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Old'),
    after(30 * DAY),
    post('b', 'Edge'),
  ]);
  expect(await phone.texts()).toEqual(['Edge', 'Old']);
  await phone.play(post('c', 'Past'));
  expect(await phone.texts()).toEqual(['Past', 'Edge']);
});

test('Clear all also drops rows that were waiting to be saved', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {phone: 'failWrites'},
    post('a', 'One'),
    {phone: 'heal'},
    {clear: true},
    post('b', 'Two'),
  ]);
  expect(await phone.texts()).toEqual(['Two']);
});

test('space comes back once most entries have expired', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {...post('{n}', 'secret{n}x'), times: 3000},
    after(20 * DAY),
    {...post('k{n}', 'secret0{n}x'), times: 300},
  ]);
  const size = fileOf(phone).length;
  await phone.play(after(31 * DAY), {phone: 'openApp'});
  expect(await phone.entries()).toHaveLength(300);
  expect(fileOf(phone).length).toBeLessThan(size / 4);
  await phone.run(deleteMatching({search: 'secret'}));
  expect(tokensIn(fileOf(phone))).toEqual([]);
});

test('a repeat that arrives as its row is being deleted is kept whole', async () => {
  const phone = await story([BLOCK_CHAT, post('a', 'Hello')]);
  const {lastSeq} = await phone.run(countMatching({}));
  phone.faults.before = call => {
    if (call === 'database.transact') {
      phone.faults.before = null;
      phone.run(deleteMatching({lastSeq}));
      return new Promise(resolve => setTimeout(resolve));
    }
  };
  await phone.play(post('a', 'Hello'));
  expect(await phone.texts()).toEqual(['Hello']);
});

test('a progress update leaves nothing of the text it replaces', async () => {
  const update = n => post('a', `secret${n}x`, {hasProgress: true});
  const phone = await story([BLOCK_CHAT, update(1), update(2)]);
  expect(tokensIn(fileOf(phone))).toEqual(['secret2x']);
});

test('a repeat that was waiting does not bring a deleted entry back', async () => {
  const one = post('a', 'One');
  const phone = await story([
    BLOCK_CHAT,
    one,
    {phone: 'failWrites'},
    one,
    {phone: 'heal'},
    {delete: 'One'},
    post('b', 'Two'),
  ]);
  expect(await phone.texts()).toEqual(['Two']);
});
