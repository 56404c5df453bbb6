import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';

/** Works the app as its user does: by what the screen in front says. */
export const driveApp = page => {
  const app = page.getByRole('main');
  const dialog = page.getByRole('dialog');
  const role = (kind, name) => app.getByRole(kind, {name, exact: true});
  const tap = name => role('button', name).click();
  const tab = name => app.getByRole('tab', {name}).click();
  // Tabs that were visited stay in the page, hidden from assistive technology.
  const inFront = locator =>
    locator.and(page.locator(':not([aria-hidden=true] *):visible'));

  const answer = async name => {
    await dialog.getByRole('button', {name, exact: true}).click();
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
    await control.click();
    await expect(control).toBeChecked();
    await tap('Back');
  };
  const openSetting = async (kind, name) => {
    await tab('Settings');
    await role(kind, new RegExp(`^${name}`)).click();
  };

  return {
    dialog,
    entries: inFront(app.getByTestId('entry')),
    hits: inFront(app.getByTestId('hit')),
    role,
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
        await dialog.getByRole('checkbox', {name}).click();
      }
      await answer('Done');
    },
  };
};
