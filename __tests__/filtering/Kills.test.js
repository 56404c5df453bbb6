import fc from 'fast-check';
import {findStored} from '../../dev/replay/Look';
import {APPS} from '../../dev/samples/Apps';
import {createBusyPhone} from '../../dev/samples/BusyPhone';
import {DAY, HOUR, MINUTE} from '../../src/Constants';
import Refusal from '../../src/rules/Refusal';
import {isRunning} from '../../src/rules/Sessions';
import {deleteEntry} from '../../src/store/history/Erasing';
import {loadEntries} from '../../src/store/history/Queries';
import {BLOCK_CHAT, NIGHT, post, START, story} from '../support/Story';

const {chat, social, work, mail, shop, bank} = APPS;
const SET_UP = [
  {rule: {packageName: bank.packageName, mode: 'block', isPriority: true}},
  {
    part: {
      packageName: chat.packageName,
      kind: 'chat',
      id: 'chat-family',
      label: 'Family',
      mode: 'priority',
    },
  },
  {keyword: {text: 'sale'}},
];

const anyStep = fc.oneof(
  fc.record({
    rule: fc.record({
      packageName: fc.constantFrom(
        ...[chat, social, work, mail, shop].map(app => app.packageName),
      ),
      mode: fc.constantFrom('allow', 'quiet_only', 'block'),
    }),
  }),
  fc.record({focus: fc.constantFrom(25, 'untilStopped', 'stop')}),
  fc.record({
    phone: fc.constantFrom('disconnect', 'reconnect', 'reconnect', 'openApp'),
  }),
  fc.constantFrom(
    {pause: 15},
    {zone: 'Asia/Tokyo'},
    {schedule: NIGHT},
    {keyword: {text: 'urgent', action: 'allow'}},
  ),
);

const sometimes = (arbitrary, oneIn) =>
  fc.oneof(
    {arbitrary: fc.constant(null), weight: oneIn - 1},
    {arbitrary, weight: 1},
  );

const anyMove = fc.noBias(
  fc.record({
    step: sometimes(anyStep, 2),
    wait: fc.nat(3 * HOUR),
    leap: sometimes(fc.constantFrom(-3 * HOUR, -9000 * DAY, 1000 * DAY), 12),
    isDiskFull: sometimes(fc.constant(true), 12),
    posts: fc.nat(5),
    callsToLive: sometimes(fc.integer({min: 1, max: 10}), 2),
    swipe: sometimes(fc.nat(), 2),
    erase: sometimes(fc.nat(), 5),
  }),
);

const TOKEN = /t\d+x/;
const tokensOf = ({messages, text, isGroupSummary}) =>
  (messages.length > 0 ? messages : [{text, isOwn: isGroupSummary}])
    .filter(message => !message.isOwn)
    .map(message => message.text.match(TOKEN)[0]);

// Written apart from the app's rules, and true only where there is no doubt.
const isPlainlyAllowed = (event, {appRules, focus, pause, keywords}, now) => {
  const mode =
    appRules.find(rule => rule.packageName === event.packageName)?.mode ??
    'allow';
  return (
    event.packageName === bank.packageName ||
    event.conversationId === 'chat-family' ||
    isRunning(pause, now) ||
    (mode !== 'block' &&
      keywords.length > 1 &&
      event.text.includes('urgent')) ||
    (mode === 'allow' && !isRunning(focus, now) && !event.text.includes('sale'))
  );
};

const unlessRefused = edit =>
  edit.catch(error => error instanceof Refusal || Promise.reject(error));

