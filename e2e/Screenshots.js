import {test} from './support/Test';
import {tour} from './support/Tour';

// These are kept in the repository; every other stop goes to build/.
const KEPT =
  `onboarding home showing-now week recap transcript conversations app-parts
  focus apps app-rule schedules
  schedule-editor keywords keyword-editor history history-detail settings tester
  diagnostics`.split(/\s+/);
const ANIMATION_TIME = 350;

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      hasAccess: false,
      viewport: {width: 392, height: 820},
      deviceScaleFactor: 1.5,
    });

    test('every screen', async ({app, phone, page}) => {
      await tour(app, phone, async name => {
        await page.waitForTimeout(ANIMATION_TIME);
        await page.screenshot({
          path: `${KEPT.includes(name) ? '' : 'build/'}screenshots/${name}-${colorScheme}.png`,
          style: '.handle {visibility: hidden}',
        });
      });
    });
  });
}

test('the simulated phone', async ({phone, page}) => {
  await phone.loadSampleWeek();
  await phone.press('Chat message');
  await phone.press('Bank alert');
  await page.screenshot({path: 'screenshots/simulator.png'});
});
