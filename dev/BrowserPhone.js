import AsyncStorage from '@react-native-async-storage/async-storage';
import * as disk from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {handleSignals} from '../src/store/Signals';
import {createStore} from '../src/store/Store';
import {createDatabase} from '../test/Database';
import {createPhone} from '../test/Phone';
import {createPhoneState} from '../test/PhoneState';
import files from './BrowserFiles';
import {drawSampleApps} from './samples/Apps';

const SAVE_DELAY = 20;

/** The stand-in phone with a running clock, kept in the browser across reloads. */
export const startBrowserPhone = async () => {
  const [SQL, [savedState, savedFile]] = await Promise.all([
    initSqlJs({locateFile: () => sqliteUrl}),
    disk.getMany(['phone', 'history']),
  ]);
  const state =
    savedState ??
    createPhoneState({
      apps: drawSampleApps(),
      zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
  const database = createDatabase(SQL, savedFile);
  const phone = createPhone({
    app: {createStore, handleSignals},
    state,
    database,
    files,
    keyValue: {
      getMany: keys => AsyncStorage.getMany(keys),
      setMany: entries => AsyncStorage.setMany(entries),
    },
    timeSource: Date.now,
  });

  let timer = null;
  let hasNewRows = false;
  const saveSoon = () => {
    timer ??= setTimeout(() => {
      disk.setMany([
        ['phone', state],
        ...(hasNewRows ? [['history', database.exportFile()]] : []),
      ]);
      timer = null;
      hasNewRows = false;
    }, SAVE_DELAY);
  };
  phone.watch(call => {
    hasNewRows ||=
      call === 'database.transact' || call === 'database.discardSetAside';
    if (call !== 'database.query') {
      saveSoon();
    }
  });

  const reset = async () => {
    // A timer that is set but cleared keeps any further save from starting.
    saveSoon();
    clearTimeout(timer);
    await Promise.all([disk.clear(), AsyncStorage.clear()]);
    window.location.reload();
  };

  return {...phone, saveSoon, reset};
};
