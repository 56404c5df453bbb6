import {HOUR, MINUTE} from '../../src/Constants';
import {startOver} from '../../src/store/edits/Sessions';
import {fail, SETTINGS_WRITES} from '../../test/Faults';
import {after, KILL, post, START, story, TAP_TILE} from '../support/Story';

const END = 25 * MINUTE;

describe('the reminder', () => {
  test('permission is asked for once, at the first timed Focus', async () => {
    const phone = await story([{focus: 'untilStopped'}]);
    expect(phone.state.reminder.timesAsked).toBe(0);
    await phone.play({focus: 25}, {phone: 'killApp'}, {focus: 60});
    expect(phone.state.reminder.timesAsked).toBe(1);
  });

  test('it is armed again after a reboot', async () => {
    const phone = await story([{focus: 25}, {phone: 'reboot'}]);
    expect(phone.state.reminder.alarmAt).toBe(START + END);
  });

  test.each(['stop', 'untilStopped'])('%s cancels it', async focus => {
    const phone = await story([{focus: 25}, {focus}]);
    expect(phone.state.reminder.alarmAt).toBeNull();
  });

  test('it comes after boot if the phone was off, and only once', async () => {
    const phone = await story([{focus: 25}]);
    phone.reboot({offFor: HOUR});
    await phone.settle();
    expect(phone.state.reminder.isShowing).toBe(true);
    await phone.play({phone: 'reboot'});
    expect(phone.state.reminder.isShowing).toBe(false);
  });

  test('a new Focus removes the old one', async () => {
    const phone = await story([{focus: 25}, after(END), {focus: 60}]);
    expect(phone.state.reminder.isShowing).toBe(false);
  });

  test('without it, the next notification ends the session', async () => {
    const phone = await story();
    fail(phone, ['reminder.schedule', 'reminder.askPermission']);
    await phone.play({focus: 25}, after(END));
    expect(phone.saved().focus.active).toBe(true);
    await phone.play(post('a', 'Hi'));
    expect(phone.saved().focus.active).toBe(false);
    expect(phone.shade()).toEqual(['a']);
  });
});

describe('the mute', () => {
  const MUTED = [{settings: {muteDuringFocus: true}}, {focus: 25}];
  const withoutAlarm =
    (...steps) =>
    phone => {
      phone.state.reminder.alarmAt = null;
      return phone.play(after(END), ...steps);
    };

  test('is off unless chosen', async () => {
    expect((await story([{focus: 25}])).isMuted()).toBe(false);
  });

  test.each([
    ['Stop', phone => phone.play({focus: 'stop'})],
    ['the tile', phone => phone.tapTile()],
    ['the switch', phone => phone.play({settings: {muteDuringFocus: false}})],
    ['a pause', phone => phone.play({pause: 60})],
    ['the end time', phone => phone.play(after(END))],
    [
      'the end time, with the reminder refused',
      phone => {
        phone.state.reminder.isAllowed = false;
        return phone.play(after(END));
      },
    ],
    [
      'the end time, with storage failing',
      phone => {
        fail(phone, SETTINGS_WRITES);
        return phone.play(after(END));
      },
    ],
    ['a connect, with the alarm lost', withoutAlarm({phone: 'killApp'})],
    ['a notification, with the alarm lost', withoutAlarm(post('a', 'Hi'))],
    ['opening the app, with the alarm lost', withoutAlarm({phone: 'openApp'})],
    [
      'a connect, with the rules unreadable',
      phone => {
        phone.keyValue.setMany({'feltbell.keywords': '?'});
        phone.killApp();
      },
    ],
  ])('is released by %s', async (name, wayOut) => {
    const phone = await story(MUTED);
    expect(phone.isMuted()).toBe(true);
    await wayOut(phone);
    await phone.settle();
    expect(phone.state.mute).toBeNull();
  });

  test('lifts for a timed pause, and comes back with no post', async () => {
    const phone = await story([...MUTED, {pause: 15}]);
    expect(phone.isMuted()).toBe(false);
    await phone.play(after(15 * MINUTE));
    expect([phone.isMuted(), phone.state.mute.until]).toEqual([
      true,
      START + END,
    ]);
  });

  test.each([
    ['keywords', true],
    ['focus', false],
  ])(
    'agrees with the tile and the alarm after starting %s over',
    async (name, isOn) => {
      const phone = await story(MUTED);
      phone.values[`feltbell.${name}`] = '?';
      await phone.play(KILL);
      await phone.run(startOver());
      const {tile, reminder} = phone.state;
      expect([
        phone.saved().focus.active,
        phone.isMuted(),
        tile.isRunning,
        reminder.alarmAt !== null,
      ]).toEqual(Array(4).fill(isOn));
    },
  );

  test('comes back after a reboot in mid-Focus', async () => {
    expect((await story([...MUTED, {phone: 'reboot'}])).isMuted()).toBe(true);
  });
});

test('the tile starts and stops Focus with no screen, and shows it', async () => {
  const phone = await story([{phone: 'reboot'}]);
  phone.tapTile();
  await phone.settle();
  await phone.play(post('a', 'Hi'));
  expect(phone.shade()).toEqual([]);
  expect(phone.state.tile).toEqual({isRunning: true, endsAt: null});
  phone.tapTile();
  await phone.settle();
  expect(phone.state.tile.isRunning).toBe(false);
});

test('the tile ends a pause as it starts Focus', async () => {
  const phone = await story([{pause: 60}, TAP_TILE, post('a', 'Hi')]);
  expect(phone.shade()).toEqual([]);
});

test.each([4, 721, 7.5, NaN])(
  'a Focus of %d minutes is refused',
  async focus => {
    await expect(story([{focus}])).rejects.toThrow('5 minutes to 12 hours');
  },
);
