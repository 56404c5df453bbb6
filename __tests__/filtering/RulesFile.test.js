import {readFileSync} from 'node:fs';
import {DAY} from '../../src/Constants';
import {setModes} from '../../src/store/edits/AppEdits';
import {
  exportRules,
  importRules,
  previewImport,
} from '../../src/store/edits/Transfer';
import {selectAppsByPackage} from '../../src/store/phone/Apps';
import {describeChanges} from '../../src/wording/Import';
import {fail, SETTINGS_WRITES} from '../../test/Faults';
import {after, BLOCK_CHAT, KILL, NIGHT, post, story} from '../support/Story';

const rulesOf = phone => {
  const {settings, appRules, parts, schedules, keywords} = phone.saved();
  return {settings, appRules, parts, schedules, keywords};
};

const pick = (phone, text) => {
  phone.state.file = {text};
  return phone.run(previewImport());
};

let source;
let exported;

beforeAll(async () => {
  source = await story([
    {schedule: {...NIGHT, bringBack: true}},
    {rule: {packageName: 'app.mail', mode: 'quiet_only', schedules: ['Night']}},
    {keyword: {text: 'скидка', wholeWord: true, packages: ['app.chat']}},
    {
      part: {
        packageName: 'app.chat',
        kind: 'chat',
        id: 'c',
        label: 'Crew',
        mode: 'block',
      },
    },
    {
      part: {
        packageName: 'app.chat',
        kind: 'chat',
        id: 'd',
        profile: null,
        label: 'Home',
        mode: 'priority',
      },
    },
    {rule: {packageName: 'app.mail', deliver: 30}},
    {settings: {theme: 'dark', retention: 'd7'}},
    post('a', 'private скидка'),
  ]);
  await source.run(exportRules());
  exported = source.state.file.text;
});

const edited = change => () => {
  const file = JSON.parse(exported);
  change(file);
  return JSON.stringify(file);
};

test('the file holds no history', () => {
  expect(exported).not.toContain('private');
});

test.each([
  ['as written', text => text],
  [
    'with a byte-order mark and CRLF',
    text => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  ],
  ['indented with tabs', text => JSON.stringify(JSON.parse(text), null, '\t')],
])('%s, it gives identical rules', async (name, resave) => {
  const phone = await story([BLOCK_CHAT]);
  await phone.run(importRules((await pick(phone, resave(exported))).rules));
  await phone.play({phone: 'killApp'});
  expect(rulesOf(phone)).toEqual(rulesOf(source));
});

test('the preview says what would change or be deleted, and changes nothing', async () => {
  const phone = await story([BLOCK_CHAT, post('a', 'Old'), after(10 * DAY)]);
  const before = rulesOf(phone);
  expect(await pick(phone, exported)).toMatchObject({
    expiring: 1,
    changes: {
      appRules: {
        added: [{label: 'Mail'}],
        changed: [],
        removed: [{label: 'Chat'}],
      },
      settings: [
        ['theme', 'dark'],
        ['retention', 'd7'],
      ],
    },
  });
  expect(rulesOf(phone)).toEqual(before);
  expect(await phone.texts()).toEqual(['Old']);
});

test('an import that cannot be stored applies none of it', async () => {
  const phone = await story([BLOCK_CHAT]);
  const before = rulesOf(phone);
  const {rules} = await pick(phone, exported);
  fail(phone, SETTINGS_WRITES);
  await expect(phone.run(importRules(rules))).rejects.toThrow(
    'nothing was changed',
  );
  expect(rulesOf(phone)).toEqual(before);
});

