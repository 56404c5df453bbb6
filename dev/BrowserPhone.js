import AsyncStorage from '@react-native-async-storage/async-storage';
import * as disk from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqliteUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {handleSignals} from '../src/store/filtering/Signals';
import {createStore} from '../src/store/Store';
import {createDatabase} from '../test/Database';
import {createLock} from '../test/Lock';
import {createPhone} from '../test/Phone';
import {createPhoneState} from '../test/PhoneState';
import files from './BrowserFiles';
import {drawSampleApps} from './samples/Icons';

const SAVE_DELAY = 20;
const LONGEST_RUN = 50;

/** The stand-in phone with a running clock, kept in the browser across reloads. */
export const startBrowserPhone = async () => {
  const [SQL, [savedState, savedFile]] = await Promise.all([
    initSqlJs({locateFile: () => sqliteUrl}),
    disk.getMany(['phone', 'history']),
  ]);
  const state = createPhoneState({
    apps: drawSampleApps(),
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...savedState,
  });
  const prompt = {answer: null};
  const askOwner = () =>
    new Promise(resolve => (prompt.answer = resolve)).finally(
      () => (prompt.answer = null),
    );
  const database = createDatabase(SQL, savedFile);
  const phone = createPhone({
    app: {createStore, handleSignals},
    state,
    database,
    files,
    lock: createLock({state, askOwner}),
    keyValue: {
      getMany: keys => AsyncStorage.getMany(keys),
      setMany: entries => AsyncStorage.setMany(entries),
    },
    timeSource: Date.now,
    onError: console.error,
  });

  // A phone's database has its own thread. Here it lets the page draw now and then.
  let lastPause = 0;
  phone.faults.before = async call => {
    if (
      call.startsWith('database.query') &&
      performance.now() - lastPause > LONGEST_RUN
    ) {
      await new Promise(resolve => setTimeout(resolve));
      lastPause = performance.now();
    }
  };

  let timer;
  let hasNewRows = false;
  let isSaving = true;
  const stopSaving = () => (isSaving = false);
  const save = () => {
    if (isSaving) {
      disk.setMany([
        ['phone', state],
        ...(hasNewRows ? [['history', database.exportFile()]] : []),
      ]);
      hasNewRows = false;
    }
  };
  const saveSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(save, SAVE_DELAY);
  };
  phone.watch(call => {
    hasNewRows ||=
      call === 'database.transact' || call === 'database.discardSetAside';
    if (call !== 'database.query') {
      saveSoon();
    }
  });

  /** Stores another phone, or else none, for the next load of the page. */
  const replace = async (next = {values: {}}) => {
    stopSaving();
    await disk.setMany([
      ['phone', next.state],
      ['history', next.file],
    ]);
    await AsyncStorage.clear();
    await AsyncStorage.setMany(next.values);
  };

  return {...phone, prompt, saveSoon, stopSaving, replace};
};
