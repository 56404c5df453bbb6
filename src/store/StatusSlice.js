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
    statusChanged: (state, {payload}) => Object.assign(state, payload),
    appUninstalled: (state, {payload}) => {
      state.installedApps &&= state.installedApps.filter(
        app => app.packageName !== payload,
      );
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
  statusChanged,
  appUninstalled,
  historyGrew,
  historyEdited,
  clockChanged,
} = slice.actions;
export default slice.reducer;
