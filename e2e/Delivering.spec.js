import {expect, test} from './support/Test';

test('an app is delivered at set times, and Home says when', async ({
  app,
  phone,
}) => {
  await app.openRule('Trolley');
  await app.tap('Deliver At once');
  await app.choose('At set times');
  await app.tap(/^Delivery times/);
  await app.tap('Delete 13:00');
  await app.tap('Add a time');
  await app.dialog.getByLabel('Hour and minute').fill('12:45');
  await app.answer('OK');
  await app.tap('Back');
  await app.tap('Test a notification');
  await expect(app.text('It would come back at 12:45.')).toBeVisible();
  await phone.press('Promotion');
  await phone.press('Promotion');
  await phone.press('Kill the app');
  await expect(app.text('2 held, coming at 12:45')).toBeVisible();
  await phone.press('+1 hour');
  await expect(phone.shade).toHaveCount(2);
  await expect(app.text('held, coming')).toHaveCount(0);
  await app.tab('History');
  await expect(app.entries).toHaveText([/Held/, /Held/]);
});

test('Home gives each app its own end, and endless Bring back is warned of', async ({
  app,
  phone,
}) => {
  const rules = await app.exportRules();
  const quiet = (name, ...scheduleIds) => ({
    packageName: `example.${name}`,
    mode: 'quiet_only',
    scheduleIds,
  });
  await app.importRules({
    ...rules,
    schedules: [
      {id: 'night', startMinute: 1320, endMinute: 420, days: 127},
      {id: 'weekend', startMinute: 0, endMinute: 0, days: 96},
      {
        id: 'day',
        startMinute: 420,
        endMinute: 1320,
        days: 127,
        bringBack: true,
      },
    ],
    appRules: [
      quiet('natter', 'night'),
      quiet('deskmate', 'weekend'),
      quiet('gaggle', 'night', 'day'),
    ],
  });
  await app.answer('Import');
  await phone.setClock('2027-01-09T01:00');
  await app.tab('Home');
  await expect(
    app.text(
      'Natter until 07:00; Deskmate until 00:00 on Monday 11 January; Gaggle all week',
    ),
  ).toBeVisible();
  await app.tab('Schedules');
  await expect(app.text('Nothing comes back for Gaggle')).toBeVisible();
  await expect(app.text('Brings them back')).toHaveCount(0);
});

test('Focus takes another length, hints at a refused reminder, and fits after days', async ({
  app,
  phone,
}) => {
  await phone.flip('Feltbell may post its reminder', false);
  await app.tap('Other length');
  await app.dialog.getByLabel('Hours').fill('13');
  await app.press(app.dialog.getByRole('button', {name: 'Start'}));
  await expect(app.dialog).toContainText('5 minutes to 12 hours');
  await app.dialog.getByLabel('Hours').fill('3');
  await app.answer('Start');
  await expect(app.text(/Ends at 15:0\d/)).toBeVisible();
  await expect(app.text('No reminder when it ends')).toBeVisible();
  await app.tap('Stop Focus');
  await expect(app.text('Nothing to catch up on')).toBeVisible();
  await app.tap('Until stopped');
  await phone.press('+8 days');
  await expect(app.role('timer')).toHaveText('8d 0h');
});

test('Bring back says that it leaves out chats under an always-allow word', async ({
  app,
}) => {
  await app.importRules({
    ...(await app.exportRules()),
    schedules: [
      {id: 'n', startMinute: 1320, endMinute: 420, days: 127, bringBack: true},
    ],
    appRules: [{packageName: 'example.natter', mode: 'quiet_only'}],
    keywords: [{id: 'k', text: 'OTP', action: 'allow'}],
  });
  await app.answer('Import');
  await app.tab('Schedules');
  await expect(app.text('Brings them back, except chats')).toBeVisible();
  await app.tap(/^Every day 22:00/);
  await expect(app.text('chats only go to History')).toBeVisible();
});
