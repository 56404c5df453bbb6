import {INCIDENT, LOG, RETENTION, STORAGE} from '../../Constants';
import {HISTORY_FORMAT} from '../../services/history/Migrations';
import {readSeqs} from '../../services/history/Reading';
import {FRESH_VALUES} from '../../services/values/Shapes';
import {readValues, writeValues} from '../../services/values/StoredValues';
import {logEvent} from '../Diagnostics';
import {reportUnexpected} from '../Reporting';
import {valuesChanged} from '../SavedSlice';
import {selectIsReady, selectMarks, selectStorage} from '../Selectors';
import {storageChecked} from '../StatusSlice';
import {withIncident} from './Incidents';
import {showThenStore} from './Writing';

// The lost setting may have kept History for good, so nothing may expire.
const CAUTIOUS_VALUES = {
  ...FRESH_VALUES,
  settings: {...FRESH_VALUES.settings, retention: RETENTION.MANUAL},
};

const read = async (dispatch, getState, {keyValue, history}) => {
  const orElse = fallback => error => {
    dispatch(reportUnexpected(error));
    return fallback;
  };
  const [stored, format] = await Promise.all([
    readValues(keyValue).catch(orElse(null)),
    // A history that will not open is a failed save, and that still hides.
    history.readFormat().catch(orElse(null)),
  ]);
  if (!stored) {
    return {values: {}, unreadable: [], storage: STORAGE.UNREADABLE};
  }
  const {values, unreadable} = stored;
  if (stored.isNewer || format > HISTORY_FORMAT) {
    return {values, unreadable: [], storage: STORAGE.NEWER};
  }
  const areSettingsLost =
    !stored.hasSettings &&
    (await readSeqs(history, {}, 1).then(
      seqs => seqs.length > 0,
      orElse(format !== 0),
    ));
  const storage = unreadable.length > 0 ? STORAGE.UNREADABLE : STORAGE.READY;
  return {values, unreadable, storage, areSettingsLost};
};

const load = async (dispatch, getState, {clock}) => {
  const before = selectStorage(getState());
  const {values, areSettingsLost, ...status} = await dispatch(read);
  const isNews = status.storage !== before;
  if (isNews) {
    dispatch(valuesChanged(values));
  }
  if (areSettingsLost) {
    const incident = {type: INCIDENT.SETTINGS_LOST, at: clock.now(), count: 1};
    dispatch(
      showThenStore({
        settings: CAUTIOUS_VALUES.settings,
        marks: withIncident(selectMarks(getState()), incident),
      }),
    );
  }
  dispatch(storageChecked(status));
  return isNews && status.storage !== STORAGE.READY;
};

/** Resolves once the stored values are loaded and no edit is pending. */
export const awaitValues =
  () =>
  async (dispatch, getState, {queues}) => {
    const hasJustFailed = await queues.values(
      () => !selectIsReady(getState()) && dispatch(load),
    );
    if (hasJustFailed) {
      await dispatch(logEvent(LOG.READ_FAILED));
    }
  };

/** At the user's word, replaces the values that cannot be read with fresh ones. */
export const resetUnreadable =
  () =>
  async (dispatch, getState, {clock, keyValue}) => {
    await dispatch(awaitValues());
    const {unreadable} = getState().status;
    if (unreadable.length > 0) {
      await writeValues(keyValue, {
        ...Object.fromEntries(
          unreadable.map(name => [name, CAUTIOUS_VALUES[name]]),
        ),
        marks: {...selectMarks(getState()), rulesChangedAt: clock.now()},
      });
      await dispatch(awaitValues());
    }
  };
