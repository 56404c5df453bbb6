import {DAY} from '../../src/Constants';
import {SEARCH_SLICE} from '../../src/services/history/Reading';
import {BATCH_SIZE, STEP_SIZE} from '../../src/services/history/Sql';
import {skipSlots} from '../../src/services/history/Texts';
import {previewKeyword} from '../../src/store/edits/Previews';
import {expireSessions} from '../../src/store/edits/Sessions';
import {changeSettings} from '../../src/store/edits/Settings';
import {loadEntries} from '../../src/store/history/Queries';
import {SETTINGS_WRITES, WRITES} from '../../test/Faults';
import {after, BLOCK_CHAT, OPEN, post, story} from '../support/Story';

const writesIn = calls =>
  calls.filter(call => [...WRITES, ...SETTINGS_WRITES].includes(call));

test('an allowed notification from a known app costs one call', async () => {
  const phone = await story([{keyword: {text: 'sale'}}, post('a', 'First')]);
  const calls = phone.recordCalls();
  await phone.play(post('b', 'Second'));
  expect(calls).toEqual(['listener.takeSignals']);
});

test('a plain hide costs five, also once entries are expiring', async () => {
  const phone = await story([
    BLOCK_CHAT,
    ...[0, 1, 31, 32].flatMap(day => [after(day * DAY), post('a', `${day}`)]),
  ]);
  const calls = phone.recordCalls();
  await phone.play(post('b', 'Second'));
  expect(calls).toEqual([
    'listener.takeSignals',
    'database.query',
    'database.transact',
    'listener.cancelNotification',
    'listener.takeSignals',
  ]);
});

test('a post waits for one step of the daily clean-up, not for all of it', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {...post('{n}', 'Old'), times: 3000},
    after(31 * DAY),
    OPEN,
    after(32 * DAY),
  ]);
  const stored = () => phone.database.query('SELECT seq FROM entries').length;
  const storedAtCancel = [];
  phone.watch(call => {
    if (
      call === 'listener.cancelNotification' &&
      storedAtCancel.push(stored()) === 1
    ) {
      phone.post(post('b', 'Second').post);
    }
  });
  await phone.play(post('a', 'First'));
  expect([...storedAtCancel, stored()]).toEqual([3001, 3002 - STEP_SIZE, 2]);
});

test('a burst is one transaction, before its first cancel', async () => {
  const phone = await story([BLOCK_CHAT, post('a', 'First')]);
  const calls = phone.recordCalls();
  await phone.play({...post('{n}', '{n}'), times: 200});
  expect(writesIn(calls)).toEqual(WRITES);
  expect(calls.indexOf(WRITES[0])).toBeLessThan(
    calls.indexOf('listener.cancelNotification'),
  );
});

test('a keyword preview finds what would match, and stores nothing', async () => {
  const mail = {packageName: 'app.mail'};
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Old sale'),
    post('b', 'Jerusalem'),
    post('c', 'New sale', mail),
    post('d', 'Wholesale', mail),
  ]);
  const calls = phone.recordCalls();
  const draft = {text: 'sale', action: 'hide', wholeWord: true, packages: null};
  expect(await phone.run(previewKeyword(draft))).toMatchObject({
    showing: [{text: 'New sale'}],
    hidden: [{text: 'Old sale'}],
  });
  expect(
    await phone.run(previewKeyword({...draft, packages: ['app.mail']})),
  ).toMatchObject({showing: [{text: 'New sale'}], hidden: []});
  expect(writesIn(calls)).toEqual([]);
});

test('neither a long search nor a long purge holds up hiding', async () => {
  const phone = await story([BLOCK_CHAT]);
  for (let day = 0; day < 8; day += 1) {
    phone.database.transact([skipSlots(day * SEARCH_SLICE)]);
    await phone.play(after(day * DAY), {
      ...post(`${day}.{n}`, 'Old'),
      times: BATCH_SIZE,
    });
  }
  await phone.play(after(20 * DAY));
  // One statement at a time, as on the database's thread.
  phone.faults.before = call =>
    call.startsWith('database.') && new Promise(resolve => setTimeout(resolve));
  for (const work of [
    loadEntries({search: 'absent'}),
    changeSettings({retention: 'd7'}),
  ]) {
    const running = phone.run(work);
    phone.post(post('new', 'New').post);
    await running;
    expect(phone.shade()).toEqual([]);
    await phone.settle();
  }
  expect(await phone.texts()).toEqual(['New']);
});

test('a session that several screens see end is written once', async () => {
  const phone = await story([{pause: 15}, after(DAY)]);
  const calls = phone.recordCalls();
  await Promise.all([expireSessions(), expireSessions()].map(phone.run));
  expect(writesIn(calls)).toEqual(SETTINGS_WRITES);
  expect(phone.saved().pause.active).toBe(false);
});
