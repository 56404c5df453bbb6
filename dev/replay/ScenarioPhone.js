import initSqlJs from 'sql.js';
import {handleSignals} from '../../src/store/filtering/Signals';
import {openApp} from '../../src/store/phone/Lifecycle';
import {createStore} from '../../src/store/Store';
import {createDatabase} from '../../test/Database';
import {createKeyValue} from '../../test/KeyValue';
import {createPhone} from '../../test/Phone';
import {createPhoneState} from '../../test/PhoneState';

export const START = Date.parse('2027-01-05T12:00:00Z');

const APPS = ['Chat', 'Shop', 'Mail', 'Bank', 'Player', 'Clock'].map(label => ({
  packageName: `app.${label.toLowerCase()}`,
  label,
}));

/**
 * The phone that a scenario starts on: access granted and the app open. It is a
 * fresh install unless stored `values` or a `databaseFile` are given.
 */
export const startPhone = async ({
  values = {},
  databaseFile,
  database,
  onError,
  app = {createStore, handleSignals},
  ...state
} = {}) => {
  const phone = createPhone({
    app,
    database: database ?? createDatabase(await initSqlJs(), databaseFile),
    keyValue: createKeyValue(values),
    onError,
    state: createPhoneState({
      clockShift: START,
      apps: APPS,
      isAccessGranted: true,
      isConnected: true,
      ...state,
    }),
  });
  await phone.run(openApp());
  await phone.settle();
  return {...phone, values};
};
