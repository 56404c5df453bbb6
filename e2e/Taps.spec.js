import {expect, test} from './support/Test';

test('two quick taps are one action', async ({app, page}) => {
  const input = await page.context().newCDPSession(page);
  // Each event carries its own time, so a slow machine cannot stretch the gap.
  const tapTwice = async control => {
    await control.hover();
    await page.waitForTimeout(600);
    const {x, y, width, height} = await control.boundingBox();
    const start = Date.now();
    for (const delay of [0, 150]) {
      await page.waitForTimeout(delay);
      for (const type of ['mousePressed', 'mouseReleased']) {
        await input.send('Input.dispatchMouseEvent', {
          type,
          x: x + width / 2,
          y: y + height / 2,
          button: 'left',
          clickCount: 1,
          timestamp: (start + delay) / 1000,
        });
      }
    }
    await page.waitForTimeout(600);
  };
  const words = app.role('button', /^Edit/);

  await app.tap('Pause filtering');
  await tapTwice(app.dialog.getByRole('button', {name: 'For 15 minutes'}));
  await expect(app.text('Start Focus')).toHaveText('Start Focus');
  await app.tap('Until stopped');
  await app.tap('Back');
  await tapTwice(app.role('button', 'Pause filtering'));
  await app.answer('For 1 hour');
  await tapTwice(app.role('button', 'Resume'));
  await expect(app.text('Focus active')).toBeVisible();
  await app.openFromSettings('Manage keywords');
  await tapTwice(app.role('button', 'Add Sale'));
  await expect(words).toHaveCount(1);
  await app.addWord('one');
  await app.addWord('two');
  await expect(words).toHaveCount(3);
  await tapTwice(app.role('button', 'Delete two'));
  await expect(words).toHaveCount(2);
});

test('each deletion keeps its Undo, which can be tried again and covers nothing', async ({
  app,
  phone,
}) => {
  const undos = app.role('button', 'Undo');
  await app.tab('Schedules');
  await app.tap('Keywords');
  for (const name of [
    'Add Sale',
    'Add Offer',
    'Delete Sale',
    'Delete Offer',
    'Back',
  ]) {
    await app.tap(name);
  }
  const button = await app.role('button', 'Add schedule').boundingBox();
  expect((await undos.first().boundingBox()).y).toBeGreaterThan(
    button.y + button.height,
  );
  await app.press(undos.last());
  await phone.flip('Settings writes fail', true);
  await app.press(undos);
  await expect(app.role('alert')).toContainText('Could not save');
  await phone.flip('Settings writes fail', false);
  await app.press(undos);
  await app.tap('Keywords');
  await expect(app.role('button', /^Edit/)).toHaveCount(2);
});
