import {DAY, HOUR, MINUTE, REMOVAL, SIGNAL} from '../../src/Constants';
import {exportRules} from '../../src/store/edits/Transfer';
import {selectIsLocked, unlockHistory} from '../../src/store/phone/Lock';
import {appLeft} from '../../src/store/StatusSlice';
import {createEvent} from '../../test/PhoneState';
import {
  after,
  BLOCK_CHAT,
  chatWith,
  KILL,
  OPEN,
  post,
  START,
  story,
  TAP_TILE,
} from '../support/Story';

const FOCUS = {focus: 'untilStopped'};
const HEAL = {phone: 'heal'};

describe('during Focus', () => {
  test.each([
    [{category: 'reminder'}, {allowReminders: false}],
    [{isInsistent: true}, {allowCallsAndAlarms: false}],
    [{overridesDnd: true}, {allowCallsAndAlarms: false}],
    [{category: 'transport'}, {filterOngoing: true}],
  ])('%j shows, unless %j', async (fields, settings) => {
    const phone = await story([
      FOCUS,
      post('a', 'Now', fields),
      {settings},
      post('b', 'Now', fields),
    ]);
    expect(phone.shade()).toEqual(['a']);
  });

  test('one with no visible text shows, unless it is blocked', async () => {
    const phone = await story([
      FOCUS,
      post('a', ' \u200b'),
      BLOCK_CHAT,
      post('b', null),
    ]);
    expect([phone.shade(), await phone.texts()]).toEqual([['a'], [null]]);
  });
});

describe('on a full disk', () => {
  const FULL = {phone: 'fillDisk'};

  test('51 hidden outlast a kill, and so does the warning', async () => {
    const phone = await story([
      FOCUS,
      FULL,
      {...post('{n}', '{n}'), times: 51},
      KILL,
      OPEN,
    ]);
    expect(phone.shade()).toEqual([]);
    expect(phone.status()).toMatchObject({
      isHistoryFailing: true,
      areValuesFailing: true,
    });
    await phone.play(after(20 * MINUTE), HEAL, after(40 * MINUTE));
    expect(await phone.texts()).toHaveLength(51);
    expect(phone.status()).toMatchObject({
      isHistoryFailing: false,
      areValuesFailing: false,
    });
  });

  test('a chat is saved whole on its return', async () => {
    const say = chatWith();
    const phone = await story([
      FOCUS,
      say('One'),
      FULL,
      say('Two'),
      say('Three'),
      HEAL,
      after(HOUR),
    ]);
    expect(await phone.messages()).toEqual(['One', 'Two', 'Three']);
  });

  test('a chat that an always-allow word covers is left showing', async () => {
    const phone = await story([
      FOCUS,
      {keyword: {text: 'urgent', action: 'allow'}},
      FULL,
      chatWith()('Hi'),
    ]);
    expect(phone.shade()).toEqual(['a']);
  });

  test.each([{focus: 'stop'}, {pause: 60}, TAP_TILE])(
    '%j works at once, and is stored later',
    async step => {
      const phone = await story([
        FOCUS,
        FULL,
        step,
        post('a', 'One'),
        HEAL,
        post('b', 'Two'),
        KILL,
        post('c', 'Three'),
      ]);
      expect(phone.shade()).toEqual(['a', 'b', 'c']);
    },
  );
});

