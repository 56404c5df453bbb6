import fs from 'fs';
import path from 'path';
import {OWN_PACKAGE} from '../../src/Constants';
import {capture, readSources, ROOT, textOf, textsOf} from './contract/Sources';

const sources = readSources();
const manifest = textOf(sources, 'main/AndroidManifest.xml');
const permissions = capture(
  manifest,
  /<uses-permission android:name="android\.permission\.(\w+)"/g,
);
const read = file => fs.readFileSync(path.join(ROOT, file), 'utf8');

test('a release cannot reach the network', () => {
  expect(permissions).not.toContain('INTERNET');
  expect(textOf(sources, 'release/AndroidManifest.xml')).toMatch(
    /permission\.INTERNET"\s+tools:node="remove"/,
  );
});

test('the privacy page explains exactly the permissions that are asked for', () => {
  const explained = capture(read('docs/privacy.md'), /^\| `([A-Z_]+)`/gm);
  expect(new Set(explained)).toEqual(new Set(permissions));
});

test.each(['cloud-backup', 'device-transfer'])('nothing goes to %s', route => {
  const rules = capture(
    textOf(sources, 'data_extraction_rules.xml'),
    new RegExp(`<${route}>(.*)</${route}>`, 'gs'),
  );
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('"@xml/data_extraction_rules"');
  expect(capture(rules, /<exclude domain="(\w+)" path="\."/g)).toEqual(
    expect.arrayContaining([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]),
  );
});

test('the Kotlin writes no log and passes on no exception message', () => {
  const kotlin = textsOf(sources, '.kt');
  expect(
    capture(kotlin, /(Log\.|println|printStackTrace|\.message\b)/g),
  ).toEqual([]);
  expect(capture(kotlin, /\breject\((.*)\)/g)).toEqual(['kind, kind']);
});

test("the rules know the app's own package", () => {
  expect(read('android/app/build.gradle')).toContain(
    `applicationId "${OWN_PACKAGE}"`,
  );
});

test.each(['ic_mark.xml', 'ic_launcher_foreground.xml'])(
  '%s draws the mark',
  icon => {
    const [outline] = capture(read('src/assets/mark.svg'), / d="(.*?)"/g);
    expect(textOf(sources, icon)).toContain(`android:pathData="${outline}"`);
  },
);
