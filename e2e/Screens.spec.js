import axe from 'axe-core';
import {doubleTextSize, findLayoutFaults} from './support/Layout';
import {expect, test} from './support/Test';
import {tour} from './support/Tour';

const SIZES = {
  'small phone': {width: 320, height: 568},
  'small phone, 200% text': {width: 320, height: 640, isDoubled: true},
  landscape: {width: 780, height: 360},
  // The room that an open keyboard leaves.
  'keyboard open': {width: 360, height: 340},
};

const findSeriousViolations = async () => {
  await Promise.all(
    document
      .getAnimations()
      .filter(each => each.effect.getTiming().iterations === 1)
      .map(each => each.finished),
  );
  const {violations} = await window.axe.run(
    document.querySelector('[role=dialog]') ?? 'main',
  );
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
};

const checkLayout = async (page, name) => {
  expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
  await page.screenshot({
    path: test.info().outputPath(`${name}.png`),
    animations: 'disabled',
  });
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      hasAccess: false,
      viewport: {width: 412, height: 900},
    });

    test('axe finds nothing serious on any screen', async ({
      app,
      phone,
      page,
    }) => {
      await page.evaluate(axe.source);
      await tour(app, phone, async name => {
        expect
          .soft(await page.evaluate(findSeriousViolations), name)
          .toEqual([]);
        await checkLayout(page, name);
      });
    });
  });
}

for (const [size, {isDoubled, ...viewport}] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({hasAccess: false, viewport});

    test('every screen holds', async ({app, phone, page}) => {
      if (isDoubled) {
        await page.evaluate(doubleTextSize);
      }
      await tour(app, phone, name => checkLayout(page, name));
    });
  });
}

test('long names and right-to-left text hold', async ({app, phone, page}) => {
  const long = 'Donaudampfschifffahrtsgesellschaftswitwe';
  await page.setViewportSize(SIZES['small phone']);
  await phone.press(/^Focus tile/);
  await page.evaluate(
    name =>
      window.phone.post({
        key: name,
        packageName: `${name}.${name}`,
        appLabel: `${name} ${name}`,
        title: name.repeat(3),
        text: name.repeat(9),
      }),
    long,
  );
  await phone.press('Right to left');
  await app.tap('Stop Focus');
  await app.text('Your week').scrollIntoViewIfNeeded();
  await checkLayout(page, 'home');
  await app.tab('Schedules');
  await app.tap('Add schedule');
  await app.type('Name (optional)', long);
  await app.tap(/^Apps/);
  await checkLayout(page, 'dialog');
  await app.tickApps(long);
  await app.tap('Save');
  await checkLayout(page, 'schedules');
  await app.openRule(long);
  await checkLayout(page, 'rule');
  await app.tap('Back');
  await app.tab('History');
  await expect(app.entries).toHaveCount(2);
  await checkLayout(page, 'history');
  for (const index of [0, 1]) {
    await app.press(app.entries.nth(index));
    await expect(app.text('Why it was hidden')).toBeVisible();
    await checkLayout(page, `detail-${index}`);
    await app.tap('Back');
  }
});
