import {DAY, MAX_LOG_LINES} from '../../src/Constants';
import {setAppRules} from '../../src/store/edits/AppEdits';
import {saveKeyword} from '../../src/store/edits/RuleEdits';
import {startOver} from '../../src/store/edits/Sessions';
import {countToday} from '../../src/store/history/Days';
import {fail, SETTINGS_WRITES} from '../../test/Faults';
import {
  after,
  BLOCK_CHAT,
  KILL,
  OPEN,
  post,
  setMode,
  story,
} from '../support/Story';

const logged = phone => phone.saved().log.map(line => line.type);

test('a failed cancel is noted on the row until a later one works', async () => {
  const phone = await story([
    BLOCK_CHAT,
    {phone: 'failCancels'},
    post('a', 'One'),
  ]);
  expect(await phone.entries()).toMatchObject([{isNotRemoved: true}]);
  expect(logged(phone)).toContain('cancelFailed');
  expect(phone.status().stuckCount).toBe(1);
  expect(await phone.run(countToday())).toBe(0);
  await phone.play({phone: 'heal'}, KILL);
  expect(phone.status().stuckCount).toBe(0);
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
    ['in newer values', 'newer', storeSettings('{"format":3}')],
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
      database.query('PRAGMA user_version = 3', []),
    );
    expect(phone.status().storage).toBe('newer');
    expect(phone.shade()).toEqual(['a']);
    await expect(phone.play({clear: true})).rejects.toThrow('newer');
    expect(phone.database.query('SELECT seq FROM entries', [])).toHaveLength(1);
  });

  test('starting over keeps the other rules and all of History', async () => {
    const {phone} = await spoil(storeSettings(''));
    await phone.run(startOver());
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
