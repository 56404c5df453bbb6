import {LOG, SECOND} from '../../Constants';
import {isPersistent} from '../../rules/Events';
import {attempt} from '../Diagnostics';

const SOUND_TIME = 2 * SECOND;

/**
 * Mutes every app for a moment when a plan hides a post, and stops when one is
 * let through. It never cuts the sound of one that has just been let through.
 */
export const cutSounds =
  ({rules, hidden, shown, now}) =>
  (dispatch, getState, {listener, memory}) => {
    const isRecent = instant => Math.abs(now - instant) < SOUND_TIME;
    const hush = duration => {
      memory.hushedAt = duration && now;
      return dispatch(
        attempt(LOG.DEVICE_FAILED, () => listener.hushSounds(duration)),
      );
    };
    if (!shown.every(isPersistent)) {
      memory.soundedAt = now;
    }
    if (shown.length > 0) {
      return isRecent(memory.hushedAt) && hush(0);
    }
    return (
      rules.settings.cutSounds &&
      hidden.length > 0 &&
      !isRecent(memory.soundedAt) &&
      hush(SOUND_TIME)
    );
  };
