import {expect, test} from './support/Test';

test('a busy chat during Focus leaves each message once', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  await phone.say('Year 4 parents', 'Door code 447190');
  for (const action of ['Reply', 'Post again unchanged', '40 messages']) {
    await phone.press(action);
  }
  await expect(phone.shade).toHaveCount(0);
  await app.tap('41 hidden today');
  await app.type('Search History', '447190 door');
  await expect(app.entries).toHaveText([/Year 4 parents.*: Door code/]);
  await app.press(app.entries);
  await app.tap('See it in the conversation');
  await expect(app.messages.filter({hasText: '447190'})).toBeInViewport();
});

test('the recap leads through each chat, and the badge follows', async ({
  app,
  phone,
}) => {
  await app.tap('25 min');
  await phone.say('Five-a-side', 'Pitch 9');
  await phone.press('40 messages');
  await phone.say('Plumber', 'On my way');
  await phone.press('Invoice');
  await phone.press('+25 min');
  await phone.press('Open reminder');
  await expect(app.threads).toHaveText([
    /Pigeonhole.*invoice/,
    /Plumber.*On my way/,
    /(Keeper|more).*Five-a-side.+: .+ \(40\)/,
  ]);
  await app.press(app.threads.nth(1));
  await expect(app.messages.last()).toHaveText(/On my way/);
  await app.waitToBeSeen();
  await app.tap('Next unread: Five-a-side');
  await expect(app.text('Unread from here')).toBeInViewport();
  await app.tap('Delete conversation');
  await expect(app.dialog).toContainText('Delete this conversation?');
  await app.answer('Delete');
  await expect(app.role('tab', 'History, 1 unread')).toBeVisible();
  await app.press(app.threads);
  await app.waitToBeSeen();
  await app.tap('Delete these');
  await app.answer('Delete');
  await expect(app.text('Nothing left here')).toBeVisible();
  await app.tap('Back');
  await expect(app.text('Nothing to catch up on')).toBeVisible();
  await expect(app.role('tab', 'History')).toBeVisible();
});

test('a transcript of the sample week opens at the first unread, and pages both ways', async ({
  app,
  phone,
}) => {
  await phone.loadSampleWeek();
  await phone.press(/^Focus tile/);
  await phone.press('40 messages');
  await phone.say('Year 4 parents', 'The very last');
  await app.tab('History');
  await app.pick('switch', 'By chat');
  await app.press(app.threads.first());
  await expect(app.text('Unread from here')).toBeInViewport();
  await app.tap('Earlier messages');
  await expect(app.text('Unread from here')).not.toBeInViewport();
  await expect(async () => {
    await app.messages.last().scrollIntoViewIfNeeded();
    await expect(app.messages.last()).toHaveText(/The very last/, {
      timeout: 200,
    });
  }).toPass({intervals: [100]});
  await app.tap('Rule for this chat');
  await app.choose('Priority');
  await phone.press('Next message');
  await expect(phone.shade.filter({hasText: 'Year 4 parents'})).toHaveCount(1);
});

test('opening one entry in its app leaves the others unread', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  for (const text of ['One', 'Two', 'Three']) {
    await phone.post('Natter', text);
  }
  await app.tab('History');
  await app.type('Search History', 'two');
  await app.press(app.entries.filter({hasText: 'Two'}));
  await app.tap('Open');
  await phone.returnToApp();
  await app.tap('Back');
  await app.tab('Home');
  await app.tap('3 hidden today');
  await expect(app.entries).toHaveCount(3);
  await expect(app.entries.getByLabel('Unread')).toHaveCount(2);
  await app.tap('Mark all read');
  await expect(app.entries.getByLabel('Unread')).toHaveCount(0);
  await expect(app.role('tab', 'History')).toBeVisible();
});

test('a long entry opens at its hit, with its actions in reach', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  await phone.post(
    'Town Crier',
    `${'And so on. '.repeat(400)}José spoke. ${'And more. '.repeat(400)}`,
  );
  await app.tab('History');
  await app.type('Search History', 'jose');
  await expect(app.hits).toHaveText(['José']);
  await app.press(app.entries);
  await expect(app.role('button', 'Copy')).toBeInViewport();
  await expect(app.hits).toBeInViewport();
  await app.tap('Show from the start');
  await expect(app.hits).not.toBeInViewport();
});

test('Lock History guards all saved text, and locks again on leaving', async ({
  app,
  phone,
  page,
}) => {
  const secrets = page.getByRole('main').getByText(/4471|Book club/);
  await app.flipSetting('Lock History');
  await phone.press(/^Focus tile/);
  await phone.say('Book club', 'Door code 4471');
  await phone.press(/^Focus tile/);
  await app.flipSetting('Lock History');
  await phone.unlock('Back out');
  await expect(app.role('switch', /^Lock History/)).toBeChecked();
  await app.openFromSettings('Manage keywords');
  await app.type('Word or phrase', 'door');
  await expect(app.text('It matches nothing showing now')).toBeVisible();
  await app.type('Word or phrase', '');
  await app.tap('Back');
  await app.tab('History');
  await expect(app.text('History is locked')).not.toHaveCount(0);
  await app.tab('Home');
  await expect(secrets).toHaveCount(0);
  await app.tap('Unlock to read');
  await phone.unlock('Give the right PIN');
  await app.press(app.threads);
  await app.tap('Rule for this chat');
  await page.evaluate(() => [false, true].forEach(window.phone.setInFront));
  await expect(app.dialog).toHaveCount(0);
  await expect(secrets).toHaveCount(0);
  await phone.flip('Screen lock is set', false);
  await expect(app.messages.last()).toHaveText(/4471/);
});

test('a word begun from an entry is locked with History', async ({
  app,
  phone,
  page,
}) => {
  await app.flipSetting('Lock History');
  await phone.press(/^Focus tile/);
  await phone.post('Pigeonhole', 'Your result is ready');
  await app.tab('History');
  await app.tap('Unlock');
  await phone.unlock('Give the right PIN');
  await app.press(app.entries);
  await app.tap(/^Always allow/);
  const field = app.role('textbox', 'Word or phrase');
  await expect(field).toHaveValue('Your result is ready');
  await page.evaluate(() => [false, true].forEach(window.phone.setInFront));
  await expect(app.text('History is locked')).toBeVisible();
  await expect(field).toHaveCount(0);
});

test('Next unread visits each chat once, and what is scrolled past is read', async ({
  app,
  phone,
}) => {
  await phone.press(/^Focus tile/);
  for (const chat of ['Family', 'Book club', 'Five-a-side']) {
    await phone.say(chat, 'First');
    await phone.press('40 messages');
    await phone.say(chat, 'The very last');
  }
  await phone.press(/^Focus tile/);
  await app.press(app.threads.first());
  await app.tap('Next unread: Book club');
  await app.tap('Next unread: Family');
  await expect(async () => {
    await app.messages.last().scrollIntoViewIfNeeded();
    await expect(
      app.messages.filter({hasText: 'The very last'}),
    ).toBeInViewport({timeout: 50});
  }).toPass({intervals: [20]});
  await app.waitToBeSeen();
  await expect(app.role('button', /^Next unread/)).toHaveCount(0);
  await app.tap('Back');
  await expect(app.threads).toHaveText([/Five-a-side/, /Book club/]);
});
