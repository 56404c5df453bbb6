import path from 'path';
import {AppRegistry, NativeModules} from 'react-native';
import {HOUR, MINUTE} from '../../src/Constants';
import {openEntry, openNotificationSettings} from '../../src/store/phone/Phone';
import {damagePage} from '../../test/Faults';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  post,
  setMode,
  START,
  story,
  TAP_TILE,
} from '../support/Story';
import {listFiles, ROOT} from './contract/Sources';
import {installModules, installStorage} from './ScriptedModules';

const SCREEN_MODULE =
  /src\/(App|Navigation|Styles|screens|components|hooks|device\/TimePicker)/;

// The phone's stand-ins are put behind the native modules, and index.js is the
// app. So each call goes through its real adapter and the Kotlin's signature.
let mockStore;
jest.mock('../../src/store/Store', () => ({
  createStore: device =>
    (mockStore = jest
      .requireActual('../../src/store/Store')
      .createStore(device)),
}));

let lastTaskId = 0;
const app = {
  createStore: ({keyValue, ...services}) => {
    installModules(
      Object.assign({needsPermission: () => false}, ...Object.values(services)),
    );
    installStorage(keyValue);
    NativeModules.HeadlessJsTaskSupport = {};
    require('../../index');
    return mockStore;
  },
  handleSignals: () => () =>
    new Promise(resolve => {
      NativeModules.HeadlessJsTaskSupport.notifyTaskFinished = resolve;
      AppRegistry.startHeadlessTask(++lastTaskId, 'FeltbellSignals', {});
    }),
};

const SHOP = {packageName: 'app.shop'};
let phone;

beforeAll(async () => {
  jest.spyOn(Date, 'now').mockImplementation(() => phone?.clock.now() ?? START);
  jest.spyOn(console, 'error');
  phone = await story([setMode('block', 'app.shop')], {app});
});

afterEach(async () => {
  expect(console.error).not.toHaveBeenCalled();
  await phone.play(
    {phone: 'heal'},
    {clear: true},
    ...phone.shade().map(dismiss => ({dismiss})),
  );
});

test("index.js hides and saves a blocked app's notification, and no other", async () => {
  await phone.play(post('a', 'Half price', SHOP), post('b', 'Lunch?'));
  expect(phone.shade()).toEqual(['b']);
  expect(await phone.entries()).toMatchObject([
    {text: 'Half price', reason: 'blocked'},
  ]);
});

test('the tile starts and stops Focus, with its mute', async () => {
  await phone.play(
    {settings: {muteDuringFocus: true}},
    TAP_TILE,
    post('a', 'Hi'),
  );
  expect(phone.state).toMatchObject({
    tile: {isRunning: true},
    mute: {from: 0, until: null},
  });
  expect(await phone.entries()).toMatchObject([{reason: 'focus'}]);
  await phone.play(TAP_TILE);
  expect(phone.state).toMatchObject({tile: {isRunning: false}, mute: null});
});

test('a chat is kept once, its summary goes, and a swept-up message is saved', async () => {
  const say = chatWith({...SHOP, groupKey: 'g'});
  const [one, two, three] = ['One', 'Two', 'Three'].map(text => say(text));
  await phone.play(one, {postDuringNextCancel: three.post}, two);
  await phone.play(
    post('s', '3 new', {...SHOP, groupKey: 'g', isGroupSummary: true}),
  );
  expect(phone.shade()).toEqual([]);
  expect(await phone.messages()).toEqual(['One', 'Two', 'Three']);
});

test('a held notification is hushed, and returns', async () => {
  await phone.play(
    {settings: {cutSounds: true}},
    {rule: {packageName: 'app.mail', deliver: 'times'}},
    after(MINUTE),
    post('m', 'Minutes', {packageName: 'app.mail'}),
  );
  expect([phone.shade(), phone.isMuted()]).toEqual([[], true]);
  await phone.play(after(HOUR));
  expect([phone.shade(), phone.isMuted()]).toEqual([['m'], false]);
});

test('a full disk is the phone’s doing, and loses nothing', async () => {
  await phone.play({phone: 'fillDisk'}, post('f', 'Rent', SHOP));
  await expect(phone.play(BLOCK_CHAT)).rejects.toThrow('free space');
  await phone.play({phone: 'heal'}, after(2 * HOUR));
  expect(await phone.texts()).toEqual(['Rent']);
});

test('a damaged file is set aside and read', async () => {
  await phone.play({...post('k{n}', 'Parcel {n} is here', SHOP), times: 400});
  damagePage(phone.database, 'Parcel 200 is');
  expect((await phone.entries()).length).toBeGreaterThan(300);
  expect(phone.database.listSetAside()).toEqual([]);
});

test('Focus rebinds a dropped listener, and sets its reminder', async () => {
  await phone.play({phone: 'dropListener'}, {focus: 25});
  expect(phone.state).toMatchObject({
    isConnected: true,
    reminder: {alarmAt: phone.clock.now() + 25 * MINUTE},
  });
  await phone.play({focus: 'stop'});
});

test('a work entry does not open the personal copy', async () => {
  const entry = {
    notificationKey: 'w',
    lastPostedAt: 1,
    appLabel: 'Shop',
    profile: '10',
    ...SHOP,
  };
  await expect(phone.run(openEntry(entry))).rejects.toThrow(
    'work copy of Shop',
  );
  await phone.run(openNotificationSettings('app.shop', 'offers'));
  expect(phone.state.opened).toMatchObject({
    channelId: 'offers',
    conversationId: null,
  });
});

test('the lock blanks Recents, and guards its own switch', async () => {
  await phone.play({settings: {lockHistory: true}});
  expect(phone.state.lock).toMatchObject({isRecentsBlank: true, timesAsked: 0});
  await phone.play({settings: {lockHistory: false}});
  expect(phone.state.lock).toMatchObject({
    isRecentsBlank: false,
    timesAsked: 1,
  });
});

test('all that loads no screen module', () => {
  const loaded = listFiles('src').filter(
    file => path.join(ROOT, file) in require.cache,
  );
  expect(loaded).toContain('src/store/filtering/Signals.js');
  expect(loaded.filter(file => SCREEN_MODULE.test(file))).toEqual([]);
});
