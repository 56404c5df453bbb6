import Refusal from '../../rules/Refusal';
import {ifDamaged} from '../Failures';
import {createQueue} from '../Queue';
import {HISTORY_FORMAT, migrate, readFormat} from './Migrations';

/**
 * The database as every history function takes it: in today's format before its
 * first use, built anew if it proves damaged, and never touched if it is newer.
 * The options are those of `build`, and `onBuilt` follows each try at that.
 */
export const connectHistory = (device, {onBuilt, ...options}) => {
  const database = {
    ...device,
    transact: async statements => {
      const due = statements.filter(({rows}) => rows.length > 0);
      return due.length > 0 && device.transact(due);
    },
  };
  let formatRead = null;
  let opening = null;

  const startAfresh = async () => {
    await database.setAside();
    return 0;
  };

  const forget = error => {
    formatRead = null;
    opening = null;
    throw error;
  };

  const getFormat = () =>
    (formatRead ??= readFormat(database)
      .catch(ifDamaged(startAfresh))
      .catch(forget));

  const prepare = async format => {
    if (format > HISTORY_FORMAT) {
      throw new Refusal('History is from a newer Feltbell. Update the app.');
    }
    if (format < HISTORY_FORMAT) {
      await migrate(database, format, options).finally(onBuilt);
    }
  };

  const rebuild = () => startAfresh().then(prepare);

  const begin = work => (opening = work.catch(forget));

  const open = () =>
    opening ?? begin(getFormat().then(prepare).catch(ifDamaged(rebuild)));

  const whenOpen =
    call =>
    async (...args) => {
      const opened = open();
      await opened;
      return call(...args).catch(
        ifDamaged(async () => {
          await (opening === opened ? begin(rebuild()) : open());
          return call(...args);
        }),
      );
    };

  return {
    /** Runs a job that reads and then writes, with no other such job between. */
    inTurn: createQueue(),
    /** The format that the file was found in. */
    readFormat: getFormat,
    /** `read` turns each row into its value. A row that it cannot parse is damage. */
    query: whenOpen(async (sql, values = [], read) => {
      const rows = await database.query(sql, values);
      return read ? rows.map(read) : rows;
    }),
    transact: whenOpen(database.transact),
  };
};
