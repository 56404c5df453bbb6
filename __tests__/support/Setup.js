import fc from 'fast-check';

fc.configureGlobal({seed: Number(process.env.SEED ?? 2027)});

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
