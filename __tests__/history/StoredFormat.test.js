import {
  FIXTURE_TIME,
  readFixtureFile,
  readFixtureValues,
} from '../support/Fixtures';
import {KILL, post, story} from '../support/Story';

test('data stored in format 1 opens whole, and can be searched and added to', async () => {
  const phone = await story([], {
    values: readFixtureValues(1),
    databaseFile: readFixtureFile(1),
    clockShift: FIXTURE_TIME,
  });
  const messages = [{sender: 'Home', text: 'Good night'}];

  expect(phone.saved()).toMatchObject({
    settings: {theme: 'dark', retention: 'manual', filterOngoing: true},
    schedules: [
      {
        name: 'Night',
        startMinute: 1320,
        endMinute: 420,
        days: 31,
        bringBack: true,
      },
    ],
    appRules: [
      {mode: 'quiet_only', scheduleIds: [phone.saved().schedules[0].id]},
      {mode: 'block'},
      {isPriority: true},
    ],
    keywords: [
      {text: 'скидка', wholeWord: true, packages: ['app.shop']},
      {text: 'school', action: 'allow'},
    ],
    focus: {active: true, presetMinutes: 60},
    seenApps: expect.arrayContaining([
      {packageName: 'system.updater', label: 'Updater'},
    ]),
    marks: {hasAskedToRemind: true},
  });
  expect(await phone.entries()).toMatchObject([
    {
      messages,
      reason: 'quiet_hours',
      reasonDetail: 'Night',
      returnsAt: Date.parse('2027-01-06T07:00Z'),
    },

    {text: 'Track 2', isOngoing: true, repeatCount: 3, reason: 'blocked'},
    {text: 'Update ready', appLabel: 'Updater', reason: 'focus'},
    {
      title: 'Deals',
      bigText: 'СКИДКА 🔥 today',
      subText: 'Shoes',
      lines: ['One', 'Two'],
      reason: 'keyword',
    },
  ]);
  expect(await phone.texts({search: 'скидка'})).toEqual(['СКИДКА 🔥']);

  expect(await phone.texts({search: 'shoes deals'})).toEqual(['СКИДКА 🔥']);

  await phone.play(post('e', 'New'), KILL);
  expect(await phone.entries()).toHaveLength(5);
  expect(phone.saved().settings).toMatchObject({
    theme: 'dark',
    allowReminders: true,
  });
});
