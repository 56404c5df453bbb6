import {expect, test} from './support/Test';

test('a schedule brings notifications back', async ({app, phone}) => {
  await app.openRule('Natter');
  await app.pick('radio', /^Quiet Hours only/);
  await app.tap('Add schedule');
  await app.pick('switch', /^Bring back.*latest version/);
  await app.tap('Save');
  await phone.setClock('2027-01-05T23:00');
  await phone.press('Chat message');
  await expect(phone.panel).toContainText('0 showing · 1 snoozed');
  await phone.setClock('2027-01-06T07:01');
  await expect(phone.shade).toHaveText([/Book club/]);
  await expect(app.text('1 notification hidden')).toBeVisible();
});

test('an entry is copied, and opens its conversation or else its app', async ({
  app,
  phone,
}) => {
  const openEntry = async () => {
    await app.tab('History');
    await app.press(app.entries);
    await app.tap('Open');
  };
  await phone.press(/^Focus tile/);
  await phone.say('Plumber', 'Please use Gate B');
  await openEntry();
  await expect(phone.outside).toContainText('the original conversation');
  await phone.returnToApp();
  await app.tap('Copy');
  await expect(phone.panel).toContainText('Plumber: Please use Gate B');
  await phone.press('Kill the app');
  await openEntry();
  await expect(phone.outside).toContainText('its first screen');
  await phone.returnToApp();
  await phone.press('Uninstall');
  await app.tap('Open');
  await expect(app.role('alert')).toHaveText('Natter is no longer installed.');
});

test('hits are marked, a deletion is undone, and a filter is deleted', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  await phone.say('Plumber', 'Please use Gate B');
  for (const preset of ['Chat message', 'Invoice']) {
    await phone.press(preset);
  }
  await app.tab('History');
  await app.type('Search History', '"gate b"');
  await expect(app.hits).toHaveText(['Gate B']);
  await app.press(app.entries);
  await app.tap('Delete');
  await expect(app.text('No matches')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Clear search');
  await app.tap(/^Filter by app/);
  await app.choose('Natter');
  await app.tap(/^Filter by reason/);
  await app.choose('Focus');
  await app.tap('Delete these');
  await expect(app.dialog).toContainText('Delete 2 entries?');
  await app.answer('Delete');
  await app.tap('Show everything');
  await expect(app.entries).toHaveText([/invoice/]);
});

test('History pages on, and holds its place as entries come and go', async ({
  app,
  phone,
  page,
}) => {
  await phone.press(/^Focus tile/);
  await phone.press('Flood of 1,000');
  await app.tab('History');
  const row = app.text(/item 930$/);
  await expect(async () => {
    await app.entries.last().scrollIntoViewIfNeeded();
    await expect(row).toBeAttached({timeout: 200});
  }).toPass({intervals: [100]});
  await row.evaluate(element => element.scrollIntoView({block: 'center'}));
  const place = await row.boundingBox();
  await phone.post('Natter', 'Latest');
  await expect(app.role('button', 'New entries')).toBeVisible();
  await app.text(/item 929$/).click({delay: 1000});
  await expect(app.text(/item 929$/)).toHaveCount(0);
  expect(await row.boundingBox()).toEqual(place);
  await app.tap('New entries');
  await expect(app.text('Latest')).toBeInViewport();
});

test('the week has a text alternative, and leads to a noisy app’s rule', async ({
  app,
  phone,
}) => {
  await app.setMode('Trolley', 'Always block');
  await phone.press('Promotion');
  await phone.press('+1 day');
  await app.tab('Home');
  await app.tap(/^Your week/);
  await expect(
    app.role('img', /Tuesday: 1 Blocked\. Wednesday: none\.$/),
  ).toBeVisible();
  await app.tap('Trolley, 1 hidden');
  await app.tap(/^Sound settings/);
  await expect(phone.outside).toContainText('Trolley notifications');
});

test('the tile runs Focus, which mutes only when asked to', async ({
  app,
  phone,
}) => {
  await phone.press('Focus tile: off');
  await expect(app.text('Focus active')).toBeVisible();
  await expect(phone.panel).toContainText('Sounds on');
  await app.flipSetting('Mute all');
  await expect(phone.panel).toContainText('Sounds muted');
  await phone.press('Focus tile: on');
  await expect(phone.panel).toContainText('Sounds on');
});
