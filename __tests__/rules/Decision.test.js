import {PASS, REASON} from '../../src/Constants';
import {DEFAULT_RULE} from '../../src/rules/AppRules';
import {compileRules} from '../../src/rules/Decision';
import {judge} from '../../src/rules/Holding';
import {newSession, NO_SESSION} from '../../src/rules/Sessions';
import {codeOf, STORED_REASONS} from '../../src/services/history/Rows';
import {FRESH_VALUES} from '../../src/services/values/Shapes';
import {REASONS} from '../../src/wording/Rules';
import {ENTRY_ACCOUNTS, STEPS} from '../../src/wording/Verdicts';
import {createEvent} from '../../test/PhoneState';

const word = (text, action, packages = null) => ({
  id: text,
  text,
  action,
  packages,
  enabled: true,
});

test('each step wins over all later ones, in the order the tester shows', () => {
  const event = createEvent({
    packageName: 'cellbroadcast',
    channelId: 'c',
    text: 'mine',
    category: 'reminder',
    isInsistent: true,
    isOngoing: true,
    isRedacted: true,
  });
  const rule = {
    ...DEFAULT_RULE,
    mode: 'block',
    isPriority: true,
    deliver: 'times',
  };
  const saved = {
    settings: {...FRESH_VALUES.settings},
    parts: [{packageName: 'app', kind: 'channel', id: 'c', mode: 'priority'}],
    schedules: [{enabled: true, days: 127, startMinute: 0, endMinute: 0}],
    keywords: [
      word('sale', 'hide'),
      word('ours', 'allow'),
      word('mine', 'allow', ['app']),
    ],
    focus: newSession(25, 0),
    pause: newSession(null, 0),
  };
  const ladder = [
    ['persistent', false, () => (saved.settings.filterOngoing = true)],
    ['priority', false, () => (rule.isPriority = false)],
    ['withheld', false, () => (event.isRedacted = false)],
    ['emergency', false, () => (event.packageName = 'app')],
    ['paused', false, () => (saved.pause = NO_SESSION)],
    ['priority_part', false, () => saved.parts.pop()],
    ['app_word', false, () => (event.text = null)],
    ['blocked', true, () => (rule.mode = 'quiet_only')],
    ['urgent', false, () => (saved.settings.allowCallsAndAlarms = false)],
    ['reminder', false, () => (saved.settings.allowReminders = false)],
    [
      'no_text',
      false,
      () => (event.messages = [{sender: 'ours', text: 'sale'}]),
    ],
    ['global_word', false, () => (event.messages[0].sender = 'Sam')],
    ['focus', true, () => (saved.focus = NO_SESSION)],
    ['quiet_hours', true, () => (rule.mode = 'allow')],
    ['keyword', true, () => saved.keywords.shift()],
    ['listening', false, () => (saved.keywords = [])],
    ['held', true, () => (rule.deliver = 'now')],
    ['no_rule', false, () => {}],
  ];
  const verdictOn = piece =>
    judge(
      [piece],
      compileRules({
        ...saved,
        appRules: [{...rule, packageName: piece.packageName}],
      }),
      {now: 1, utcOffset: () => 0},
    );

  expect(verdictOn({...event, packageName: 'com.feltbell'}).cause.kind).toBe(
    'own',
  );
  ladder.forEach(([kind, isHidden, removeCause]) => {
    expect(verdictOn(event)).toMatchObject({cause: {kind}, isHidden});
    removeCause();
  });
  expect(Object.keys(STEPS)).toEqual(ladder.map(([kind]) => kind));
});

test('no reason is missing from any list', () => {
  const reasons = Object.values(REASON).sort();
  [STORED_REASONS, Object.keys(REASONS), Object.keys(ENTRY_ACCOUNTS)].forEach(
    list => expect(list.toSorted()).toEqual(reasons),
  );
  expect([PASS.OWN, ...Object.keys(STEPS)].sort()).toEqual(
    [...reasons, ...Object.values(PASS)].sort(),
  );
  expect(() => codeOf('whim')).toThrow('no stored code');
});
