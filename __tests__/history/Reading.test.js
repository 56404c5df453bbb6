import fc from 'fast-check';
import {DAY, HOUR, REASON} from '../../src/Constants';
import {toEntry} from '../../src/rules/Entries';
import {foldText} from '../../src/rules/Folding';
import {keepEntries} from '../../src/store/filtering/Hiding';
import {
  countMatching,
  countToday,
  loadAppTotals,
  loadEntries,
  loadWeek,
} from '../../src/store/history/Queries';
import {
  countUnseen,
  dismissRecap,
  loadRecap,
  markHistorySeen,
} from '../../src/store/history/Unseen';
import {createEvent} from '../../test/PhoneState';
import {
  after,
  BLOCK_CHAT,
  NIGHT,
  post,
  setMode,
  START,
  story,
} from '../support/Story';

const anyText = maxLength =>
  fc.string({unit: fc.constantFrom(..."abAß é%_'*?[\\🔥"), maxLength});
const anyApp = fc.constantFrom('x', 'y', "z'");
const anyReason = fc.constantFrom(...Object.values(REASON));
const anyInstant = fc.nat(20).map(time => START + time);

describe('with 400 mixed entries', () => {
  const rows = fc.sample(
    fc.record({
      packageName: anyApp,
      reason: anyReason,
      hiddenAt: anyInstant,
      text: anyText(12),
    }),
    400,
  );
  let phone;

  beforeAll(async () => {
    phone = await story();
    const entries = rows.map(({reason, hiddenAt, ...fields}, i) =>
      toEntry(
        createEvent({key: `${i}`, postedAt: hiddenAt, ...fields}),
        {step: reason},
        hiddenAt,
        null,
      ),
    );
    await phone.run(keepEntries(entries));
  });

  test('any filter gives what filtering the whole list would', async () => {
    const spans = fc.uniqueArray(
      fc.record({reason: anyReason, from: anyInstant, before: anyInstant}),
      {selector: span => span.reason},
    );
    const anyFilter = fc.record(
      {search: anyText(3), packageName: anyApp, reason: anyReason, spans},
      {requiredKeys: []},
    );
    await fc.assert(
      fc.asyncProperty(anyFilter, async filter => {
        const expected = rows
          .map((row, i) => ({...row, key: `${i}`}))
          .filter(
            ({text, packageName, reason, hiddenAt}) =>
              [text, packageName].some(field =>
                foldText(field).includes(foldText(filter.search ?? '')),
              ) &&
              packageName === (filter.packageName ?? packageName) &&
              reason === (filter.reason ?? reason) &&
              (filter.spans?.some(
                span =>
                  span.reason === reason &&
                  hiddenAt >= span.from &&
                  hiddenAt < span.before,
              ) ??
                true),
          )
          .sort((a, b) => b.hiddenAt - a.hiddenAt || b.key - a.key);
        const found = await phone.entries(filter);
        expect(found.map(entry => entry.notificationKey)).toEqual(
          expected.map(row => row.key),
        );
        expect((await phone.run(countMatching(filter))).count).toBe(
          expected.length,
        );
      }),
      {numRuns: 200},
    );
  });

  test('the totals count each app', async () => {
    const totals = await phone.run(loadAppTotals());
    expect(totals).toHaveLength(3);
    totals.forEach(({packageName, count}) =>
      expect(rows.filter(row => row.packageName === packageName)).toHaveLength(
        count,
      ),
    );
  });

  test.each([
    [{}],
    [{packageName: 'x'}],
    [{reason: 'focus'}],
    [{packageName: 'x', reason: 'focus'}],
  ])(
    'a deep page of %j seeks in an index, and neither scans nor sorts',
    async filter => {
      const plans = [];
      const unwatch = phone.watch((call, [sql, values]) =>
        plans.push(
          ...phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, values),
        ),
      );
      await phone.run(
        loadEntries({...filter, below: {hiddenAt: START + 5, seq: 9}}),
      );
      unwatch();
      const plan = plans.map(step => step.detail).join('\n');
      expect(plan).toMatch(/SEARCH entries USING INDEX .*hiddenAt<\?/);
      expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
    },
  );
});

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
    expect(await phone.texts({search: `${search} body`})).toEqual([]);
  },
);

test('today and the week follow the time zone', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Noon'),
    after(4 * HOUR),
    post('b', 'Four'),
  ]);
  const look = async () => ({
    today: (await phone.run(countToday())).count,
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
    phone.texts({spans: (await phone.run(loadRecap())).spans});
  expect(await recapTexts()).toEqual([]);
  await phone.play({focus: 'stop'});
  const recap = await phone.run(loadRecap());
  expect(recap.apps).toEqual([
    {packageName: 'app.mail', label: 'Mail', count: 1},
  ]);
  await phone.run(dismissRecap(recap.spans));
  expect(await recapTexts()).toEqual([]);
  await phone.play(after(DAY), {phone: 'killApp'});
  expect(await recapTexts()).toEqual(['Quiet']);
});

test('entries are new until History has been seen', async () => {
  const phone = await story([BLOCK_CHAT, post('a', 'One'), post('b', 'Two')]);
  expect(await phone.run(countUnseen())).toBe(2);
  await phone.run(markHistorySeen());
  await phone.play(post('c', 'Three'));
  expect(await phone.run(countUnseen())).toBe(1);
});
