import {expect} from '@playwright/test';

/** Works the simulator's panel, unfolding it if the window is phone-sized. */
export const drivePhone = page => {
  const panel = page.locator('.panel');
  const handle = page.locator('.handle');
  const outside = page.getByRole('region', {name: 'Outside Feltbell'});
  const click = name => panel.getByRole('button', {name, exact: true}).click();

  const inPanel =
    work =>
    async (...args) => {
      const isFolded = await handle.isVisible();
      const toggle = () => isFolded && handle.click();
      await toggle();
      await work(...args);
      await expect(panel).toHaveAttribute('aria-busy', 'false', {
        timeout: 90000,
      });
      await page.evaluate(() => window.phone.settle());
      await toggle();
    };

  const reloadBy = async trigger => {
    await Promise.all([page.waitForEvent('load'), trigger()]);
    await panel.waitFor({state: 'attached'});
  };

  return {
    panel,
    outside,
    shade: panel.locator('.shade li'),
    open: () => reloadBy(() => page.goto('/')),
    reset: () => reloadBy(() => click('Reset')),
    press: inPanel(click),
    flip: inPanel((label, isOn) => panel.getByLabel(label).setChecked(isOn)),
    choose: inPanel((label, option) =>
      panel.getByLabel(label).selectOption(option),
    ),
    post: inPanel(async (app, text, title = '') => {
      await panel.getByLabel('From').selectOption(app);
      await panel.getByLabel('Title').fill(title);
      await panel.getByLabel('Message').fill(text);
      await click('Post');
    }),
    say: inPanel(async (chat, text) => {
      await panel.getByLabel(/^Chat/).selectOption(chat);
      await panel.getByLabel('Says').fill(text);
      await click('Next message');
    }),
    unlock: name =>
      page
        .getByRole('region', {name: 'Screen lock'})
        .getByRole('button', {name})
        .click(),
    setClock: inPanel(async local => {
      await panel.getByLabel('Date and time').fill(local);
      await click('Set clock');
    }),
    loadSampleWeek: inPanel(() => click('Load a sample week')),
    returnToApp: () => outside.getByRole('button').click(),
  };
};
