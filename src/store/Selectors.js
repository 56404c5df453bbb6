import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {STORAGE} from '../Constants';
import {byPackage} from '../rules/AppRules';
import {compileRules} from '../rules/Decision';

export const selectSettings = state => state.saved.settings;
export const selectAppRules = state => state.saved.appRules;
export const selectParts = state => state.saved.parts;
export const selectSchedules = state => state.saved.schedules;
export const selectKeywords = state => state.saved.keywords;
export const selectFocus = state => state.saved.focus;
export const selectPause = state => state.saved.pause;
export const selectMarks = state => state.saved.marks;
export const selectLog = state => state.saved.log;

export const selectStorage = state => state.status.storage;
export const selectIsReady = state => state.status.storage === STORAGE.READY;
export const selectIsInFront = state => state.status.isInFront;
export const selectListener = state => state.status.listener;
export const selectHistoryRevision = state => state.status.historyRevision;
export const selectShadeRevision = state => state.status.shadeRevision;

export const selectSeenApps = createSelector(
  state => state.saved.seenApps,
  byPackage,
);

export const selectRules = createSelector(
  [
    selectSettings,
    selectAppRules,
    selectParts,
    selectSchedules,
    selectKeywords,
    selectFocus,
    selectPause,
  ],
  (settings, appRules, parts, schedules, keywords, focus, pause) =>
    compileRules({
      settings,
      appRules,
      parts,
      schedules,
      keywords,
      focus,
      pause,
    }),
  {memoize: lruMemoize},
);