const live = async (seed, moves, total) => {
  let count = 0;
  const busy = createBusyPhone({
    seed,
    chatCount: 6,
    rewrite: () =>
      `t${(count += 1)}x ${['sale', 'sale', 'urgent'][count % 7] ?? 'hello'}`,
  });
  const phone = await story(SET_UP);
  const {shade, snoozed} = phone.state;
  const [posted, shown, erased, replaced] = [1, 2, 3, 4].map(() => new Set());
  const addTo = set => event =>
    tokensOf(event).forEach(token => set.add(token));
  const passTime = async time => {
    phone.setTime(phone.clock.now() + time);
    await phone.settle();
    shade.forEach(addTo(shown));
  };
  phone.watch(call => (total.kills += call === 'restart'));

  for (const {
    step,
    wait,
    leap,
    isDiskFull,
    posts,
    callsToLive,
    swipe,
    erase,
  } of moves) {
    await unlessRefused(phone.play(...(step ? [step] : [])));
    await passTime(leap ?? 0);
    await phone.play({phone: isDiskFull && !leap ? 'fillDisk' : 'heal'});
    const rules = phone.saved();
    let calls = 0;
    phone.faults.diesAfter = () => (calls += 1) === callsToLive;
    const mustShow = new Set();
    const updates = [];
    const isUnheard = callsToLive || isDiskFull || !phone.state.isConnected;
    for (let i = 0; i < posts; i += 1) {
      const fields = busy.next(phone.clock.now());
      const {key} = fields[0];
      const earlier = shade.get(key) ?? snoozed.get(key)?.event;
      const [event] = fields.map(phone.post);
      updates.push({
        key,
        wasSnoozed: snoozed.has(key),
        gone: tokensOf(earlier ?? event).filter(
          token => !tokensOf(event).includes(token),
        ),
      });
      const isNew = tokensOf(event).some(
        token => !posted.has(token) && event.text.includes(token),
      );
      if (
        isNew &&
        !snoozed.has(event.key) &&
        isPlainlyAllowed(event, rules, phone.clock.now())
      ) {
        mustShow.add(event.key);
      }
      addTo(posted)(event);
    }
    await passTime(0);
    phone.faults.diesAfter = null;
    expect([...mustShow].filter(key => !shade.has(key))).toEqual([]);
    // Android keeps only the latest version of what shows or could not be saved.
    updates
      .filter(({key, wasSnoozed}) => isUnheard || wasSnoozed || shade.has(key))
      .forEach(({gone}) => gone.forEach(token => replaced.add(token)));
    total.allowed += mustShow.size;
    total.putOff += snoozed.size;

    await phone.play({phone: 'heal'});
    await passTime(-leap);
    await passTime(wait);
    if (swipe !== null) {
      await phone.play({dismiss: phone.shade()[swipe % shade.size]});
    }
    const recent = erase === null ? [] : await phone.run(loadEntries({}, 5));
    if (recent.length > 0) {
      addTo(erased)(recent[erase % recent.length]);
      await phone.run(deleteEntry(recent[erase % recent.length]));
    }
  }
  await passTime(HOUR);
  const entries = await phone.entries();
  const saved = entries
    .filter(entry => !entry.isGroupSummary)
    .flatMap(tokensOf);
  const chatTokens = new Set(
    busy.chats.flatMap(each =>
      each.messages.length > 0 ? tokensOf(each) : [],
    ),
  );
  total.saved += saved.length;
  expect({
    lost: [...posted].filter(
      token =>
        ![shown, erased, replaced].some(set => set.has(token)) &&
        !saved.includes(token),
    ),
    twice: saved.filter((token, i) => saved.indexOf(token) !== i),
    own: saved.filter(token => !posted.has(token)),
    back: saved.filter(token => erased.has(token)),
    onDisk: findStored(
      phone,
      [...erased].filter(token => chatTokens.has(token)),
    ),
  }).toEqual({lost: [], twice: [], own: [], back: [], onDisk: []});
  phone.database.close();
};

test('through kills, full disks and clock leaps, each message is shown or saved once', async () => {
  const total = {kills: 0, saved: 0, allowed: 0, putOff: 0};
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(anyMove, {minLength: 40, maxLength: 50}),
      (seed, moves) => live(seed, moves, total),
    ),
    {numRuns: 70, endOnFailure: true},
  );
  expect(Math.min(total.kills, total.saved, total.allowed)).toBeGreaterThan(
    500,
  );
  expect(total.putOff).toBeGreaterThan(50);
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

test('the busy phone is mostly chats, each carrying 7 to 25 messages', () => {
  const run = () => {
    const busy = createBusyPhone({seed: 1});
    return Array.from(
      {length: 2000},
      (_, i) => busy.next(START + i * MINUTE)[0],
    );
  };
  const sizes = run().flatMap(each => each.messages?.length ?? []);
  expect(run()).toEqual(run());
  expect(sizes.length / 2000).toBeCloseTo(0.6, 1);
  expect(sizes.filter(size => size < 7 || size > 25)).toEqual([]);
});
