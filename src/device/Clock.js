import {NativeModules} from 'react-native';

const {FeltbellClock} = NativeModules;

export const clock = {
  now: () => Date.now(),
  zone: () => FeltbellClock.zone(),
  utcOffset: instant => FeltbellClock.utcOffset(instant),
  uses24Hours: () => FeltbellClock.uses24Hours(),
};
