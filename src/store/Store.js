import {configureStore} from '@reduxjs/toolkit';
import {createBacklog} from '../services/history/Backlog';
import {connectHistory} from '../services/history/Schema';
import {createLetThrough} from '../services/LetThrough';
import {createQueue} from '../services/Queue';
import saved from './SavedSlice';
import status from './StatusSlice';

/** Builds the store on a Device. Thunks get it, with the services made from it. */
export const createStore = ({database, ...device}) => {
  const history = connectHistory(database);
  const extraArgument = {
    ...device,
    history,
    backlog: createBacklog(history),
    queues: {
      values: createQueue(),
      signals: createQueue(),
      cleanup: createQueue(),
    },
    letThrough: createLetThrough(),
  };
  return configureStore({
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
};
