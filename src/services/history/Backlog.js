import {MAX_WAITING_ROWS} from '../../Constants';
import {identityOf} from '../../rules/Entries';
import {BATCH_SIZE} from './Rows';
import {saveSightings} from './Saving';

const postOf = sighting => `${sighting.postedAt} ${identityOf(sighting)}`;

/** Saves sightings, and holds those that fail until the next save. */
export const createBacklog = history => {
  const {inTurn} = history;
  const waiting = new Map();

  const trySave = batch =>
    saveSightings(history, batch).then(
      () => true,
      () => false,
    );

  const saveWaiting = async () => {
    const rest = Array.from(waiting.values());
    while (rest.length > 0 && (await trySave(rest.slice(0, BATCH_SIZE)))) {
      rest
        .splice(0, BATCH_SIZE)
        .forEach(sighting => waiting.delete(postOf(sighting)));
    }
  };

  const admit = sighting =>
    waiting.size < MAX_WAITING_ROWS && waiting.set(postOf(sighting), sighting);

  return {
    /** Resolves to the sightings that are safe, saved or waiting, as `kept`. */
    save: sightings =>
      inTurn(async () => {
        await saveWaiting();
        const isSaved = sightings.length === 0 || (await trySave(sightings));
        return {isSaved, kept: isSaved ? sightings : sightings.filter(admit)};
      }),
    size: () => waiting.size,
    clear: () => inTurn(() => waiting.clear()),
  };
};
