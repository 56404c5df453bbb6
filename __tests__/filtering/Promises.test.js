import fc from 'fast-check';
import {DAY, HOUR, MINUTE} from '../../src/Constants';
import {quietSpells} from '../../src/rules/QuietWeek';
import {listHeld, rehearse} from '../../src/store/edits/Previews';
import {selectQuietSubjects} from '../../src/store/RuleViews';
import {selectRules} from '../../src/store/Selectors';
import {after, KILL, OPEN, post, story} from '../support/Story';

const rarely = fc.constantFrom(false, false, false, false, true);
const anyHour = fc.nat(7).map(step => step * 180);
const anySchedule = name =>
  fc.record({
    schedule: fc.record({
      name: fc.constant(name),
      startMinute: anyHour,
      endMinute: anyHour,
      days: fc.constantFrom(127, 127, 31, 96, 0b1010110),
      bringBack: fc.boolean(),
    }),
  });
const anyKeyword = text =>
  fc.record({
    keyword: fc.record({
      text: fc.constant(text),
      action: fc.constantFrom('hide', 'hide', 'allow'),
      wholeWord: fc.boolean(),
      packages: fc.constantFrom(null, ['app.chat'], ['app.mail']),
    }),
  });
const anyRules = fc.tuple(
  anySchedule('A'),
  anySchedule('B'),
  fc.record({
    rule: fc.record({
      packageName: fc.constant('app.chat'),
      mode: fc.constantFrom(
        'allow',
        'quiet_only',
        'quiet_only',
        'quiet_only',
        'block',
      ),
      schedules: fc.constantFrom(null, null, ['A']),
      deliver: fc.constantFrom('now', 'times', 10, 60),
    }),
  }),
  fc.record({zone: fc.constantFrom('UTC', 'Asia/Kolkata')}),
  anyKeyword('sale'),
);
const anySession = fc.constantFrom(
  OPEN,
  OPEN,
  OPEN,
  {focus: 60},
  {focus: 600},
  {focus: 'untilStopped'},
  {pause: 60},
);
const anyFields = fc.record({
  text: fc.constantFrom('Hello', 'Hello', 'SALE', 'Jerusalem'),
  isInChat: fc.boolean(),
  isFullScreen: rarely,
});

// When the post shows: null for never, and Infinity if it is still held in two days.
const followReturns = async phone => {
  const {shade, snoozed} = phone.state;
  for (let i = 0; i < 48 && snoozed.has('a'); i += 1) {
    phone.setTime(snoozed.get('a').returnsAt);
    await phone.settle();
  }
  return shade.has('a')
    ? phone.clock.now()
    : snoozed.has('a')
      ? Infinity
      : null;
};

const setUp = (rules, delay, ...steps) =>
  story([...rules, after(delay * MINUTE), post('first', 'Hi'), ...steps]);

test('what the tester says is what then happens', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.tuple(anyRules, fc.nat(10080), anySession, anyFields)),
      async ([rules, delay, session, {isInChat, ...given}]) => {
        const phone = await setUp(rules, delay, session);
        const messages = isInChat
          ? [{sender: 'Sam', text: given.text, sentAt: 1}]
          : [];
        const fields = {...given, key: 'a', packageName: 'app.chat', messages};
        const {isHidden, cause, returnsAt} = await phone.run(
          rehearse(
            {...fields, postedAt: phone.clock.now() + 1},
            selectRules(phone.getStore().getState()),
          ),
        );
        await phone.play({post: fields});
        expect(phone.state.shade.has('a')).toBe(!isHidden);
        if (isHidden) {
          expect((await phone.entries())[0]).toMatchObject({
            notificationKey: 'a',
            reason: cause.kind,
            reasonDetail: cause.label,
          });
          expect(await followReturns(phone)).toBe(returnsAt);
          seen.add(
            `${cause.kind} ${Number.isFinite(returnsAt) ? 'returns' : returnsAt}`,
          );
        }
        phone.database.close();
      },
    ),
    {numRuns: 300},
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'held returns',
      'quiet_hours returns',
      'quiet_hours null',
      'focus returns',
      'focus Infinity',
    ]),
  );
});

test('what Home says of the held stays true as sessions start', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.tuple(anyRules, fc.nat(10080), anySession)),
      async ([rules, delay, session]) => {
        const phone = await setUp(
          rules,
          delay,
          post('a', 'Hello'),
          session,
          KILL,
        );
        fc.pre(!phone.state.shade.has('a'));
        const held = (await phone.run(listHeld())).find(({key}) => key === 'a');
        expect(await followReturns(phone)).toBe(held?.returnsAt ?? null);
        phone.database.close();
      },
    ),
    {numRuns: 150},
  );
});

test('an app is quiet until just when Home says', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.tuple(anyRules, fc.nat(10080))),
      async ([rules, delay]) => {
        const phone = await setUp(rules, delay);
        const state = phone.getStore().getState();
        const now = phone.clock.now();
        const [spell] = quietSpells(
          selectQuietSubjects(state),
          now,
          phone.clock.utcOffset,
        );
        const isQuietAt = async instant => {
          phone.setTime(instant - 1);
          await phone.play(post(`${instant}`, `${instant}`));
          return (
            (await phone.entries({search: `${instant}`, reason: 'quiet_hours'}))
              .length > 0
          );
        };
        const endsAt = spell ? spell.endsAt : now + 1;
        for (
          let at = now + 1;
          at < (endsAt ?? now + 7 * DAY) - 1;
          at += 3 * HOUR
        ) {
          expect(await isQuietAt(at)).toBe(true);
        }
        if (endsAt !== null) {
          expect([
            await isQuietAt(endsAt - 1),
            await isQuietAt(endsAt),
          ]).toEqual([Boolean(spell), false]);
        }
        phone.database.close();
      },
    ),
    {numRuns: 100},
  );
});
