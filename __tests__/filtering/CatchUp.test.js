import {HOUR, MINUTE} from '../../src/Constants';
import {selectApps} from '../../src/store/phone/Apps';
import {after, BLOCK_CHAT, NIGHT, post, setMode, story} from '../support/Story';

const HELLO = post('a', 'Hello');
const QUIET = [{schedule: NIGHT}, setMode('quiet_only')];
const OFF = {phone: 'disconnect'};
const ON = {phone: 'reconnect'};

test.each([
  ['the app was blocked', [HELLO, BLOCK_CHAT]],
  ['Focus began', [HELLO, {focus: 25}]],
  ['Quiet Hours began', [...QUIET, HELLO, after(11 * HOUR)]],
  [
    'a pause ran out',
    [BLOCK_CHAT, {pause: 15}, HELLO, after(HOUR), {phone: 'openApp'}],
  ],
  [
    'the time zone changed',
    [...QUIET, after(2 * HOUR), HELLO, {zone: 'Asia/Tokyo'}],
  ],
  [
    'the clock was set back',
    [after(HOUR), HELLO, after(0), BLOCK_CHAT, after(2 * HOUR)],
  ],
  [
    'a setting changed',
    [
      BLOCK_CHAT,
      post('a', 'Hi', {isOngoing: true}),
      {settings: {filterOngoing: true}},
    ],
  ],
])('what was let through before %s stays', async (name, steps) => {
  const phone = await story([...steps, OFF, ON, {phone: 'killApp'}]);
  expect(phone.shade()).toEqual(['a']);
  expect(await phone.texts()).toEqual([]);
});

test('what came during a Focus that has since ended stays', async () => {
  const phone = await story([{focus: 25}, OFF, HELLO, after(26 * MINUTE), ON]);
  expect(phone.shade()).toEqual(['a']);
});

test.each([
  ['a change of theme', [OFF, HELLO, {settings: {theme: 'dark'}}, ON]],
  [
    'a change of time zone',
    [{schedule: NIGHT}, OFF, HELLO, {zone: 'Asia/Tokyo'}, ON],
  ],
  ['a pause that had run out', [{pause: 15}, OFF, after(HOUR), HELLO, ON]],
  [
    'access being off',
    [{phone: 'revokeAccess'}, HELLO, {phone: 'grantAccess'}],
  ],
  ['death after the save', [{phone: 'dieAfterNextWrite'}, HELLO]],
])('a blocked app is caught up despite %s', async (name, steps) => {
  const phone = await story([BLOCK_CHAT, ...steps]);
  expect(phone.shade()).toEqual([]);
  expect(await phone.entries()).toMatchObject([
    {text: 'Hello', repeatCount: 1},
  ]);
});

test('an uninstalled app leaves the list, but keeps its rule and its entries', async () => {
  const phone = await story([
    BLOCK_CHAT,
    HELLO,
    post('b', 'Hi', {packageName: 'system.updater'}),
    post('c', 'Hi', {packageName: 'com.feltbell'}),
    {uninstall: 'app.chat'},
    {uninstall: 'system.updater'},
  ]);
  const labels = selectApps(phone.getStore().getState()).map(app => app.label);
  expect(labels).toEqual(['Bank', 'Clock', 'Mail', 'Player', 'Shop']);
  expect(phone.saved().appRules).toMatchObject([
    {label: 'Chat', mode: 'block'},
  ]);
  expect(await phone.entries()).toMatchObject([{appLabel: 'Chat'}]);
});

test('Quiet Hours are caught up in a new time zone', async () => {
  const phone = await story([
    ...QUIET,
    after(2 * HOUR),
    HELLO,
    {zone: 'Asia/Tokyo'},
    OFF,
    post('b', 'Late'),
    ON,
  ]);
  expect(phone.shade()).toEqual(['a']);
});

test('what came during a Focus that Quiet Hours have followed is hidden', async () => {
  const phone = await story([
    ...QUIET,
    {focus: 25},
    OFF,
    HELLO,
    after(11 * HOUR),
    ON,
  ]);
  expect(await phone.entries()).toMatchObject([{reason: 'quiet_hours'}]);
});
