import {configureStore} from '@reduxjs/toolkit';
import {WORK} from '../Constants';
import {connectHistory} from '../services/history/Connection';
import {createMemory} from '../services/Memory';
import {createQueue} from '../services/Queue';
import {FRESH_VALUES} from '../services/values/Shapes';
import {readValues} from '../services/values/StoredValues';
import {noteSalvage} from './saved/Incidents';
import saved from './SavedSlice';
import status, {historyWorkAdvanced, historyWorkEnded} from './StatusSlice';

/** Builds the store on a Device. Thunks get it, with the services made from it. */
export const createStore = ({database, ...device}) => {
  const history = connectHistory(database, {
    loadValues: async () => ({
      ...FRESH_VALUES,
      ...(await readValues(device.keyValue)).values,
    }),
    onProgress: share =>
      store.dispatch(historyWorkAdvanced({work: WORK.COPYING, share})),
    onSalvage: count => store.dispatch(noteSalvage(count)),
    onBuilt: () => store.dispatch(historyWorkEnded()),
  });
  const extraArgument = {
    ...device,
    history,
    memory: createMemory(),
    unstored: new Set(),
    queues: {
      values: createQueue(),
      signals: createQueue(),
      tidying: createQueue(),
    },
  };
  const store = configureStore({
    reducer: {saved, status},
    devTools: false,
    // The two checks walk the whole state, app icons included, on each action.
    middleware: getDefaults =>
      getDefaults({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
};
