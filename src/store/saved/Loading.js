import {LOG, RETENTION, STORAGE} from '../../Constants';
import {
  FRESH_VALUES,
  readValues,
  writeValues,
} from '../../services/StoredValues';
import {logEvent} from '../Diagnostics';
import {valuesChanged} from '../SavedSlice';
import {selectIsReady, selectMarks, selectStorage} from '../Selectors';
import {storageChecked} from '../StatusSlice';

const read = async ({keyValue, history}) => {
  try {
    const [{values, unreadable, isNewer}, isHistoryNewer] = await Promise.all([
      readValues(keyValue),
      // A history that will not open is a failed save, and that still hides.
      history.isNewer().catch(() => false),
    ]);
    if (isNewer || isHistoryNewer) {
      return {values, unreadable: [], storage: STORAGE.NEWER};
    }
    const storage = unreadable.length > 0 ? STORAGE.UNREADABLE : STORAGE.READY;
    return {values, unreadable, storage};
  } catch {
    return {values: {}, unreadable: [], storage: STORAGE.UNREADABLE};
  }
};

/** Resolves once the stored values are loaded and no edit is pending. */
export const awaitValues = () => async (dispatch, getState, services) => {
  const hasJustFailed = await services.queues.values(async () => {
    if (selectIsReady(getState())) {
      return false;
    }
    const before = selectStorage(getState());
    const {values, ...status} = await read(services);
    if (status.storage !== before) {
      dispatch(valuesChanged(values));
    }
    dispatch(storageChecked(status));
    return status.storage !== before && status.storage !== STORAGE.READY;
  });
  if (hasJustFailed) {
    await dispatch(logEvent(LOG.READ_FAILED));
  }
};

/** At the user's word, replaces the values that cannot be read with fresh ones. */
export const resetUnreadable =
  () =>
  async (dispatch, getState, {clock, keyValue}) => {
    await dispatch(awaitValues());
    // The lost setting may have kept history for good, so nothing may expire.
    const settings = {...FRESH_VALUES.settings, retention: RETENTION.MANUAL};
    const fresh = {...FRESH_VALUES, settings};
    const {unreadable} = getState().status;
    if (unreadable.length > 0) {
      await writeValues(keyValue, {
        ...Object.fromEntries(unreadable.map(name => [name, fresh[name]])),
        marks: {...selectMarks(getState()), rulesChangedAt: clock.now()},
      });
      await dispatch(awaitValues());
    }
  };
