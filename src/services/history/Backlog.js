import {MAX_WAITING_ROWS} from '../../Constants';
import {BATCH_SIZE} from './Rows';
import {saveSightings} from './Saving';

/** Saves sightings, and holds those that fail until the next save. */
export const createBacklog = history => {
  const {inTurn} = history;
  const waiting = [];

  const trySave = batch =>
    saveSightings(history, batch).then(
      () => true,
      () => false,
    );

  return {
    /** Resolves to the sightings that are safe, saved or waiting, as `kept`. */
    save: sightings =>
      inTurn(async () => {
        while (
          waiting.length > 0 &&
          (await trySave(waiting.slice(0, BATCH_SIZE)))
        ) {
          waiting.splice(0, BATCH_SIZE);
        }
        if (sightings.length === 0 || (await trySave(sightings))) {
          return {kept: sightings, isSaved: true};
        }
        const kept = sightings.slice(0, MAX_WAITING_ROWS - waiting.length);
        waiting.push(...kept);
        return {kept, isSaved: false};
      }),
    size: () => waiting.length,
    clear: () => inTurn(() => waiting.splice(0)),
  };
};
