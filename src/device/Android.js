import {clock} from './Clock';
import {database} from './Database';
import {errors} from './Errors';
import {files} from './Files';
import {keyValue} from './KeyValue';
import {listener} from './Listener';
import {lock} from './Lock';
import {reminder} from './Reminder';
import {system} from './System';

/** The real Device; `src/services/Device.js` describes it. */
export const device = {
  listener,
  reminder,
  database,
  keyValue,
  clock,
  files,
  system,
  lock,
  errors,
};
