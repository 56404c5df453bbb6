import {findStored} from '../../dev/replay/Look';
import {HOUR} from '../../src/Constants';
import {loadParts} from '../../src/store/phone/AppParts';
import {
  countMovable,
  loadShowing,
  moveToHistory,
} from '../../src/store/phone/Showing';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  KILL,
  NIGHT,
  post,
  story,
} from '../support/Story';

const part = (kind, id, mode, fields) => ({
  part: {
    packageName: 'app.chat',
    kind,
    id,
    label: `${kind} label`,
    mode,
    ...fields,
  },
});
const IN_ALL = {conversationId: 'c', channelId: 'groups', profile: '10'};

test('the narrowest part with a choice decides, until it follows the app again', async () => {
  const phone = await story([
    BLOCK_CHAT,
    part('profile', '10', 'allow'),
    part('channel', 'groups', 'block'),
    part('chat', 'c', 'allow'),
    post('1', '1', IN_ALL),
    part('chat', 'c', null),
    post('2', '2', IN_ALL),
    part('channel', 'groups', null),
    post('3', '3', IN_ALL),
    part('profile', '10', null),
    post('4', '4', IN_ALL),
  ]);
  expect(phone.shade()).toEqual(['1', '3']);
  expect(await phone.entries()).toMatchObject([
    {reasonDetail: null},
    {reasonDetail: 'channel label', ...IN_ALL},
  ]);
  expect(phone.saved().parts).toEqual([]);
});

test('a chat with no id is known by its key', async () => {
  const say = key => chatWith({key, conversationId: null})('Hi');
  expect(
    (await story([part('chat', 'a', 'block'), say('a'), say('b')])).shade(),
  ).toEqual(['b']);
});

test('a chat chosen in one profile is not its namesake in another', async () => {
  const phone = await story([
    part('chat', 'c', 'block', {profile: null}),
    post('a', 'Hi', {conversationId: 'c'}),
    post('b', 'Hi', IN_ALL),
  ]);
  expect(phone.shade()).toEqual(['b']);
});

test('a schedule can take all work apps, short of Priority and parts with a choice', async () => {
  const atWork = (key, packageName) =>
    post(key, 'Hi', {packageName, profile: '10'});
  const phone = await story([
    {schedule: {...NIGHT, allWorkApps: true}},
    part('profile', '10', 'allow'),
    {rule: {packageName: 'app.bank', isPriority: true}},
    after(11 * HOUR),
    atWork('a', 'app.chat'),
    atWork('b', 'app.bank'),
    atWork('c', 'app.new'),
    post('d', 'Hi', {packageName: 'app.new'}),
  ]);
  expect(phone.shade()).toEqual(['a', 'b', 'd']);
});

test('parts are listed from the shade, memory, History and choices, and storing none', async () => {
  const from = (key, name) =>
    chatWith({key, title: `${name} (3 messages): Sam`})('Hi');
  const phone = await story([
    {focus: 25},
    from('a', 'Hidden crew'),
    {focus: 'stop'},
    from('b', 'Showing crew'),
    KILL,
    from('c', 'Swiped crew'),
    {dismiss: 'c'},
    part('channel', 'offers', 'block'),
  ]);
  const parts = await phone.run(loadParts('app.chat'));
  expect(parts.map(each => each.label).sort()).toEqual([
    'Hidden crew',
    'Showing crew',
    'Swiped crew',
    'channel label',
  ]);
  expect(
    findStored(phone, ['Hidden crew', 'Showing crew', 'Swiped crew']),
  ).toEqual(['Hidden crew']);
});

test('what shows is listed noisiest first, and moves to History only when asked', async () => {
  const say = chatWith();
  const phone = await story([
    say('One'),
    say('Two'),
    post('m', 'Mail', {packageName: 'app.mail'}),
  ]);
  const calls = phone.recordCalls();
  expect(await phone.run(loadShowing())).toMatchObject([
    {label: 'Crew', count: 2},
    {label: 'Mail', count: 1},
  ]);
  expect(calls).toEqual(['listener.getActiveNotifications']);
  await phone.play(part('chat', 'c-a', 'block'));
  expect(await phone.run(countMovable('app.chat'))).toBe(1);
  expect(phone.shade()).toEqual(['a', 'm']);
  expect(await phone.run(moveToHistory('app.chat'))).toBe(1);
  expect([phone.shade(), await phone.messages()]).toEqual([
    ['m'],
    ['One', 'Two'],
  ]);
});
