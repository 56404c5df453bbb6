import {expect, test} from './support/Test';

test('Home tells no access from not connected, and catches up', async ({
  app,
  phone,
}) => {
  await app.setMode('Natter', 'Always block');
  await app.tab('Home');
  await phone.flip('Listener connected', false);
  await expect(app.role('alert')).toContainText('Not connected');
  await phone.post('Natter', 'Missed');
  await phone.flip('Listener connected', true);
  await expect(app.text('1 hidden today')).toBeVisible();
  await expect(app.role('alert')).toHaveCount(0);
  await phone.flip('Access granted', false);
  await phone.press('Reboot');
  await expect(app.role('alert')).toContainText('Filtering has stopped');
  await app.tap('Continue without access');
  await expect(app.role('alert')).toContainText('Notification access is off');
});

test('Focus copes with awkward notifications', async ({app, phone}) => {
  await phone.press(/^Focus tile/);
  for (const preset of [
    'Incoming call',
    'Withheld code',
    'Group with summary',
    'Download progress',
    'Same one 20 times',
    'Delivered twice',
    'System app',
    'Over-long text',
  ]) {
    await phone.press(preset);
  }
  await expect(phone.shade).toHaveText([/Sensitive/, /Incoming call/]);
  await app.setMode('System updater', 'Always block');
  await app.tab('History');
  await expect(app.entries).toHaveText([
    /long read/,
    /update/,
    /parcel/,
    /×20/,
    /100%/,
    /Winter sale/,
    /Interview/,
  ]);
  await app.press(app.entries.first());
  await expect(app.text('Shortened')).toBeVisible();
});

test('failures are shown, and logged in Diagnostics', async ({app, phone}) => {
  await phone.press(/^Focus tile/);
  await phone.flip('History writes fail', true);
  await phone.post('Natter', 'Hello');
  await expect(app.text('History cannot be saved')).toBeVisible();
  await phone.flip('History writes fail', false);
  await phone.flip('Cancels fail', true);
  await phone.press('+25 min');
  await expect(app.role('alert')).toContainText(
    'Could not hide 1 notification',
  );
  await expect(app.text('0 hidden today')).toBeVisible();
  await app.tab('History');
  await expect(app.entries).toHaveText([/Not removed.*Hello/]);
  await phone.flip('Settings writes fail', true);
  await app.pickSetting('Dark');
  await expect(app.role('alert')).toContainText('Could not save');
  await expect(app.role('radio', 'System')).toBeChecked();
  await app.openFromSettings('Diagnostics');
  await expect(app.text('Could not save to History').first()).toBeVisible();
  await expect(app.text('Could not remove a notification')).toBeVisible();
});

test('damaged rules are reported, and can be started over', async ({
  app,
  phone,
}) => {
  await phone.press('Damage the stored keywords');
  await expect(app.text('Not filtering')).toBeVisible();
  await app.tap('Start over');
  await expect(app.dialog).toContainText('your keywords');
  await app.answer('Start over');
  await expect(app.text('Normal')).toBeVisible();
});

test('Home tells of a damaged History and of lost settings', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  await phone.press('Flood of 1,000');
  await phone.press('Lose the stored values');
  await expect(app.text('Your settings were missing')).toBeVisible();
  await app.tap('Dismiss');
  await phone.press('Damage a page of History');
  await app.tab('History');
  await app.type('Search History', '"item 10"');
  await expect(app.entries.last()).toHaveText(/item 10$/);
  await app.tab('Home');
  await expect(app.text(/kept the 9\d\d entries/)).toBeVisible();
});

test('times and days follow the phone at once', async ({app, phone}) => {
  await phone.press(/^Focus tile/);
  await phone.post('Natter', 'Hello');
  await phone.setClock('2027-01-05T16:00');
  await app.tab('History');
  await expect(app.role('heading', 'Today')).toBeVisible();
  await phone.choose('Time zone', 'Asia/Tokyo');
  await phone.flip('24-hour clock', false);
  await expect(app.role('heading', 'Yesterday')).toBeVisible();
  await expect(app.entries).toHaveText([/9:0\d\sPM/]);
});

test('the theme switches live', async ({app, page}) => {
  const title = app.role('heading', 'Settings');
  await app.tab('Settings');
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(title).toHaveCSS('color', 'rgb(221, 228, 225)');
  await app.pickSetting('Light');
  await expect(title).toHaveCSS('color', 'rgb(23, 29, 27)');
});

test.describe(() => {
  test.use({expectedError: /uses24Hours failed/});

  test('filtering goes on behind the recovery screen', async ({app, phone}) => {
    await phone.press(/^Focus tile/);
    await phone.flip('Screens fail to draw', true);
    await expect(app.text('This screen ran into a problem')).toBeVisible();
    await phone.post('Natter', 'Hello');
    await expect(phone.shade).toHaveCount(0);
    await phone.flip('Screens fail to draw', false);
    await app.tap('Back to Home');
    await expect(app.text('1 hidden today')).toBeVisible();
  });
});
