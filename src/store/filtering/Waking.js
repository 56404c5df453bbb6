import {LOG} from '../../Constants';
import {attempt} from '../Diagnostics';

/** Asks to be woken when the next summary is due, unless that is already asked. */
export const wakeForGroups =
  () =>
  async (dispatch, getState, {listener, memory}) => {
    const dueAt = Math.min(
      ...Array.from(memory.dueGroups.values(), group => group.dueAt),
    );
    if (dueAt < (memory.wakeAt ?? Infinity)) {
      await dispatch(
        attempt(LOG.DEVICE_FAILED, async () => {
          await listener.wakeAt(dueAt);
          memory.wakeAt = dueAt;
        }),
      );
    }
  };
