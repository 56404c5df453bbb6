import {MINUTE} from '../../src/Constants';
import {fail, SETTINGS_WRITES} from '../../test/Faults';
import {after, post, START, story} from '../support/Story';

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
    expect((await story([{focus: 25}])).state.isMuted).toBe(false);
  });

  test.each([
    ['Stop', phone => phone.play({focus: 'stop'})],
    ['the tile', phone => phone.tapTile()],
    ['the switch', phone => phone.play({settings: {muteDuringFocus: false}})],
    ['a pause', phone => phone.play({pause: 15})],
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
    expect(phone.state.isMuted).toBe(true);
    await wayOut(phone);
    await phone.settle();
    expect(phone.state.isMuted).toBe(false);
  });

  test('comes back after a reboot in mid-Focus', async () => {
    expect((await story([...MUTED, {phone: 'reboot'}])).state.isMuted).toBe(
      true,
    );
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
