/* global __dirname */
const assert = require('assert');
const fs = require('fs');
const path = require('path');

const TOOLING = ['dev', 'test', 'bench', 'e2e', '__tests__'];
const ROOT = path.resolve(__dirname, '..');

const {sources} = JSON.parse(fs.readFileSync(process.argv[2], 'utf8'));
const files = sources.map(source => path.relative(ROOT, source));
const strays = files.filter(file => TOOLING.includes(file.split(path.sep)[0]));

assert(files.includes('index.js'), "This is not the app's source map.");
assert(strays.length === 0, `The release holds tooling: ${strays.join(', ')}`);
console.log(`None of the release's ${files.length} modules is tooling.`);
