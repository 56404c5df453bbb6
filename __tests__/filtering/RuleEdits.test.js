import fc from 'fast-check';
import {DAY} from '../../src/Constants';
import {rehearse} from '../../src/rules/Decision';
import {
  addAppsToSchedule,
  deleteSchedule,
  setAppRules,
} from '../../src/store/edits/RuleEdits';
import {selectRules} from '../../src/store/Selectors';
import {
  after,
  BLOCK_CHAT,
  NIGHT,
  post,
  setMode,
  START,
  story,
} from '../support/Story';

const ALL_DAY = {...NIGHT, name: 'All day', startMinute: 0, endMinute: 0};

test('an app whose only schedule is deleted follows none, not all', async () => {
  const phone = await story([
    {schedule: NIGHT},
    {schedule: ALL_DAY},
    {rule: {packageName: 'app.chat', mode: 'quiet_only', schedules: ['Night']}},
  ]);
  await phone.run(deleteSchedule(phone.saved().schedules[0].id));
  await phone.play(post('a', 'Hi'));
  expect(phone.shade()).toEqual(['a']);
});

test('an app added to a schedule gains just that one', async () => {
  const phone = await story([
    {schedule: NIGHT},
    {schedule: ALL_DAY},
    setMode('quiet_only'),
  ]);
  const {id} = phone.saved().schedules[0];
  await phone.run(addAppsToSchedule(['app.chat', 'app.mail'], id));
  expect(phone.saved().appRules).toMatchObject([
    {scheduleIds: null},
    {mode: 'quiet_only', scheduleIds: [id]},
  ]);
});

test('undoing a bulk edit restores each app, and spares later edits', async () => {
  const phone = await story([BLOCK_CHAT]);
  const undo = await phone.run(
    setAppRules(['app.chat', 'app.mail'], {mode: 'quiet_only'}),
  );
  await phone.play({rule: {packageName: 'app.mail', isPriority: true}});
  await phone.run(undo);
  expect(phone.saved().appRules).toMatchObject([
    {mode: 'block'},
    {mode: 'allow', isPriority: true},
  ]);
});

test('the tester’s answer is what then happens', async () => {
  const packageName = fc.constantFrom('app.chat', 'app.shop');
  const rarely = fc.constantFrom(false, false, false, true);
  const keyword = text =>
    fc.record({
      keyword: fc.record({
        text: fc.constant(text),
        action: fc.constantFrom('hide', 'allow'),
        wholeWord: fc.boolean(),
        packages: fc.constantFrom(null, ['app.chat']),
      }),
    });
  const anySteps = fc.tuple(
    fc.record({
      rule: fc.record({
        packageName,
        mode: fc.constantFrom('allow', 'quiet_only', 'block'),
        isPriority: rarely,
      }),
    }),
    fc.record({
      settings: fc.record({
        filterOngoing: fc.boolean(),
        allowCallsAndAlarms: fc.boolean(),
      }),
    }),
    fc.record({
      schedule: fc.constantFrom(NIGHT, {
        ...ALL_DAY,
        days: 0b1010110,
        bringBack: true,
      }),
    }),
    fc.constantFrom(
      {focus: 60},
      {focus: 'untilStopped'},
      {pause: null},
      {pause: 60},
      {zone: 'Asia/Kolkata'},
    ),
    keyword('sale'),
    keyword('school'),
  );
  const anyFields = fc.record({
    packageName,
    text: fc.constantFrom('Hello', 'SALE', 'Jerusalem', 'School sale'),
    category: fc.constantFrom(null, null, 'call'),
    isOngoing: rarely,
  });
  await fc.assert(
    fc.asyncProperty(
      anySteps,
      anyFields,
      fc.nat(7 * DAY),
      async (steps, fields, delay) => {
        const phone = await story(steps);
        const rules = selectRules(phone.getStore().getState());
        const {isHidden, step, returnsAt} = rehearse(
          {...fields, postedAt: START + delay + 1},
          rules,
          phone.clock.utcOffset,
        );
        await phone.play(after(delay), {post: {key: 'a', ...fields}});
        expect(phone.shade()).toEqual(isHidden ? [] : ['a']);
        expect(await phone.entries()).toMatchObject(
          isHidden ? [{reason: step, returnsAt}] : [],
        );
        phone.database.close();
      },
    ),
    {numRuns: 200},
  );
});