test.each([
  ['not valid JSON', () => exported.slice(0, -9)],
  ['not valid JSON', () => ''],
  ['field format', () => 'null'],
  [
    'version is wrong. It must be 1 or 2',
    edited(file => (file.version = {toString: 1})),
  ],
  ['parts[2].id is wrong', edited(file => file.parts.push(file.parts[0]))],
  ['larger than 1 MB', () => exported + ' '.repeat(2 ** 20)],
  [
    'newer Feltbell: its field version is 3',
    edited(file => (file.version = 3)),
  ],
  ['keywords is wrong. It is missing', edited(file => delete file.keywords)],
  [
    'settings.theme is wrong. It must be one of',
    edited(file => (file.settings.theme = 'pink')),
  ],
  ['schedules[0].days is wrong', edited(file => (file.schedules[0].days = 0))],
  [
    'keywords[0] is wrong. It must be an object',
    edited(file => (file.keywords = ['sale'])),
  ],
  [
    'keywords[0].wholeword is wrong',
    edited(file => (file.keywords[0].wholeword = true)),
  ],
  ['appRules[0].scheduleIds is wrong', edited(file => file.schedules.pop())],
  [
    'appRules[1].packageName is wrong',
    edited(file => file.appRules.push(file.appRules[0])),
  ],
  [
    'keywords[1].text is wrong',
    edited(file =>
      file.keywords.push({id: 'x', text: 'СКИДКА', packages: ['app.chat']}),
    ),
  ],
])('a refusal says %j', async (message, toText) => {
  await expect(pick(source, toText())).rejects.toThrow(message);
});

test('the example in the docs is accepted', async () => {
  const page = readFileSync(
    require.resolve('../../docs/rules-file.md'),
    'utf8',
  );
  const {rules} = await pick(source, page.match(/```json([^`]+)```/)[1]);
  expect(rules.keywords).toMatchObject([
    {text: 'sale', action: 'hide', enabled: true},
  ]);
});

test('a part with no label is named by its id', async () => {
  const parts = [
    {packageName: 'app.chat', kind: 'chat', id: 'crew', mode: 'block'},
  ];
  const {rules} = await pick(
    source,
    JSON.stringify({...JSON.parse(exported), parts}),
  );
  expect(rules.parts).toMatchObject([{label: 'crew'}]);
});

test('a photo is refused without being quoted', async () => {
  await expect(pick(source, '\ufffd\ufffdJFIF\u0000')).rejects.toThrow(
    /^This is not a Feltbell rules file: it is not valid JSON in UTF-8\.$/,
  );
});

test('a change that was undone leaves nothing to import', async () => {
  const phone = await story([BLOCK_CHAT]);
  await phone.run(exportRules());
  await phone.run(
    (await phone.run(setModes(['app.chat', 'app.mail'], 'block'))).undo,
  );
  expect(describeChanges((await phone.run(previewImport())).changes)).toEqual(
    [],
  );
});

describe('a version 1 file', () => {
  const settings = {
    theme: 'dark',
    retention: 'd30',
    filterOngoing: false,
    allowCallsAndAlarms: true,
    muteDuringFocus: false,
  };
  const importing = lists => ({
    import: {
      format: 'feltbell-rules',
      version: 1,
      settings,
      appRules: [],
      schedules: [],
      keywords: [],
      ...lists,
    },
  });

  test('of nearly 1 MB can be exported and imported again', async () => {
    const keywords = Array.from({length: 29000}, (_, i) => ({
      id: `k${i}`,
      text: `word ${i}`,
    }));
    expect(JSON.stringify(keywords).length).toBeGreaterThan(1000000);
    const phone = await story([importing({keywords})]);
    await phone.run(exportRules());
    expect(describeChanges((await phone.run(previewImport())).changes)).toEqual(
      [],
    );
  });

  test('may hold words that only today’s folding makes alike', async () => {
    const keywords = ['تخفیف', 'تخفيف', '\u064e'].map(text => ({
      id: text,
      text,
    }));
    expect(
      (await story([importing({keywords}), KILL])).saved().keywords,
    ).toHaveLength(3);
  });

  test('lists an app with no launcher icon, but not one that was uninstalled', async () => {
    const appRules = ['system.updater', 'app.shop'].map(packageName => ({
      packageName,
      mode: 'block',
    }));
    const phone = await story([{uninstall: 'app.shop'}, importing({appRules})]);
    const apps = selectAppsByPackage(phone.getStore().getState());
    expect(appRules.map(rule => apps.has(rule.packageName))).toEqual([
      true,
      false,
    ]);
  });
});
