import {DAY, HOUR, MINUTE, SECOND} from '../../src/Constants';
import Refusal from '../../src/rules/Refusal';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  KILL,
  NIGHT,
  post,
  setMode,
  story,
} from '../support/Story';

const HELLO = post('a', 'Hello');
const QUIET = [{schedule: {...NIGHT, bringBack: true}}, setMode('quiet_only')];
const EVENING = [...QUIET, after(11 * HOUR), HELLO];
const morning = time => ({at: `2027-01-06T${time}Z`});
const deliver = value => ({rule: {packageName: 'app.chat', deliver: value}});

const showsAt = async (phone, time) => {
  const instant = Date.parse(morning(time).at);
  phone.setTime(instant - 1);
  await phone.settle();
  const before = phone.shade();
  await phone.play(morning(time));
  return [before, phone.shade()];
};

describe('bringing back', () => {
  test.each([
    ['its schedule', [], '07:00'],
    ['a Focus', [morning('06:50'), {focus: 60}, morning('07:00')], '07:50'],
    [
      'an endless Focus, by the hour',
      [
        {focus: 'untilStopped'},
        morning('07:00'),
        morning('08:00'),
        {focus: 'stop'},
      ],
      '09:00',
    ],
    [
      'a later schedule, after a kill',
      [
        {schedule: {...NIGHT, name: 'Dawn', startMinute: 400, endMinute: 540}},
        KILL,
        morning('07:00'),
      ],
      '09:00',
    ],
  ])('waits for %s, and changes no entry', async (name, steps, time) => {
    const phone = await story(EVENING);
    const entries = await phone.entries();
    await phone.play(...steps);
    expect(await showsAt(phone, time)).toEqual([[], ['a']]);
    expect(await phone.entries()).toEqual(entries);
  });

  test('a return that is blocked is not saved again after Clear all and a kill', async () => {
    const phone = await story([
      ...EVENING,
      {clear: true},
      BLOCK_CHAT,
      KILL,
      morning('07:00'),
    ]);
    expect([phone.shade(), await phone.texts()]).toEqual([[], []]);
    await phone.play(HELLO);
    expect(await phone.texts()).toEqual(['Hello']);
  });

  test.each([[morning('07:00')], [{phone: 'reboot'}]])(
    'after %j the same words are new',
    async step => {
      const phone = await story([
        ...EVENING,
        step,
        after(DAY),
        after(DAY + 11 * HOUR),
        HELLO,
      ]);
      expect(await phone.texts()).toEqual(['Hello', 'Hello']);
    },
  );

  test.each([
    ['a keyword would hide it', {keyword: {text: 'hello'}}],
    [
      'the schedules never end',
      {schedule: {...NIGHT, name: 'Day', startMinute: 420, endMinute: 1320}},
    ],
  ])('nothing is promised if %s', async (name, step) => {
    const phone = await story([step, ...EVENING]);
    expect(phone.state.snoozed.size).toBe(0);
    expect(await phone.entries()).toMatchObject([
      {reason: 'quiet_hours', returnsAt: null},
    ]);
  });

  test('a chat is held if any of its messages would be, and is then protected', async () => {
    const say = chatWith();
    say('In hospital');
    const phone = await story([
      ...QUIET,
      {keyword: {text: 'sale'}},
      after(11 * HOUR),
      say('sale'),
      KILL,
      morning('07:00'),
      say('sale again'),
    ]);
    expect(phone.shade()).toEqual(['a']);
    expect(await phone.messages()).toEqual(['In hospital', 'sale']);
  });
});

describe('Deliver', () => {
  test('goes by the chosen times, in the phone’s zone', async () => {
    const phone = await story([
      {zone: 'Asia/Tokyo'},
      {settings: {deliveryTimes: [600, 540]}},
      deliver('times'),
      HELLO,
      KILL,
    ]);
    expect(await showsAt(phone, '00:00')).toEqual([[], ['a']]);
  });

  test.each([[[]], [[1, 2, 3, 4, 5, 6, 7, 8, 9]], [[1440]]])(
    'refuses the times %j',
    async deliveryTimes => {
      await expect(story([{settings: {deliveryTimes}}])).rejects.toThrow(
        Refusal,
      );
    },
  );

  test('a return that came and went unheard ends its hold', async () => {
    const phone = await story([
      deliver('times'),
      HELLO,
      {phone: 'disconnect'},
      after(2 * HOUR),
      {dismiss: 'a'},
      {phone: 'reconnect'},
      HELLO,
    ]);
    expect([phone.shade(), await phone.texts()]).toEqual([
      [],
      ['Hello', 'Hello'],
    ]);
  });

  test('keeps its time on a full disk', async () => {
    const phone = await story([
      deliver('times'),
      {phone: 'fillDisk'},
      after(40 * MINUTE),
      HELLO,
      after(56 * MINUTE),
      after(HOUR),
    ]);
    expect(phone.shade()).toEqual(['a']);
  });

  test('a quick update is no return', async () => {
    const phone = await story([
      deliver('times'),
      {...post('a', '{n}'), times: 3},
    ]);
    expect([phone.shade(), await phone.texts()]).toEqual([[], ['3', '2', '1']]);
  });

  test('never takes back what shows, nor what it missed', async () => {
    const phone = await story([
      HELLO,
      deliver('times'),
      {phone: 'disconnect'},
      post('b', 'Missed'),
      KILL,
      post('a', 'Update'),
    ]);
    expect(phone.shade()).toEqual(['a', 'b']);
  });

  test('a cooldown runs from the last that showed', async () => {
    const phone = await story([
      deliver(30),
      HELLO,
      post('b', 'Two'),
      after(31 * MINUTE),
      post('c', 'Three'),
      after(60 * MINUTE),
    ]);
    expect(phone.shade()).toEqual(['a', 'b']);
    await phone.play(after(61 * MINUTE));
    expect(phone.shade()).toEqual(['a', 'b', 'c']);
  });

  test('leaves a chat that an always-allow word covers', async () => {
    const phone = await story([
      deliver('times'),
      {keyword: {text: 'urgent', action: 'allow'}},
      chatWith()('Hi'),
      post('b', 'Plain'),
    ]);
    expect(phone.shade()).toEqual(['a']);
  });
});

describe('cutting sounds short', () => {
  const MAIL = post('m', 'Hi', {packageName: 'app.mail'});
  const CUT = [BLOCK_CHAT, {settings: {cutSounds: true}}];

  test.each([
    ['is off unless chosen', [BLOCK_CHAT, HELLO], false],
    ['mutes as one is hidden', [...CUT, HELLO], true],
    ['ends by itself', [...CUT, HELLO, after(3 * SECOND)], false],
    ['ends when one is let through', [...CUT, HELLO, MAIL], false],
    ['spares one just let through', [...CUT, MAIL, HELLO], false],
    [
      'leaves the Focus mute alone',
      [
        ...CUT,
        {settings: {muteDuringFocus: true}},
        {focus: 25},
        HELLO,
        after(MINUTE),
      ],
      true,
    ],
  ])('%s', async (name, steps, isMuted) => {
    expect((await story(steps)).isMuted()).toBe(isMuted);
  });
});
