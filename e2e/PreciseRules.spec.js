import {expect, test} from './support/Test';

test('an always-allow word gets a sender through Focus', async ({
  app,
  phone,
}) => {
  await app.openFromSettings('Manage keywords');
  await app.pick('radio', 'Always allow');
  await app.addWord('school');
  await phone.press(/^Focus tile/);
  await phone.say('Year 4 parents', 'School closes early');
  await phone.press('Chat message');
  await expect(phone.shade).toHaveText([/new messages/, /Year 4 parents/]);
});

test('a keyword is edited to a whole word in one app', async ({app, phone}) => {
  await app.openFromSettings('Manage keywords');
  await app.tap('Add Sale');
  await app.tap(/^Edit Sale/);
  await app.pick('radio', 'Chosen apps');
  await app.tickApps('Trolley');
  await app.tap('Save');
  await app.tap('Delete Sale');
  await app.tap('Undo');
  await expect(app.text('Only in Trolley · Whole word')).toBeVisible();
  await phone.post('Trolley', 'Big sale');
  await phone.post('Trolley', 'Wholesale');
  await phone.post('Natter', 'Bake sale');
  await expect(phone.shade).toHaveText([/Bake sale/, /Wholesale/]);
});

test('apps follow their own schedules, and a swipe deletes one', async ({
  app,
  phone,
  page,
}) => {
  await app.tab('Schedules');
  for (const [name, start] of [
    ['Evening', '18:00'],
    ['Night', '22:00'],
  ]) {
    await app.tap('Add schedule');
    await app.type('Name (optional)', name);
    await app.setTime('Start time', start);
    await app.tap('Save');
  }
  await expect(app.text('Silences no app yet')).toHaveCount(2);
  await app.tap(/^Evening/);
  await app.tap(/^Apps/);
  await app.tickApps('Deskmate');
  await app.tap('Save');
  await app.tap(/^Night/);
  await app.tap(/^Apps/);
  await app.tickApps('Gaggle');
  await app.tap('Save');
  await phone.setClock('2027-01-05T19:00');
  await phone.post('Deskmate', 'Work');
  await phone.post('Gaggle', 'Play');
  await expect(phone.shade).toHaveText([/Play/]);

  await app.role('button', /^Night/).hover();
  const {x, y} = await app.role('button', /^Night/).boundingBox();
  await page.mouse.move(x + 240, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 40, {steps: 10});
  await page.mouse.up();
  await expect(app.dialog).toContainText('no longer silence Gaggle');
  await app.answer('Delete');
  await app.tap('Open rule for Gaggle');
  await expect(app.text('No schedule silences this app')).toBeVisible();
  await app.pick('checkbox', /^Evening/);
  await expect(app.text('No schedule silences this app')).toHaveCount(0);
});

test('several apps are changed at once, undone and sorted', async ({
  app,
  phone,
}) => {
  const rows = app.role('button', /example\./);
  await app.tab('Apps');
  await app.tap('Select');
  await app.pick('checkbox', /^Brolly/);
  await app.pick('checkbox', /^Gaggle/);
  await app.tap('Set mode');
  await app.answer(/^Always block/);
  await app.pick('radio', 'Blocked');
  await expect(rows).toHaveText([/Brolly/, /Gaggle/]);
  await phone.post('Gaggle', 'Hello');
  await app.tap('Undo');
  await expect(app.text('No apps match')).toBeVisible();
  await app.pick('radio', 'All');
  await app.tap('Sort apps');
  await app.choose('Most hidden');
  await expect(rows.first()).toHaveText(/Gaggle.*1 hidden/);
});

test('a pause shows on Home, and ends by itself or by Resume', async ({
  app,
  phone,
}) => {
  await app.setMode('Natter', 'Always block');
  await app.tab('Home');
  await app.tap('Pause filtering');
  await app.answer('For 15 minutes');
  await expect(app.text(/Filtering paused until 12:1\d/)).toBeVisible();
  await phone.post('Natter', 'During');
  await phone.press('+25 min');
  await phone.post('Natter', 'After');
  await expect(phone.shade).toHaveText([/During/]);
  await app.tap('Pause filtering');
  await app.answer('Until I resume');
  await app.tap('Resume');
  await expect(app.text('Normal')).toBeVisible();
});

test('the tester and the keyword preview say what would happen', async ({
  app,
  phone,
}) => {
  await phone.loadSampleWeek();
  await app.openRule('Gaggle');
  await app.tap('Test a notification');
  await expect(app.text('No rule applies')).toBeVisible();
  await app.pick('radio', 'Fri');
  await app.setTime('Time', '23:30');
  await expect(app.text('The schedule “Night”')).toBeVisible();
  await app.type('Text or sender', 'urgent');
  await expect(app.text('It would show')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
  await phone.post('Natter', 'About that GIFT');
  await app.openFromSettings('Manage keywords');
  await app.type('Word or phrase', 'gift');
  await expect(app.hits).toHaveText(['GIFT', ...Array(5).fill('gift')]);
});

test('a mistake is fixed from History', async ({app, phone}) => {
  await app.setMode('Natter', 'Always block');
  await phone.press('Chat message');
  await app.tab('History');
  await app.press(app.entries);
  await app.tap(/^Blocked/);
  await expect(app.role('radio', /^Always block/)).toBeChecked();
  await app.tap('Back');
  await app.tap(/^Always allow…/);
  await app.tap('Save');
  await phone.press('Chat message');
  await phone.post('Natter', 'Still blocked');
  await app.tap(/^Make this app Priority/);
  await phone.post('Natter', 'Now Priority');
  await expect(phone.shade).toHaveText([/Now Priority/, /Book club/]);
});

test('rules are identical after export, reset and import', async ({
  app,
  phone,
}) => {
  await phone.loadSampleWeek();
  const rules = await app.exportRules();
  await phone.reset();
  await phone.flip('Access granted', true);
  await app.importRules({...rules, schedules: 'none'});
  await expect(app.dialog).toContainText('The field schedules is wrong');
  await app.answer('Close');
  await app.importRules(rules);
  await expect(app.dialog).toContainText('2 added: Night and After work');
  await app.answer('Import');
  expect(await app.exportRules()).toEqual(rules);
});
