const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TOOLING = ['dev', 'test', '__tests__', 'bench', 'e2e'];
// Each layer may import only those after it.
const LAYERS = ['screens', 'hooks', 'components', 'store', 'services', 'rules'];
const SHELL = ['App', 'Navigation'];

const forbid = (files, names) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {name: 'react-native', importNames: ['Platform', 'Alert']},
          {name: 'react-native-ui-lib', message: 'Import one component.'},
        ],
        patterns: [
          {
            regex: `^\\.(.*)/(${names.join('|')})(/|$)`,
            caseSensitive: true,
            message: 'Imports run one way: see docs/architecture.md.',
          },
        ],
      },
    ],
  },
});

const layer = (name, alsoForbidden = []) =>
  forbid(
    [`src/${name}/**`],
    [
      ...TOOLING,
      ...SHELL,
      'device',
      ...LAYERS.slice(0, LAYERS.indexOf(name)),
      ...alsoForbidden,
    ],
  );

module.exports = [
  {ignores: ['android/', 'build/', 'coverage/']},
  ...reactNative,
  {
    languageOptions: {globals: {TextEncoder: 'readonly'}},
    rules: {'no-undef': 'error', 'no-bitwise': 'off'},
  },
  {
    files: ['*.js', ...TOOLING.map(folder => `${folder}/**`)],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  forbid(['index.js'], TOOLING),
  forbid(['src/**'], [...TOOLING, 'device']),
  layer('screens', ['services']),
  layer('hooks', ['services']),
  layer('components', ['store', 'services', 'rules']),
  layer('store'),
  layer('services'),
  layer('rules'),
  forbid(
    ['src/wording/**'],
    [...TOOLING, ...SHELL, 'device', ...LAYERS.slice(0, -1)],
  ),
  forbid(['src/device/**'], [...TOOLING, ...SHELL, ...LAYERS]),
  forbid(['dev/**'], ['device']),
  forbid(['test/**'], ['dev', 'device', ...SHELL, ...LAYERS]),
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now', message: 'Ask the clock.'},
      ],
    },
  },
];
