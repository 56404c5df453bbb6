import {AppState, DeviceEventEmitter, PermissionsAndroid} from 'react-native';
import initSqlJs from 'sql.js';
import {createClock} from '../../test/Clock';
import {createDatabase} from '../../test/Database';
import {createFiles} from '../../test/Files';
import {createKeyValue} from '../../test/KeyValue';
import {createListener} from '../../test/Listener';
import {createLock} from '../../test/Lock';
import {createReminder} from '../../test/Reminder';
import {createSystem} from '../../test/System';
import {capture, readSources, textOf} from './contract/Sources';
import {installModules, installStorage} from './ScriptedModules';

const script = {};
installModules(script);
installStorage(createKeyValue());
const {device} = require('../../src/device/Android');

const nextTurn = () => new Promise(setImmediate);
const listen = () => null;

const STAND_INS = {
  listener: () => createListener({}),
  reminder: () => createReminder({listen}),
  system: () => createSystem({listen}),
  keyValue: createKeyValue,
  clock: createClock,
  files: createFiles,
  lock: () => createLock({}),
  errors: () => ({report: null}),
  database: async () => createDatabase(await initSqlJs()),
};
const ONLY_FOR_TESTS = ['exportFile', 'exportAll', 'importFile', 'close'];

describe('the adapter, the stand-in and the interface', () => {
  const interfaces = textOf(readSources(), 'services/Device.js');
  const propertiesOf = type =>
    capture(
      capture(
        interfaces,
        new RegExp(`@typedef {object} ${type}\\n(.*?)\\*/`, 'gis'),
      ),
      /@property {.*} (\w+)/g,
    ).sort();

  test('have the same services', () => {
    expect(Object.keys(device).sort()).toEqual(propertiesOf('Device'));
    expect(Object.keys(STAND_INS).sort()).toEqual(propertiesOf('Device'));
  });

  test.each(Object.keys(STAND_INS))('have the same %s methods', async name => {
    const standIn = Object.keys(await STAND_INS[name]()).filter(
      method => !ONLY_FOR_TESTS.includes(method),
    );
    expect(Object.keys(device[name]).sort()).toEqual(propertiesOf(name));
    expect(standIn.sort()).toEqual(propertiesOf(name));
  });
});

test.each([
  ['listener', 'getActiveNotifications', [null]],
  ['listener', 'getActiveNotifications', [['group']]],
  ['listener', 'snoozeNotification', ['key', 1000, 60000]],
  ['listener', 'muteSounds', [0, null]],
  ['listener', 'openNotification', ['key', 1000, 'com.chat', '10']],
  ['reminder', 'schedule', [1000]],
  ['files', 'saveText', ['rules.json', '{}']],
  ['files', 'openText', [1024]],
  ['system', 'setFocusTile', [true, 1000]],
  ['system', 'openNotificationSettings', ['com.chat', 'groups', null]],
])('%s.%s passes on %j and the answer', async (service, method, values) => {
  script[method] = (...received) => ({received});

  expect(await device[service][method](...values)).toEqual({received: values});
});

describe('askPermission', () => {
  const request = jest.spyOn(PermissionsAndroid, 'request');
  beforeEach(() => {
    request.mockReset().mockResolvedValue(PermissionsAndroid.RESULTS.DENIED);
  });

  test('resolves quietly when refused', async () => {
    script.needsPermission = () => true;

    await expect(device.reminder.askPermission()).resolves.toBeUndefined();
    expect(request).toHaveBeenCalledWith(
      'android.permission.POST_NOTIFICATIONS',
    );
  });

  test('asks nothing before Android 13', async () => {
    script.needsPermission = () => false;
    await device.reminder.askPermission();

    expect(request).not.toHaveBeenCalled();
  });
});

describe('onOpened', () => {
  const taps = [];
  script.takeTap = () => taps.splice(0).length > 0;
  const tap = () => {
    taps.push(true);
    DeviceEventEmitter.emit('FeltbellReminderTapped');
  };

  test('reports the tap that launched the app, and each later one', async () => {
    const onOpened = jest.fn();
    tap();
    const unsubscribe = device.reminder.onOpened(onOpened);
    await nextTurn();
    expect(onOpened).toHaveBeenCalledTimes(1);

    tap();
    expect(onOpened).toHaveBeenCalledTimes(2);
    unsubscribe();
  });

  test('keeps a tap for the next subscriber if the first has left', async () => {
    const [first, second] = [jest.fn(), jest.fn()];
    tap();
    device.reminder.onOpened(first)();
    await nextTurn();
    const unsubscribe = device.reminder.onOpened(second);
    await nextTurn();

    expect(first).not.toHaveBeenCalled();
    expect(second).toHaveBeenCalledTimes(1);
    unsubscribe();
  });
});

test('onClockChange reports until it is unsubscribed', () => {
  const onChange = jest.fn();
  const unsubscribe = device.system.onClockChange(onChange);
  DeviceEventEmitter.emit('FeltbellClockChanged');
  unsubscribe();
  DeviceEventEmitter.emit('FeltbellClockChanged');

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('onForegroundChange says whether the app is in front', () => {
  const onChange = jest.fn();
  const unsubscribe = device.system.onForegroundChange(onChange);
  const {lastCall, results} = AppState.addEventListener.mock;
  ['background', 'active'].forEach(state => lastCall[1](state));
  unsubscribe();

  expect(onChange.mock.calls).toEqual([[false], [true]]);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});
