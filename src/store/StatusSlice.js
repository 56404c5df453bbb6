import {createSlice} from '@reduxjs/toolkit';
import {LISTENER, STORAGE} from '../Constants';

// What is known only while the process lives.
const slice = createSlice({
  name: 'status',
  initialState: {
    storage: STORAGE.LOADING,
    unreadable: [],
    listener: LISTENER.UNKNOWN,
    installedApps: null,
    hasAppsFailed: false,
    isInFront: true,
    isPastGate: false,
    waitingRows: 0,
    historyRevision: 0,
    historyEdits: 0,
    clockRevision: 0,
  },
  reducers: {
    storageChecked: (state, {payload: {storage, unreadable}}) => {
      Object.assign(state, {storage, unreadable});
    },
    listenerChecked: (state, {payload}) => {
      state.listener = payload;
      state.isPastGate ||= payload !== LISTENER.NO_ACCESS;
    },
    gateSkipped: state => {
      state.isPastGate = true;
    },
    appEntered: state => {
      state.isInFront = true;
    },
    appLeft: state => {
      state.isInFront = false;
    },
    appsListed: (state, {payload}) => {
      state.hasAppsFailed = !payload;
      state.installedApps = payload ?? state.installedApps;
    },
    appUninstalled: (state, {payload}) => {
      state.installedApps &&= state.installedApps.filter(
        app => app.packageName !== payload,
      );
    },
    backlogCounted: (state, {payload}) => {
      state.waitingRows = payload;
    },
    historyGrew: state => {
      state.historyRevision += 1;
    },
    historyEdited: state => {
      state.historyRevision += 1;
      state.historyEdits += 1;
    },
    clockChanged: state => {
      state.clockRevision += 1;
    },
  },
});

export const {
  storageChecked,
  listenerChecked,
  gateSkipped,
  appEntered,
  appLeft,
  appsListed,
  appUninstalled,
  backlogCounted,
  historyGrew,
  historyEdited,
  clockChanged,
} = slice.actions;
export default slice.reducer;
