import fs from 'fs';
import path from 'path';

export const ROOT = path.resolve(__dirname, '../../..');
export const MAIN = 'android/app/src/main';

export const listFiles = folder =>
  fs
    .readdirSync(path.join(ROOT, folder), {recursive: true})
    .map(file => `${folder}/${file.replaceAll(path.sep, '/')}`);

/** Both sides of the bridge, as `{path: text}`. */
export const readSources = () =>
  Object.fromEntries(
    [
      ...listFiles('android/app/src'),
      ...listFiles('src/device'),
      'src/services/Device.js',
      'src/Constants.js',
      'index.js',
      'app.json',
    ]
      .filter(file => /\.(kt|xml|js|json)$/.test(file))
      .map(file => [
        file,
        fs.readFileSync(path.join(ROOT, file), 'utf8').replaceAll('\r', ''),
      ]),
  );

export const pathOf = (sources, ending) =>
  Object.keys(sources).find(file => `/${file}`.endsWith(`/${ending}`));

export const textOf = (sources, ending) => sources[pathOf(sources, ending)];

export const textsOf = (sources, extension) =>
  Object.keys(sources)
    .filter(file => file.endsWith(extension))
    .map(file => sources[file]);

/** The first group of each match, in one text or a list of them. */
export const capture = (texts, pattern) =>
  [texts]
    .flat()
    .flatMap(text => [...text.matchAll(pattern)].map(([, group]) => group));
