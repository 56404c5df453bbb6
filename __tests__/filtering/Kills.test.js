import fc from 'fast-check';
import {HOUR} from '../../src/Constants';
import Refusal from '../../src/rules/Refusal';
import {CANCELS} from '../../test/Faults';
import {BLOCK_CHAT, NIGHT, post, story} from '../support/Story';

const PRIORITY = 'app.bank';
const OTHERS = ['app.chat', 'app.shop', 'app.mail'];
const SET_UP = [
  BLOCK_CHAT,
  {rule: {packageName: PRIORITY, mode: 'block', isPriority: true}},
  {settings: {retention: 'manual'}},
];

const anyPost = fc.record({
  packageName: fc.constantFrom(PRIORITY, ...OTHERS),
  slot: fc.nat(3),
  isSale: fc.boolean(),
  isGrouped: fc.boolean(),
});

const anyStep = fc.oneof(
  fc.record({
    rule: fc.record({
      packageName: fc.constantFrom(...OTHERS),
      mode: fc.constantFrom('allow', 'quiet_only', 'block'),
    }),
  }),
  fc.record({focus: fc.constantFrom(25, 'untilStopped', 'stop')}),
  fc.record({
    phone: fc.constantFrom('disconnect', 'reconnect', 'reconnect', 'openApp'),
  }),
  fc.constantFrom(
    {keyword: {text: 'sale'}},
    {pause: 15},
    {zone: 'Asia/Tokyo'},
    {schedule: {...NIGHT, bringBack: true}},
  ),
);

const anyMove = fc.record({
  step: fc.option(anyStep, {freq: 2}),
  jump: fc.option(fc.integer({min: -2 * HOUR, max: 9 * HOUR}), {freq: 2}),
  posts: fc.array(anyPost, {maxLength: 5}),
  callsToLive: fc.integer({min: 1, max: 10}),
});

const live = async moves => {
  const phone = await story(SET_UP);
  const posted = new Map();
  const removed = new Set();
  let kills = 0;
  phone.watch((call, args) => {
    kills += call === 'restart' ? 1 : 0;
    if (
      CANCELS.includes(call) &&
      posted.has(args[0]) &&
      !phone.state.shade.has(args[0])
    ) {
      removed.add(posted.get(args[0]));
    }
  });

  for (const [turn, {step, jump, posts, callsToLive}] of moves.entries()) {
    let calls = 0;
    phone.faults.diesAfter = () => (calls += 1) === callsToLive;
    phone.setTime(phone.clock.now() + jump);
    posts.forEach(({packageName, slot, isSale, isGrouped}, i) => {
      const groupKey = isGrouped ? packageName : null;
      const text = `${turn}.${i} ${isSale ? 'sale' : 'news'}`;
      const event = phone.post({
        packageName,
        groupKey,
        text,
        key: `${packageName} ${slot}`,
      });
      posted.set(event.key, event);
      if (isGrouped) {
        phone.post({
          packageName,
          groupKey,
          key: groupKey,
          text: 'sale',
          isGroupSummary: true,
        });
      }
    });
    await (step ? phone.play(step) : phone.settle()).catch(error => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    });
    // Whatever has left the shade counts as hidden, even if no call named it.
    posted.forEach(
      (event, key) => phone.state.shade.has(key) || removed.add(event),
    );
  }
  phone.faults.diesAfter = null;
  const entries = (await phone.entries()).filter(
    entry => !entry.isGroupSummary,
  );
  phone.database.close();
  return {
    kills,
    removed: [...removed],
    saved: entries.map(entry => entry.text),
  };
};

test('whenever the app is killed, each hidden message is saved once and Priority is untouched', async () => {
  const total = {kills: 0, hidden: 0};
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyMove, {minLength: 30, maxLength: 40}),
      async moves => {
        const {kills, removed, saved} = await live(moves);
        total.kills += kills;
        total.hidden += removed.length;
        expect(removed.filter(event => event.packageName === PRIORITY)).toEqual(
          [],
        );
        expect(removed.filter(event => !saved.includes(event.text))).toEqual(
          [],
        );
        expect(saved.filter((text, i) => saved.indexOf(text) !== i)).toEqual(
          [],
        );
      },
    ),
    {numRuns: 70},
  );
  expect(total.kills).toBeGreaterThanOrEqual(1000);
  expect(total.hidden).toBeGreaterThanOrEqual(500);
});

test('a burst of 10,000 ends as 10,000 rows in order', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {...post('{n}', '{n}'), times: 10000},
  ]);
  expect(phone.shade()).toEqual([]);
  expect(await phone.texts()).toEqual(
    Array.from({length: 10000}, (_, i) => `${10000 - i}`),
  );
});
