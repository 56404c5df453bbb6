import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

// Two taps in one place, sooner than this, are taken for a double tap.
const PACE = 400;

/** Works the app as its user does: by what the screen in front says. */
export const driveApp = page => {
  const app = page.getByRole('main');
  const dialog = page.getByRole('dialog');
  const role = (kind, name) => app.getByRole(kind, {name, exact: true});
  let last = {};
  const press = async control => {
    await control.hover();
    const box = await control.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - last.x, y - last.y) < 150) {
      await page.waitForTimeout(Math.max(0, last.at + PACE - Date.now()));
    }
    await control.click();
    last = {x, y, at: Date.now()};
  };
  const pick = (kind, name) => press(role(kind, name));
  const tap = name => pick('button', name);
  const tab = name => press(app.getByRole('tab', {name}));
  // Tabs that were visited stay in the page, hidden from assistive technology.
  const inFront = locator =>
    locator.and(page.locator(':not([aria-hidden=true] *):visible'));

  const answer = async name => {
    await press(dialog.getByRole('button', {name, exact: true}));
    await expect(dialog).toHaveCount(0);
  };
  const openRule = async label => {
    await tab('Apps');
    await role('searchbox', 'Search apps').fill(label);
    await tap(new RegExp(`^${label}`));
  };
  const editRule = async (label, kind, name) => {
    await openRule(label);
    const control = role(kind, new RegExp(`^${name}`));
    await press(control);
    await expect(control).toBeChecked();
    await tap('Back');
  };
  const openSetting = async (kind, name) => {
    await tab('Settings');
    await pick(kind, new RegExp(`^${name}`));
  };

  return {
    dialog,
    entries: inFront(app.getByTestId('entry')),
    hits: inFront(app.getByTestId('hit')),
    threads: inFront(app.getByTestId('thread')),
    messages: inFront(app.getByTestId('message')),
    showing: inFront(app.getByTestId('showing')),
    role,
    press,
    pick,
    choose: async name => {
      await press(dialog.getByRole('radio', {name: new RegExp(`^${name}`)}));
      await expect(dialog).toHaveCount(0);
    },
    waitToBeSeen: () => page.waitForTimeout(1500),
    tap,
    tab,
    answer,
    openRule,
    text: text => inFront(app.getByText(text)),
    type: (label, text) =>
      inFront(app.getByLabel(label, {exact: true})).fill(text),
    setMode: (label, mode) => editRule(label, 'radio', mode),
    makePriority: label => editRule(label, 'switch', 'Priority'),
    flipSetting: name => openSetting('switch', name),
    pickSetting: name => openSetting('radio', name),
    openFromSettings: name => openSetting('button', name),
    addWord: async word => {
      await role('textbox', 'Word or phrase').fill(word);
      await tap('Add');
    },
    setTime: async (label, time) => {
      await tap(new RegExp(`^${label},`));
      await dialog.getByLabel('Hour and minute').fill(time);
      await answer('OK');
    },
    exportRules: async () => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        openSetting('button', 'Export rules'),
      ]);
      return JSON.parse(await readFile(await download.path(), 'utf8'));
    },
    importRules: async rules => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        openSetting('button', 'Import rules'),
      ]);
      await chooser.setFiles({
        name: 'rules.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify(rules)),
      });
    },
    tickApps: async (...labels) => {
      for (const name of labels) {
        await dialog.getByRole('searchbox').fill(name);
        await press(dialog.getByRole('checkbox', {name}));
      }
      await answer('Done');
    },
  };
};
