import {GROUP_WINDOW, MAX_WAITING_ROWS} from '../../Constants';
import {identityOf} from '../../rules/Entries';
import {groupOf} from '../../rules/Events';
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
    hasChildOf: summary =>
      Array.from(waiting.values()).some(
        each =>
          !each.isGroupSummary &&
          groupOf(each) === groupOf(summary) &&
          Math.abs(each.postedAt - summary.postedAt) <= GROUP_WINDOW,
      ),
    size: () => waiting.size,
    clear: () => inTurn(() => waiting.clear()),
  };
};
