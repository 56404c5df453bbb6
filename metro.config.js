const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// An inlined require is a call on every use. The rules run for each
// notification and are all small, so they load their imports once instead.
const RULES = path.join(__dirname, 'src/rules');
const blockList = Object.fromEntries(
  readdirSync(RULES).map(file => [path.join(RULES, file), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: {blockList}},
    }),
  },
});
