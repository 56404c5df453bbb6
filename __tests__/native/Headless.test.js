import path from 'path';
import {AppRegistry, NativeModules} from 'react-native';
import initSqlJs from 'sql.js';
import {MODE, REASON, SIGNAL} from '../../src/Constants';
import {STORED_REASONS} from '../../src/services/history/Rows';
import {readValues, writeValues} from '../../src/services/StoredValues';
import {createClock} from '../../test/Clock';
import {createDatabase} from '../../test/Database';
import {createKeyValue} from '../../test/KeyValue';
import {createListener} from '../../test/Listener';
import {createEvent, createPhoneState} from '../../test/PhoneState';
import {createReminder} from '../../test/Reminder';
import {createSystem} from '../../test/System';
import {listFiles, ROOT} from './contract/Sources';
import {installModules, installStorage} from './ScriptedModules';

const SCREEN_MODULE =
  /src\/(App|Navigation|Styles|screens|components|hooks|device\/TimePicker)/;

const state = createPhoneState({isAccessGranted: true, isConnected: true});
const clock = createClock(state, Date.now);
const keyValue = createKeyValue();
const queue = [];
let database;
let lastTaskId = 0;

const signal = (type, details) =>
  new Promise(resolve => {
    queue.push({type, at: clock.now(), ...details});
    NativeModules.HeadlessJsTaskSupport.notifyTaskFinished = resolve;
    AppRegistry.startHeadlessTask(++lastTaskId, 'FeltbellSignals', {});
  });

const post = (packageName, text) => {
  const event = createEvent({
    key: text,
    packageName,
    text,
    postedAt: clock.now(),
  });
  state.shade.set(event.key, event);
  return signal(SIGNAL.POSTED, {event});
};

const findRows = text =>
  database
    .query(
      `SELECT packageName, reason FROM entries JOIN texts ON slot = textSlot
      WHERE instr(content, ?)`,
      [text],
    )
    .map(row => ({...row, reason: STORED_REASONS[row.reason]}));

beforeAll(async () => {
  const listen = () => null;
  database = createDatabase(await initSqlJs());
  installModules({
    ...clock,
    ...database,
    ...createListener({state, clock, queue}),
    ...createReminder({state, listen}),
    ...createSystem({state, listen}),
  });
  installStorage(keyValue);
  NativeModules.HeadlessJsTaskSupport = {};
  writeValues(keyValue, {
    appRules: [
      {
        packageName: 'com.shop',
        label: 'Shop',
        mode: MODE.BLOCK,
        isPriority: false,
        scheduleIds: null,
        updatedAt: 0,
      },
    ],
  });
  require('../../index');
});

afterEach(async () => {
  const {values} = await readValues(keyValue);
  expect(values.log).toEqual([]);
});

afterAll(() => database.close());

test("index.js hides and saves a blocked app's notification", async () => {
  await post('com.shop', 'Half price');

  expect(state.shade.has('Half price')).toBe(false);
  expect(findRows('Half price')).toEqual([
    {packageName: 'com.shop', reason: REASON.BLOCKED},
  ]);
});

test("it leaves another app's notification alone", async () => {
  await post('com.chat', 'Lunch?');

  expect(state.shade.has('Lunch?')).toBe(true);
  expect(findRows('Lunch?')).toEqual([]);
});

test('the tile starts and stops Focus', async () => {
  await signal(SIGNAL.TILE_TAPPED);
  await post('com.chat', 'Still there?');

  expect(state.tile.isRunning).toBe(true);
  expect(findRows('Still there?')).toEqual([
    {packageName: 'com.chat', reason: REASON.FOCUS},
  ]);

  await signal(SIGNAL.TILE_TAPPED);

  expect(state.tile.isRunning).toBe(false);
});

test('it does so with no screen module loaded', async () => {
  await post('com.shop', 'Last chance');
  const loaded = listFiles('src').filter(
    file => path.join(ROOT, file) in require.cache,
  );

  expect(loaded).toContain('src/store/filtering/Signals.js');
  expect(loaded.filter(file => SCREEN_MODULE.test(file))).toEqual([]);
});
