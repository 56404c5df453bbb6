import fc from 'fast-check';
import initSqlJs from 'sql.js';
import oldSql from 'sql.js-3.15';
import {HOUR, MINUTE, REASON, SPELL_REASONS} from '../../src/Constants';
import {hide} from '../../src/rules/Decision';
import {toEntry} from '../../src/rules/Entries';
import {foldForSearch, searchTerms} from '../../src/rules/Search';
import {SEARCH_SLICE} from '../../src/services/history/Reading';
import {putEntries} from '../../src/services/history/Rows';
import {skipSlots} from '../../src/services/history/Texts';
import {
  loadConversations,
  loadRecap,
} from '../../src/store/history/Conversations';
import {
  countMatching,
  loadAppTotals,
  loadEntries,
} from '../../src/store/history/Queries';
import {markAllRead} from '../../src/store/history/Unread';
import {createDatabase} from '../../test/Database';
import {createEvent} from '../../test/PhoneState';
import {after, chatWith, post, START, story} from '../support/Story';

const anyText = maxLength =>
  fc.string({unit: fc.constantFrom(...'abAß é%_\'"*?[\\🔥'), maxLength});
const anyApp = fc.constantFrom('x', 'y', "z'");
const anyReason = fc.constantFrom(...Object.values(REASON));
const anyInstant = fc.nat(20).map(step => START - step * 30 * MINUTE);

const ROWS = fc.sample(
  fc.record({
    packageName: anyApp,
    reason: anyReason,
    postedAt: anyInstant,
    lag: fc.nat(1),
    isUnread: fc.boolean(),
    text: anyText(12),
  }),
  400,
);
const ENTRIES = ROWS.map(({reason, lag, isUnread, ...fields}, i) => {
  const now = fields.postedAt + lag * HOUR;
  return {
    ...toEntry(createEvent({key: `${i}`, ...fields}), hide(reason).cause, {
      now,
      hiddenAt: now,
    }),
    isUnread,
  };
});

const passes = (
  entry,
  {
    search,
    packageName,
    packages,
    reason,
    reasons,
    except = [],
    isUnread,
    from = 0,
  },
) =>
  searchTerms(search).every(term =>
    [entry.text, entry.appLabel].some(field =>
      foldForSearch(field).includes(term),
    ),
  ) &&
  (!packageName || entry.packageName === packageName) &&
  (!packages || packages.includes(entry.packageName)) &&
  (!reason || entry.reason === reason) &&
  (!reasons || reasons.includes(entry.reason)) &&
  entry.isUnread === (isUnread ?? entry.isUnread) &&
  entry.listedAt >= from &&
  !except.some(
    spell => spell.reason === entry.reason && entry.hiddenAt >= spell.from,
  );

const keysOf = entries => entries.map(entry => entry.notificationKey);

// Android 8 has SQLite 3.18.
describe.each([
  ['today’s SQLite', initSqlJs],
  ['SQLite 3.15', () => oldSql],
])('on %s, with 400 entries in ten search slices', (name, loadSql) => {
  let phone;

  beforeAll(async () => {
    phone = await story([], {database: createDatabase(await loadSql())});
    for (let i = 0; i < 10; i += 1) {
      phone.database.transact([
        skipSlots(i * SEARCH_SLICE),
        ...putEntries(ENTRIES.slice(i * 40, i * 40 + 40)),
      ]);
    }
  });

  test('any filter gives what filtering the whole list would', async () => {
    const anyFilter = fc
      .record({
        search: anyText(3),
        packageName: anyApp,
        packages: fc.uniqueArray(anyApp),
        reason: anyReason,
        reasons: fc.uniqueArray(anyReason),
        except: fc.array(fc.record({reason: anyReason, from: anyInstant}), {
          maxLength: 2,
        }),
        isUnread: fc.boolean(),
        from: anyInstant,
      })
      .chain(all =>
        fc
          .subarray(Object.entries(all), {maxLength: 4})
          .map(Object.fromEntries),
      );
    await fc.assert(
      fc.asyncProperty(anyFilter, async filter => {
        const expected = ENTRIES.filter(entry => passes(entry, filter))
          .reverse()
          .sort((a, b) => b.listedAt - a.listedAt || b.hiddenAt - a.hiddenAt);
        expect(keysOf(await phone.entries(filter))).toEqual(keysOf(expected));
        expect(await phone.run(countMatching(filter))).toBe(expected.length);
      }),
      {numRuns: 300, examples: [[{search: 'a'}], [{packages: ['x']}]]},
    );
  });

  test('the overviews count each app', async () => {
    const countOf = filter =>
      ENTRIES.filter(entry => passes(entry, filter)).length;
    const totals = await phone.run(loadAppTotals());
    const threads = await phone.run(loadConversations(9));
    expect([totals.length, threads.length]).toEqual([3, 3]);
    totals.forEach(({packageName, count}) =>
      expect(count).toBe(countOf({packageName})),
    );
    threads.forEach(({entry: {packageName}, count}) =>
      expect(count).toBe(countOf({packageName, isUnread: true})),
    );
    expect((await phone.run(loadRecap(9))).count).toBe(
      countOf({reasons: SPELL_REASONS, isUnread: true}),
    );
  });

  test.each([
    [{}],
    [{packageName: 'x'}],
    [{reason: 'focus'}],
    [{packageName: 'x', reason: 'focus'}],
    [{thread: 1}],
    [{isUnread: true}],
  ])(
    'a deep page of %j seeks in an index, and neither scans nor sorts',
    async filter => {
      const plans = [];
      const unwatch = phone.watch((call, [sql, values]) =>
        plans.push(
          ...phone.database.query(`EXPLAIN QUERY PLAN ${sql}`, values),
        ),
      );
      await phone.run(loadEntries({...filter, below: {...ENTRIES[0], seq: 9}}));
      unwatch();
      const plan = plans.map(step => step.detail).join('\n');
      expect(plan).toMatch(/SEARCH .*listedAt<\?/);
      expect(plan).not.toMatch(
        /SCAN (TABLE )?(entries|timeline|texts)|TEMP B-TREE/,
      );
    },
  );

  test('entries are saved, held, redated, deleted and cleared', async () => {
    const say = chatWith();
    await phone.play(
      {rule: {packageName: 'app.chat', deliver: 'times'}},
      after(HOUR),
      say('One'),
      post('b', 'Two'),
      after(0),
      {phone: 'reboot'},
      {delete: 'Two'},
    );
    expect(await phone.entries({packageName: 'app.chat'})).toMatchObject([
      {text: 'One', hiddenAt: START},
    ]);
    await phone.run(markAllRead());
    await phone.play({clear: true});
    expect(await phone.entries()).toEqual([]);
  });
});
