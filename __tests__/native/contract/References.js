import fs from 'fs';
import path from 'path';
import {readDeclarations} from './Kotlin';
import {capture, MAIN, ROOT, textsOf} from './Sources';

const LIBRARIES = {
  'com.facebook.react.': 'react-native/ReactAndroid/src/main/java',
  'com.swmansion.rnscreens.': 'react-native-screens/android/src/main/java',
};
const WRITTEN_BY_GRADLE = [
  'com.facebook.react.PackageList',
  'com.facebook.react.ReactNativeApplicationEntryPoint.loadReactNative',
  'com.feltbell.R',
];

const isInLibrary = (folder, name) => {
  const [, className, member] = /^(.*?\.[A-Z]\w*)(?:\.(\w+))?$/.exec(name);
  const stem = path.join(ROOT, 'node_modules', folder, ...className.split('.'));
  return [`${stem}.kt`, `${stem}.java`]
    .filter(file => fs.existsSync(file))
    .map(file => fs.readFileSync(file, 'utf8'))
    .some(
      text =>
        readDeclarations(text).includes(className) &&
        (!member || new RegExp(`public (fun|val) ${member}\\b`).test(text)),
    );
};

const canImport = (name, declared) => {
  const prefix = Object.keys(LIBRARIES).find(start => name.startsWith(start));
  if (declared.includes(name) || WRITTEN_BY_GRADLE.includes(name)) {
    return true;
  }
  // The platform's own classes are not here to be looked up.
  return prefix
    ? isInLibrary(LIBRARIES[prefix], name)
    : /^(androidx?|java)\./.test(name);
};

const listResources = sources =>
  Object.entries(sources).flatMap(([file, text]) => {
    const [, kind, name] = /\/res\/([a-z]+)[^/]*\/(\w+)\./.exec(file) ?? [];
    if (kind !== 'values') {
      return kind ? [`${kind}/${name}`] : [];
    }
    // A value that exists only at night crashes by day.
    return file.includes('/values/')
      ? capture(text, /<(\w+ name="\w+)/g).map(tag =>
          tag.replace(' name="', '/'),
        )
      : [];
  });

const listResourceUses = sources =>
  [
    ...capture(textsOf(sources, '.xml'), /[">]@(\w+\/\w+)/g),
    ...capture(textsOf(sources, '.kt'), /\bR\.(\w+\.\w+)/g),
  ]
    .map(use => use.replace('.', '/'))
    // These are AppCompat's.
    .filter(use => !use.includes('/abc_'));

/** Each class, import or resource that is named but does not exist. */
export const findBrokenReferences = sources => {
  const kotlin = textsOf(sources, '.kt');
  const declared = kotlin.flatMap(readDeclarations);
  const resources = listResources(sources);
  const missing = (kind, names, exists) =>
    [...new Set(names)]
      .filter(name => !exists(name))
      .map(name => `${kind} ${name} is missing`);
  return [
    ...missing(
      'manifest class',
      capture(
        sources[`${MAIN}/AndroidManifest.xml`],
        /android:name="(\.[\w.]+)"/g,
      ),
      name => declared.includes(`com.feltbell${name}`),
    ),
    ...missing('import', capture(kotlin, /^import ([\w.]+)/gm), name =>
      canImport(name, declared),
    ),
    ...missing('resource', listResourceUses(sources), name =>
      resources.includes(name),
    ),
  ];
};
