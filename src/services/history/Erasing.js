import {readSeqs} from './Reading';
import {deleteRows, putEntries, queryEntries} from './Rows';
import {CREATE_ENTRY_TABLES, ENTRY_TABLES} from './Schema';
import {statementsOf} from './Sql';
import {readLastSlot, skipSlots} from './Texts';

/** Deletes one batch of the entries that pass a filter. Resolves to how many. */
export const eraseBatch = (history, filter, limit) =>
  history.inTurn(async () => {
    const seqs = await readSeqs(history, filter, limit);
    await history.transact([deleteRows(seqs)]);
    return seqs.length;
  });

/** Deletes every entry up to a slot, all or nothing, by making their tables anew. */
export const eraseAll = (history, upTo) =>
  history.inTurn(async () => {
    const lastSlot = await readLastSlot(history);
    const spared =
      upTo < lastSlot
        ? await queryEntries(
            history,
            'SELECT seq FROM entries WHERE slot > ?',
            [upTo],
          )
        : [];
    await history.transact([
      ...statementsOf(ENTRY_TABLES.map(table => `DROP TABLE ${table}`)),
      ...statementsOf(CREATE_ENTRY_TABLES),
      skipSlots(lastSlot),
      ...putEntries(spared.reverse()),
    ]);
  });

/** Gives the file's free space back. It is quick only while little is stored. */
export const shrinkFile = history => history.query('VACUUM');
