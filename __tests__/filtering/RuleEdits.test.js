import {setAppRules, setModes} from '../../src/store/edits/AppEdits';
import {deleteSchedule, saveSchedule} from '../../src/store/edits/RuleEdits';
import {BLOCK_CHAT, NIGHT, post, setMode, story} from '../support/Story';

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
  await phone.run(
    saveSchedule({id, ticks: {'app.chat': true, 'app.mail': true}}),
  );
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

test('an app that is unticked keeps its other schedules, or is allowed again', async () => {
  const phone = await story([
    {schedule: NIGHT},
    {schedule: ALL_DAY},
    setMode('quiet_only'),
  ]);
  const [night, allDay] = phone.saved().schedules;
  await phone.run(saveSchedule({id: night.id, ticks: {'app.chat': false}}));
  expect(phone.saved().appRules).toMatchObject([{scheduleIds: [allDay.id]}]);
  await phone.run(saveSchedule({id: allDay.id, ticks: {'app.chat': false}}));
  expect(phone.saved().appRules).toEqual([]);
});

test('Quiet Hours only silences an app whose one schedule was deleted', async () => {
  const phone = await story([
    {schedule: NIGHT},
    {rule: {packageName: 'app.chat', mode: 'quiet_only', schedules: ['Night']}},
  ]);
  await phone.run(deleteSchedule(phone.saved().schedules[0].id));
  await phone.play({schedule: ALL_DAY});
  await phone.run(setModes(['app.chat'], 'quiet_only'));
  await phone.play(post('a', 'Hi'));
  expect(phone.shade()).toEqual([]);
});

test('setting modes in bulk leaves Priority apps as they are', async () => {
  const phone = await story([
    {rule: {packageName: 'app.bank', isPriority: true}},
  ]);
  expect(
    await phone.run(setModes(['app.bank', 'app.chat'], 'block')),
  ).toMatchObject({count: 1, skipped: ['app.bank']});
  expect(phone.saved().appRules).toMatchObject([
    {mode: 'allow'},
    {mode: 'block'},
  ]);
});

test('an always-allow word starts as a whole word, and a narrower one wins', async () => {
  const phone = await story([
    {keyword: {text: 'Mum', action: 'allow'}},
    {keyword: {text: 'offer'}},
    {keyword: {text: 'Offer', action: 'allow', packages: ['app.mail']}},
    post('a', 'Maximum offers'),
    post('b', 'Mum offers'),
    post('c', 'Job offer', {packageName: 'app.mail'}),
  ]);
  expect(phone.shade()).toEqual(['b', 'c']);
});