describe('a post that lands between the check and the cancel', () => {
  const SALE = {keyword: {text: 'sale'}};
  const landing = ({post: postDuringNextCancel}) => ({postDuringNextCancel});

  test('is saved under the reason of the one it replaced, and says so', async () => {
    const phone = await story([
      SALE,
      landing(post('a', 'Interview')),
      post('a', 'sale'),
    ]);
    expect(await phone.entries()).toMatchObject([
      {text: 'Interview', reasonDetail: 'sale', isSweptUp: true},
      {text: 'sale', isSweptUp: false},
    ]);
  });

  test('is saved once if it is also heard of as a post', async () => {
    const phone = await story([FOCUS, landing(post('a', 'Two'))]);
    phone.watch(call => {
      if (
        call === 'listener.cancelNotification' &&
        phone.clock.now() === START + 2
      ) {
        phone.deliver(
          createEvent({...post('a', 'Two').post, postedAt: START + 2}),
        );
        phone.state.clockShift += 1;
      }
    });
    await phone.play(post('a', 'One'));
    expect(await phone.entries()).toMatchObject([
      {text: 'Two', repeatCount: 1},
      {text: 'One'},
    ]);
  });

  test('is saved if it is a child that went with its summary', async () => {
    const inGroup = {groupKey: 'g'};
    const phone = await story([
      SALE,
      landing(post('a', 'Interview', inGroup)),
      post('s', 'sale', {...inGroup, isGroupSummary: true}),
    ]);
    expect(await phone.texts()).toEqual(['Interview']);
  });

  test('one that another listener cancels is not saved', async () => {
    const phone = await story([SALE, post('a', 'sale'), post('a', 'Private')]);
    phone.signal(SIGNAL.REMOVED, {
      event: phone.state.shade.get('a'),
      reason: REMOVAL.CANCELLED,
    });
    await phone.settle();
    expect(await phone.texts()).toEqual(['sale']);
  });
});

test('signals take effect in order', async () => {
  const phone = await story([FOCUS]);
  phone.post(post('a', 'Before').post);
  phone.tapTile();
  await phone.play(post('b', 'After'));
  expect([phone.shade(), await phone.texts()]).toEqual([['b'], ['Before']]);
});

describe('a rebind', () => {
  test.each([
    ['a disconnect', phone => phone.signal(SIGNAL.DISCONNECTED)],
    ['a boot', phone => phone.reboot({isBound: false})],
    ['an update', phone => phone.updateApp()],
    ['opening the app', phone => phone.play(OPEN)],
    ['the tile', phone => phone.tapTile()],
  ])('follows %s', async (name, happen) => {
    const phone = await story([{phone: 'dropListener'}]);
    await happen(phone);
    await phone.settle();
    expect(phone.state.isConnected).toBe(true);
  });

  test('that ends in a disconnect is not asked for again', async () => {
    const phone = await story();
    const calls = phone.recordCalls();
    phone.watch(call => call === 'listener.reconnect' && phone.disconnect());
    await phone.play({phone: 'disconnect'});
    expect(calls.filter(call => call === 'listener.reconnect')).toHaveLength(1);
  });
});

test('lost settings keep History until a retention is chosen, and Home is told', async () => {
  const phone = await story([
    BLOCK_CHAT,
    post('a', 'Old'),
    {phone: 'loseValues'},
    KILL,
    after(90 * DAY),
    OPEN,
    after(92 * DAY),
    OPEN,
  ]);
  expect(await phone.texts()).toEqual(['Old']);
  expect(phone.saved().marks.incidents).toMatchObject([{type: 'settingsLost'}]);
  await phone.play({settings: {retention: 'd30'}});
  expect([await phone.texts(), phone.saved().marks.incidents]).toEqual([
    [],
    [],
  ]);
});

describe('with History locked', () => {
  const LOCKED = [
    BLOCK_CHAT,
    post('a', 'Kept'),
    {settings: {lockHistory: true}},
  ];

  test('nothing is deleted or unguarded without an unlock', async () => {
    const phone = await story();
    await phone.run(exportRules());
    await phone.play(...LOCKED, after(8 * DAY));
    phone.state.lock.isOwnerThere = false;
    for (const step of [
      {clear: true},
      {delete: 'Kept'},
      {settings: {retention: 'd7'}},
      {settings: {lockHistory: false}},
      {import: phone.state.file.text},
    ]) {
      await expect(phone.play(step)).rejects.toThrow('History is locked');
    }
    expect([await phone.texts(), phone.saved().settings.lockHistory]).toEqual([
      ['Kept'],
      true,
    ]);
  });

  test('an unlock that lands after leaving does not open the next visit', async () => {
    const phone = await story(LOCKED);
    await phone.run(appLeft());
    await phone.run(unlockHistory());
    await phone.play(after(MINUTE), OPEN);
    expect(selectIsLocked(phone.getStore().getState())).toBe(true);
  });
});
