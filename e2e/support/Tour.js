import {expect} from '@playwright/test';

const freshInstall = async (app, phone, stop) => {
  await stop('onboarding', 'You set the rules');
  await app.tap('Open notification access settings');
  await phone.returnToApp();
  await stop('onboarding-refused', 'Access is still off');
  await phone.flip('Access granted', true);
  await stop('home-empty', '0 hidden today');
  await app.tab('Schedules');
  await stop('schedules-empty', 'No quiet hours yet');
  await app.tap('Keywords');
  await stop('keywords-empty', 'No keywords yet');
  await app.tap('Back');
  await app.tab('History');
  await stop('history-empty', 'Nothing hidden yet');
  await app.tab('Home');
};

const home = async (app, phone, stop) => {
  await phone.loadSampleWeek();
  await stop('home', 'While you were away');
  await app.tap('Pause filtering');
  await stop('dialog-pause');
  await app.tap('25 min');
  await stop('focus', 'Ends at');
  await app.tap('Back');
  await stop('home-focus', 'Focus active');
  await app.tap('Stop Focus');
  await app.tap('Other length');
  await stop('dialog-focus-length');
  await app.text('Showing now').evaluate(heading => heading.scrollIntoView());
  await stop('showing-now', 'Showing now');
  await app.press(app.showing.first());
  await stop('dialog-part');
  await app.tap(/^Your week/);
  await stop('week', 'Noisiest apps');
  await app.tap('Back');
};

const conversations = async (app, phone, stop) => {
  await app.tap(/^See all/);
  await stop('recap', 'Year 4 parents');
  await app.press(app.threads.filter({hasText: 'Year 4 parents'}));
  await stop('transcript', 'Unread from here');
  await app.tap('Back');
  await app.tap('Back');
};

const apps = async (app, phone, stop) => {
  await app.tab('Apps');
  await stop('apps', 'Acorn Bank');
  await app.tap('Sort apps');
  await stop('dialog-sort');
  await app.tap('Select');
  await app.pick('checkbox', /^Brolly/);
  await stop('apps-selecting', '1 selected');
  await app.tap('Set mode');
  await stop('dialog-mode');
  await app.tap('Stop selecting');
  await app.openRule('Natter');
  await stop('app-rule', /\d notifications hidden/);
  await app
    .role('heading', 'Chats')
    .evaluate(heading => heading.scrollIntoView());
  await stop('app-parts', 'Categories');
  await app.tap(/^All \d chats/);
  await stop('chats', 'Family');
  await app.tap('Back');
  await app.tap(/^Deliver At/);
  await app.choose('At set times');
  await stop('deliver', 'Delivery times');
  await app.tap(/^Delivery times/);
  await stop('delivery-times', 'Add a time');
  await app.tap('Back');
  await app.tap('Back');
};

const schedules = async (app, phone, stop) => {
  await app.tab('Schedules');
  await stop('schedules', 'After work');
  await app.tap('Delete Night');
  await stop('dialog-delete-schedule');
  await app.tap(/^Night/);
  await stop('schedule-editor', 'Ends next day');
  await app.tap(/^Apps/);
  await stop('dialog-apps');
  await app.pick('checkbox', 'Sunday');
  await app.tap('Back');
  await stop('dialog-discard');
  await app.tap('Save');
};

const keywords = async (app, phone, stop) => {
  await app.tap('Keywords');
  await stop('keywords', 'Your words');
  await app.tap(/^Edit Offer/);
  await stop('keyword-editor', 'Latest matches');
  await app.tap('Back');
  await app.tap('Back');
};

const history = async (app, phone, stop) => {
  await app.tab('History');
  await stop('history', /^Today$/);
  await app.pick('switch', 'By chat');
  await stop('conversations', 'Year 4 parents');
  await app.pick('switch', 'By chat');
  await app.tap(/^Filter by app/);
  await stop('dialog-filter-app');
  await app.tap(/^Filter by reason/);
  await stop('dialog-filter-reason');
  await app.tap('Clear all');
  await stop('dialog-clear');
  await app.type('Search History', '"gate b"');
  await expect(app.hits.first()).toBeVisible();
  await stop('history-search', 'Delete these');
  await app.press(app.entries.first());
  await stop('history-detail', 'Why it was hidden');
  await app.tap('Back');
};

const settings = async (app, phone, stop) => {
  await app.tab('Settings');
  await stop('settings', 'Keep history');
  await app.pickSetting('7 days');
  await stop('dialog-retention');
  const rules = await app.exportRules();
  await stop('snackbar', 'Rules exported');
  await app.tap('Dismiss message');
  await app.importRules({...rules, keywords: []});
  await stop('dialog-import');
  await app.openFromSettings('Test a notification');
  await app.tap(/Choose another app/);
  await app.choose('Brolly');
  await app.type('Text or sender', 'Umbrella sale');
  await stop('tester', 'It would be hidden');
  await app.tap('Back');
  await app.flipSetting('Lock History');
  await app.tab('History');
  await stop('locked', 'History is locked');
  await phone.flip('Access granted', false);
  await app.openFromSettings('Diagnostics');
  await stop('diagnostics', 'Battery restrictions');
  await app.tap('Back');
  await app.tab('Home');
  await app.text('Notification access is off').scrollIntoViewIfNeeded();
  await stop('home-revoked', 'Not filtering');
};

/** Goes from install through a sample week, calling `look` at each screen and dialog. */
export const tour = async (app, phone, look) => {
  const stop = async (name, landmark) => {
    await expect(
      landmark ? app.text(landmark).first() : app.dialog,
    ).toBeVisible();
    await look(name);
    if (!landmark) {
      await app.answer(/^(Cancel|Keep editing)$/);
    }
  };
  for (const leg of [
    freshInstall,
    home,
    conversations,
    apps,
    schedules,
    keywords,
    history,
    settings,
  ]) {
    await leg(app, phone, stop);
  }
};
