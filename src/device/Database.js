import {NativeModules} from 'react-native';

const {FeltbellDatabase} = NativeModules;

export const database = {
  query: (sql, values = []) => FeltbellDatabase.query(sql, values),
  transact: statements => FeltbellDatabase.transact(statements),
  discardSetAside: () => FeltbellDatabase.discardSetAside(),
};
