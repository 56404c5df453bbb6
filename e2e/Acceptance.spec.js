import {expect, test} from './support/Test';

const addWeeknights = async app => {
  await app.tab('Schedules');
  await app.tap('Add schedule');
  await app.type('Name (optional)', 'Night');
  await app.setTime('Start time', '22:00');
  await app.setTime('End time', '07:00');
  await app.pick('checkbox', 'Saturday');
  await app.pick('checkbox', 'Sunday');
  await expect(app.text('Ends next day')).toBeVisible();
  await app.tap('Save');
  await app.setMode('Natter', 'Quiet Hours only');
};

test('1. a fresh install hides nothing', async ({app, phone}) => {
  await phone.reset();
  await app.tap('Open notification access settings');
  await phone.outside.getByLabel('Allow notification access').check();
  await phone.returnToApp();
  await expect(app.text('Normal')).toBeVisible();
  await phone.post('Natter', 'Hello');
  await expect(phone.shade).toHaveText([/Hello/]);
  await app.tab('History');
  await expect(app.text('Nothing hidden yet')).toBeVisible();
});

test('2. a blocked app goes to History, which survives a reload', async ({
  app,
  phone,
}) => {
  await app.setMode('Natter', 'Always block');
  await app.tab('History');
  await phone.post('Natter', 'Hello');
  await expect(app.entries).toHaveText([/Natter.*12:0\d.*Blocked.*Hello/]);
  await expect(phone.shade).toHaveCount(0);
  await app.tab('Home');
  await phone.open();
  await app.tap('1 hidden today');
  await expect(app.entries).toHaveText([/Hello/]);
});

test('3. Priority wins over Always block', async ({app, phone}) => {
  await app.setMode('Natter', 'Always block');
  await app.makePriority('Natter');
  await phone.post('Natter', 'Hello');
  await expect(phone.shade).toHaveCount(1);
  await app.openRule('Natter');
  await expect(app.text('Always notifies')).toBeVisible();
  await expect(app.role('radio', /^Always block/)).toBeDisabled();
  await expect(app.text('0 notifications hidden')).toBeVisible();
});

test('4. a night belongs to the day it starts on', async ({app, phone}) => {
  await addWeeknights(app);
  await app.tab('Home');
  await phone.setClock('2027-01-09T02:00');
  await expect(app.text('Quiet Hours active until 07:00')).toBeVisible();
  await phone.post('Natter', 'Friday night');
  await phone.setClock('2027-01-09T23:00');
  await phone.post('Natter', 'Saturday night');
  await expect(phone.shade).toHaveText([/Saturday night/]);
  await app.tab('History');
  await expect(app.entries).toHaveText([/Quiet Hours.*Friday night/]);
});

test('5. a schedule that is off stays listed and hides nothing', async ({
  app,
  phone,
}) => {
  await addWeeknights(app);
  await app.tab('Schedules');
  await app.pick('switch', 'Night');
  await phone.setClock('2027-01-05T23:00');
  await phone.post('Natter', 'Hello');
  await expect(phone.shade).toHaveCount(1);
  await expect(app.role('switch', 'Night')).not.toBeChecked();
});

test('6. a timed Focus counts down, hides, and ends', async ({
  app,
  phone,
  page,
}) => {
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await app.tap('25 min');
  await expect(app.role('timer')).toHaveText('25:00');
  await page.clock.setFixedTime(now + 2000);
  await expect(app.role('timer')).toHaveText('24:58');
  await phone.post('Natter', 'During');
  await phone.press('+25 min');
  await phone.post('Natter', 'After');
  await expect(phone.shade).toHaveText([/Focus has ended/, /After/]);
  await app.tap('See what you missed');
  await app.tab('History');
  await expect(app.entries).toHaveText([/Focus.*During/]);
});

test('7. Focus until stopped survives a reboot', async ({app, phone}) => {
  await app.tap('Until stopped');
  await expect(app.text('Running – until stopped')).toBeVisible();
  await phone.press('Reboot');
  await expect(app.text('Focus active')).toBeVisible();
  await phone.post('Natter', 'During');
  await app.tap('Stop Focus');
  await phone.post('Natter', 'After');
  await expect(phone.shade).toHaveText([/After/]);
});

test('8. a keyword hides, but not from a Priority app', async ({
  app,
  phone,
}) => {
  await app.makePriority('Acorn Bank');
  await app.openFromSettings('Manage keywords');
  await app.addWord('sale');
  await app.tap('Back');
  await phone.post('Trolley', 'Big SALE today');
  await phone.post('Acorn Bank', 'Big SALE today');
  await expect(phone.shade).toHaveText([/Acorn Bank/]);
  await app.tab('History');
  await app.press(app.entries);
  await expect(app.text('Keyword “sale”')).toBeVisible();
});

test('9. a persistent notification is filtered only on request', async ({
  app,
  phone,
}) => {
  await app.setMode('Humdrum', 'Always block');
  await phone.press('Music player');
  await expect(phone.shade).toHaveCount(1);
  await app.flipSetting('Filter persistent');
  await phone.press('Music player');
  await expect(phone.shade).toHaveCount(0);
});

test('10. History is searched, pruned and cleared', async ({app, phone}) => {
  await app.setMode('Pigeonhole', 'Always block');
  for (const text of ['Your invoice is ready', 'Lunch?', 'Weekly news']) {
    await phone.post('Pigeonhole', text);
  }
  await app.tab('History');
  await app.type('Search History', 'invoice');
  await expect(app.entries).toHaveText([/Your invoice/]);
  await app.tap('Clear search');
  await app.text('Lunch?').click({delay: 1000});
  await expect(app.entries).toHaveText([/Weekly news/, /Your invoice/]);
  await app.tap('Clear all');
  await app.answer('Clear all');
  await expect(app.text('Nothing hidden yet')).toBeVisible();
});

test('11. retention deletes old entries, unless it is manual', async ({
  app,
  phone,
}) => {
  const postAndWait = async text => {
    await phone.post('Natter', text);
    await app.tab('History');
    await expect(app.entries).toHaveCount(1);
    await phone.press('+8 days');
    await phone.press('Kill the app');
    await app.tab('History');
  };
  await app.setMode('Natter', 'Always block');
  await app.pickSetting('7 days');
  await app.answer('Change');
  await postAndWait('Old');
  await expect(app.text('Nothing hidden yet')).toBeVisible();
  await phone.press('+1 day');
  await phone.press('Reopen the app');
  await app.pickSetting('Until cleared');
  await postAndWait('Kept');
  await expect(app.entries).toHaveText([/Kept/]);
});

test('12. a duplicate keyword and a dayless schedule are refused', async ({
  app,
}) => {
  await app.tab('Schedules');
  await app.tap('Add schedule');
  await expect(app.role('checkbox')).toHaveCount(7);
  for (const day of await app.role('checkbox').all()) {
    await day.press('Space');
  }
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('Choose at least one day.');
  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.text('No quiet hours yet')).toBeVisible();
  await app.tap('Keywords');
  await app.addWord('offer');
  await app.addWord('Offer');
  await expect(app.role('alert')).toHaveText('“offer” is already a keyword.');
});
