import {createSlice} from '@reduxjs/toolkit';
import {LISTENER, SECOND, STORAGE} from '../Constants';

// What is known only while the process lives.
const slice = createSlice({
  name: 'status',
  initialState: {
    storage: STORAGE.LOADING,
    unreadable: [],
    areValuesFailing: false,
    isHistoryFailing: false,
    stuckCount: 0,
    listener: LISTENER.UNKNOWN,
    installedApps: null,
    hasAppsFailed: false,
    canRemind: true,
    hasScreenLock: true,
    unlockedAt: null,
    isInFront: true,
    isPastGate: false,
    /** Long work on History: `{work, share}`. */
    progress: null,
    shadeRevision: 0,
    historyRevision: 0,
    historyEdits: 0,
    clockRevision: 0,
  },
  reducers: {
    storageChecked: (state, {payload: {storage, unreadable}}) => {
      Object.assign(state, {storage, unreadable});
    },
    valuesWritten: state => {
      state.areValuesFailing = false;
    },
    valuesWriteFailed: state => {
      state.areValuesFailing = true;
    },
    savingChecked: (state, {payload: works}) => {
      state.isHistoryFailing = !works;
    },
    listenerChecked: (state, {payload}) => {
      state.listener = payload;
      state.isPastGate ||= payload !== LISTENER.NO_ACCESS;
      state.shadeRevision += 1;
    },
    reminderChecked: (state, {payload}) => {
      state.canRemind = payload;
    },
    screenLockChecked: (state, {payload}) => {
      state.hasScreenLock = payload;
    },
    historyUnlocked: (state, {payload: now}) => {
      state.unlockedAt = now;
    },
    gateSkipped: state => {
      state.isPastGate = true;
    },
    appEntered: (state, {payload: now}) => {
      // An unlock can land just before the app is back from Android's PIN screen.
      if (!state.isInFront && Math.abs(now - state.unlockedAt) > 3 * SECOND) {
        state.unlockedAt = null;
      }
      state.isInFront = true;
    },
    appLeft: state => {
      state.isInFront = false;
      state.unlockedAt = null;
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
    // `isSaved` is null if the batch had nothing to save.
    batchFiltered: (state, {payload: {isSaved, stuckCount}}) => {
      state.shadeRevision += 1;
      state.stuckCount = stuckCount;
      if (isSaved !== null) {
        state.isHistoryFailing = !isSaved;
        state.historyRevision += 1;
      }
    },
    historyEdited: state => {
      state.historyRevision += 1;
      state.historyEdits += 1;
    },
    historyWorkAdvanced: (state, {payload: {work, share}}) => {
      state.progress = {work, share};
    },
    historyWorkEnded: state => {
      state.progress = null;
    },
    clockChanged: state => {
      state.clockRevision += 1;
      state.historyRevision += 1;
      state.historyEdits += 1;
    },
  },
});

export const {
  storageChecked,
  valuesWritten,
  valuesWriteFailed,
  savingChecked,
  listenerChecked,
  reminderChecked,
  screenLockChecked,
  historyUnlocked,
  gateSkipped,
  appEntered,
  appLeft,
  appsListed,
  appUninstalled,
  batchFiltered,
  historyEdited,
  historyWorkAdvanced,
  historyWorkEnded,
  clockChanged,
} = slice.actions;
export default slice.reducer;
