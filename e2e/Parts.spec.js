import {expect, test} from './support/Test';

test('two taps quiet one chat from what is showing, and family gets through', async ({
  app,
  phone,
}) => {
  await phone.press('40 messages');
  await phone.say('Family', 'Did you see Year 4 parents?');
  await phone.press('Next message');
  await phone.press('Promotion');
  await expect(app.showing).toHaveText([/Year 4 parents/, /Family/, /Trolley/]);
  await app.press(app.showing.first());
  await app.choose('Always block');
  await app.tap('Move 1 now showing to History');
  await phone.say('Year 4 parents', 'More');
  await expect(app.showing).toHaveText([/Family/, /Trolley/]);
  await app.press(app.showing.last());
  await app.choose('Priority');
  await expect(app.showing.last()).toHaveText(/Priority/);
  await expect(app.text('Choose what matters')).toHaveCount(0);
  await expect(app.text('Hide by keyword')).toBeVisible();

  await app.openRule('Natter');
  await app.tap(/^Sound settings in/);
  await expect(phone.outside).toContainText('chat-year-4-parents');
  await phone.returnToApp();
  await app.tap('Test a notification');
  await app.tap('Choose a chat');
  await app.choose('Year 4 parents');
  await expect(
    app.text('The chat “Year 4 parents” of Natter is set to'),
  ).toBeVisible();
});

test('a work entry has a badge, a rule of its own, and opens no other copy', async ({
  app,
  phone,
}) => {
  await app.tab('Schedules');
  await app.tap('Add schedule');
  await app.setTime('Start time', '00:00');
  await app.setTime('End time', '00:00');
  await app.pick('radio', 'Weekdays');
  await app.pick('switch', /^All work apps/);
  await app.tap('Save');
  await expect(app.role('button', /^Weekdays All day/)).toBeVisible();
  await expect(
    app.role('img', /Friday: All day\. Saturday: none/),
  ).toBeVisible();
  await phone.press('Work mail');
  await phone.press('Invoice');
  await app.pick('switch', 'Weekdays');
  await expect(app.text('Silences')).toHaveCount(0);
  await phone.press('Kill the app');
  await app.tab('History');
  await expect(app.entries).toHaveText([/Work.*Quiet Hours.*Expenses/]);
  await app.press(app.entries);
  await app.tap('Open');
  await expect(app.role('alert')).toContainText('cannot open the work copy');
  await app.tap(/^Rule for this work copy/);
  await app.choose('Always block');
  await phone.press('Work mail');
  await expect(phone.shade).toHaveText([/invoice/]);
});

test('an app’s rule stays short with 200 chats', async ({app, page}) => {
  await page.evaluate(() => {
    for (let n = 1; n <= 200; n += 1) {
      window.phone.post({
        key: `${n}`,
        packageName: 'example.natter',
        title: `Crew ${n}`,
        messages: [{text: 'Hi'}],
      });
    }
  });
  await app.openRule('Natter');
  await expect(app.role('button', /^Crew/)).toHaveCount(3);
  await app.tap('All 200 chats');
  await app.type('Search chats', 'crew 107');
  await app.tap(/^Crew 107/);
  await app.choose('Always block');
  await app.tap('Back');
  await expect(app.role('button', 'Crew 107 Blocked')).toBeVisible();
});

test('keywords share one list, split at commas, and say where they are idle', async ({
  app,
}) => {
  await app.setMode('Trolley', 'Always block');
  await app.openFromSettings('Manage keywords');
  await app.addWord('offer, coupon, 1,000 points');
  await app.answer(/^Add 3 words/);
  await app.pick('radio', 'Always allow');
  await app.tap('Add Delivered');
  await expect(app.role('button', /^Edit/)).toHaveCount(4);
  await expect(
    app.role('button', /^Edit Delivered.*Whole word.*No effect in Trolley/),
  ).toBeVisible();
  await app.type('Word or phrase', 'Offer');
  await app.tap('Whole word or chosen apps');
  await app.pick('radio', 'Chosen apps');
  await app.tickApps('Trolley');
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('“Offer” saved');
  await app.tap('Back');
  await app.openRule('Trolley');
  await app.tap('Offer Always allow');
  await app.tap('Delete');
  await expect(app.role('alert')).toHaveText('“Offer” deleted');
  await expect(app.role('button', /^Offer/)).toHaveCount(0);
});

test('apps are found without accents, namesakes are told apart, and Priority wins', async ({
  app,
  page,
}) => {
  await page.evaluate(() =>
    ['game.red', 'game.blue'].forEach(key =>
      window.phone.post({
        key,
        packageName: key,
        appLabel: 'Pokémon',
        text: 'Hi',
      }),
    ),
  );
  await app.tab('Apps');
  await app.type('Search apps', 'pokemon');
  await app.press(app.role('switch', 'Priority for Pokémon').first());
  await app.tap('Select');
  await app.tap('Select all');
  await app.tap('Set mode');
  await app.answer(/^Always block/);
  await expect(app.role('alert')).toHaveText(/^1 app changed\. Priority wins/);
  await app.tab('Schedules');
  await app.tap('Add schedule');
  await app.tap(/^Apps/);
  await app.dialog.getByRole('searchbox').fill('pokemon');
  await expect(app.dialog.getByRole('checkbox')).toHaveText([
    /game\.red · Priority/,
    /game\.blue/,
  ]);
});

test('a chat says that it follows its category, and the tester knows its name', async ({
  app,
  phone,
}) => {
  await phone.say('Book club', 'Hello');
  await app.openFromSettings('Manage keywords');
  await app.addWord('club,');
  await app.answer(/^Add 1 word/);
  await app.tap('Back');
  await app.openRule('Natter');
  await app.tap(/^Group chats/);
  await app.choose('Quiet Hours only');
  await expect(app.role('alert')).toHaveText(
    'Saved, but no schedule silences it yet.',
  );
  await app.tap(/^Book club Follows its category/);
  await app.choose('Follow its category.*Quiet Hours only');
  await app.tap('Test a notification');
  await app.tap('Choose a chat');
  await app.choose('Book club');
  await expect(app.text('It contains the keyword “club”.')).toBeVisible();
});
