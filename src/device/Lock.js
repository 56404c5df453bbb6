import {NativeModules} from 'react-native';

const {FeltbellLock} = NativeModules;

export const lock = {
  hasScreenLock: () => FeltbellLock.hasScreenLock(),
  unlock: () => FeltbellLock.unlock(),
  blankRecents: isBlank => FeltbellLock.blankRecents(isBlank),
};
