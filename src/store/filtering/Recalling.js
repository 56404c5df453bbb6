import {LOG} from '../../Constants';
import {readHolds} from '../../services/history/StoredHolds';
import {readLedgers} from '../../services/history/StoredLedgers';
import {attempt} from '../Diagnostics';

// What cannot be read counts as unknown, since a double is better than a loss.

export const loadHolds =
  () =>
  async (dispatch, getState, {history, memory}) => {
    const stored = await dispatch(
      attempt(LOG.SAVE_FAILED, () => readHolds(history)),
    );
    memory.hasLoadedHolds = Boolean(stored);
    stored
      ?.filter(({key}) => !memory.holds.has(key) && !memory.showing.has(key))
      .forEach(hold => memory.holds.set(hold.key, hold));
  };

export const loadLedgers =
  ids =>
  async (dispatch, getState, {history, memory}) => {
    const ledgers = await dispatch(
      attempt(LOG.SAVE_FAILED, () => readLedgers(history, ids)),
    );
    ledgers?.forEach((ledger, i) => memory.ledgers.set(ids[i], ledger));
  };
