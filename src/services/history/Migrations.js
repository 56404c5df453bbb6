import {build} from './Building';

export const HISTORY_FORMAT = 2;

// What is done with a file of each older format, in order from 0, an empty one.
const STEPS = [
  (database, options) => build(database, HISTORY_FORMAT, options),
  database => database.setAside(),
];

export const readFormat = async database =>
  (await database.query('PRAGMA user_version', []))[0].user_version;

/** Takes a file to today's format, step by step. It can be cut short anywhere. */
export const migrate = async (database, format, options) => {
  if (format < HISTORY_FORMAT) {
    await STEPS[format](database, options);
    await migrate(database, await readFormat(database), options);
  }
};
