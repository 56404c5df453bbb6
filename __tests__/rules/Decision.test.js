import {compileRules, rehearse} from '../../src/rules/Decision';
import {newSession, NO_SESSION} from '../../src/rules/Sessions';
import {STEPS} from '../../src/wording/Verdicts';

const word = (text, action, packages = null) => ({
  text,
  action,
  packages,
  enabled: true,
});

test('each step wins over all later ones, in the order the tester shows', () => {
  const event = {
    packageName: 'app',
    postedAt: 1,
    text: 'mine ours sale',
    category: 'alarm',
    isOngoing: true,
    isRedacted: true,
  };
  const rule = {packageName: 'app', mode: 'block', isPriority: true};
  const saved = {
    settings: {filterOngoing: false, allowCallsAndAlarms: true},
    appRules: [rule],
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
    ['paused', false, () => (saved.pause = NO_SESSION)],
    ['app_word', false, () => saved.keywords.pop()],
    ['blocked', true, () => (rule.mode = 'quiet_only')],
    ['urgent', false, () => (saved.settings.allowCallsAndAlarms = false)],
    ['global_word', false, () => saved.keywords.pop()],
    ['focus', true, () => (event.postedAt = saved.focus.endsAt)],
    ['quiet_hours', true, () => (rule.mode = 'allow')],
    ['keyword', true, () => saved.keywords.pop()],
    ['no_rule', false, () => {}],
  ];
  const verdictOn = fields => rehearse(fields, compileRules(saved), () => 0);

  expect(verdictOn({...event, packageName: 'com.feltbell'})).toMatchObject({
    isHidden: false,
    step: 'own',
  });
  ladder.forEach(([step, isHidden, removeCause]) => {
    expect(verdictOn(event)).toMatchObject({step, isHidden});
    removeCause();
  });
  expect(Object.keys(STEPS)).toEqual(ladder.map(([step]) => step));
});
