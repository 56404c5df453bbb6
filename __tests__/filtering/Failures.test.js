import {DAY, MAX_LOG_LINES, MAX_WAITING_ROWS} from '../../src/Constants';
import {saveKeyword, setAppRules} from '../../src/store/edits/RuleEdits';
import {resetUnreadable} from '../../src/store/saved/Loading';
import {fail, SETTINGS_WRITES} from '../../test/Faults';
import {after, BLOCK_CHAT, post, setMode, story} from '../support/Story';

const KILL = {phone: 'killApp'};
const OPEN = {phone: 'openApp'};
const logged = phone => phone.saved().log.map(line => line.type);

describe('a failed save', () => {
  test('waits, and goes in when the app opens', async () => {
    const phone = await story([
      BLOCK_CHAT,
      {phone: 'failWrites'},
      post('a', 'One'),
      post('b', 'Two'),
    ]);
    expect(phone.status().waitingRows).toBe(2);
    expect(logged(phone)).toContain('saveFailed');
    await phone.play({phone: 'heal'}, OPEN);
    expect(await phone.texts()).toEqual(['Two', 'One']);
    expect(phone.status().waitingRows).toBe(0);
  });

  test('leaves notifications showing once the queue is full', async () => {
    const phone = await story([
      BLOCK_CHAT,
      {phone: 'failWrites'},
      {...post('{n}', '{n}'), times: MAX_WAITING_ROWS + 2},
    ]);
    expect(phone.shade()).toEqual(['10001', '10002']);
    await phone.play({phone: 'heal'}, OPEN);
    expect(await phone.entries()).toHaveLength(MAX_WAITING_ROWS);
  });
});

test('a failed cancel is noted on the row until a later one works', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {phone: 'failCancels'},
    post('a', 'One'),
  ]);
  expect(await phone.entries()).toMatchObject([{isNotRemoved: true}]);
  expect(logged(phone)).toContain('cancelFailed');
  await phone.play({phone: 'heal'}, KILL);
  expect(await phone.entries()).toMatchObject([
    {isNotRemoved: false, repeatCount: 1},
  ]);
});

test('a bad event never stops the next', async () => {
  const phone = await story([BLOCK_CHAT]);
  [null, {}, {key: 'x', packageName: 'app.chat'}].forEach(phone.deliver);
  phone.post(
    post('a', 42, {title: {}, lines: 'no', messages: [null, {text: 'Hi'}]})
      .post,
  );
  await phone.play(post('b', 'Fine'));
  expect(await phone.texts()).toEqual(['Fine', '42']);
  expect(phone.saved().log[0]).toMatchObject({type: 'badEvent', count: 3});
});

test('the log is bounded, and nothing but History holds content', async () => {
  const values = {};
  const outages = Array(MAX_LOG_LINES)
    .fill([{phone: 'disconnect'}, {phone: 'reconnect'}])
    .flat();
  const phone = await story(
    [
      ...outages,
      BLOCK_CHAT,
      {phone: 'failCancels'},
      post('a', 'secret'),
      post('b', 'secret', {packageName: 'app.mail'}),
      KILL,
    ],
    {values},
  );
  expect(phone.saved().log).toHaveLength(MAX_LOG_LINES);
  expect(JSON.stringify(values)).not.toContain('secret');
});

describe('stored data that cannot be used', () => {
  const spoil = async damage => {
    const values = {};
    const phone = await story(
      [BLOCK_CHAT, {settings: {retention: 'manual'}}, post('old', 'Old')],
      {values},
    );
    damage(values, phone);
    const before = {...values};
    await phone.play(KILL, after(400 * DAY), post('a', 'New'), OPEN);
    return {phone, values, before};
  };
  const storeSettings = json => values => (values['feltbell.settings'] = json);

  test.each([
    ['cut short', 'unreadable', storeSettings('{"format":1,')],
    [
      'of the wrong shape',
      'unreadable',
      storeSettings('{"format":1,"value":{}}'),
    ],
    [
      'behind a failing read',
      'unreadable',
      (values, phone) => fail(phone, ['keyValue.getMany']),
    ],
    ['in newer values', 'newer', storeSettings('{"format":2}')],
  ])('%s hides nothing and is left alone', async (name, storage, damage) => {
    const {phone, values, before} = await spoil(damage);
    await expect(phone.play({keyword: {text: 'x'}})).rejects.toThrow(
      /cannot be read|newer/,
    );
    expect(phone.status().storage).toBe(storage);
    expect(phone.shade()).toEqual(['a']);
    expect(await phone.texts()).toEqual(['Old']);
    expect(values).toEqual(before);
  });

  test('a newer history hides nothing and is left alone', async () => {
    const {phone} = await spoil((values, {database}) =>
      database.query('PRAGMA user_version = 2', []),
    );
    expect(phone.status().storage).toBe('newer');
    expect(phone.shade()).toEqual(['a']);
    await expect(phone.play({clear: true})).rejects.toThrow('newer');
    expect(phone.database.query('SELECT seq FROM entries', [])).toHaveLength(1);
  });

  test('starting over keeps the other rules and all of History', async () => {
    const {phone} = await spoil(storeSettings(''));
    await phone.run(resetUnreadable());
    await phone.play(OPEN, KILL, post('b', 'After'));
    expect(phone.shade()).toEqual(['a']);
    expect(await phone.texts()).toEqual(['After', 'Old']);
  });
});

describe('edits', () => {
  test('a failed write is refused, and the old value stands', async () => {
    const phone = await story([BLOCK_CHAT]);
    fail(phone, SETTINGS_WRITES);
    await expect(phone.play(setMode('allow'))).rejects.toThrow(
      'Could not save',
    );
    await phone.play(post('a', 'Hi'));
    expect(phone.shade()).toEqual([]);
  });

  test('rapid ones on a cold start all count', async () => {
    const phone = await story([{keyword: {text: 'first'}}]);
    phone.killApp();
    await Promise.allSettled(
      [
        saveKeyword({text: 'second'}),
        setAppRules(['app.chat'], {mode: 'block'}),
        saveKeyword({text: 'SECOND'}),
        setAppRules(['app.chat'], {isPriority: true}),
      ].map(phone.run),
    );
    await phone.play(KILL);
    expect(phone.saved()).toMatchObject({
      keywords: [{text: 'first'}, {text: 'second'}],
      appRules: [{mode: 'block', isPriority: true}],
    });
  });
});
