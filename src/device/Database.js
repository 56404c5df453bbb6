import {NativeModules} from 'react-native';

const {FeltbellDatabase} = NativeModules;

export const database = {
  query: (sql, values = []) => FeltbellDatabase.query(sql, values),
  transact: statements => FeltbellDatabase.transact(statements),
  setAside: () => FeltbellDatabase.setAside(),
  listSetAside: () => FeltbellDatabase.listSetAside(),
  querySetAside: (name, sql, values) =>
    FeltbellDatabase.querySetAside(name, sql, values),
  discardSetAside: () => FeltbellDatabase.discardSetAside(),
};
