import Refusal from '../../src/rules/Refusal';
import {countdownSeconds, isRunning} from '../../src/rules/Sessions';
import {isDeviceFailure} from '../../src/services/Failures';
import {loadRecap} from '../../src/store/history/Conversations';
import {countMatching, loadEntries} from '../../src/store/history/Queries';
import {loadApps, selectApps} from '../../src/store/phone/Apps';
import {awaitValues} from '../../src/store/saved/Loading';
import {selectFocus, selectSchedules} from '../../src/store/Selectors';

/** Every matching entry, read page by page as History does. */
export const readHistory = async (phone, filter = {}) => {
  const entries = [];
  let page;
  do {
    page = await phone.run(loadEntries({...filter, below: entries.at(-1)}));
    entries.push(...page);
  } while (page.length > 0);
  return entries;
};

const describeFocus = (focus, now) => {
  if (!isRunning(focus, now)) {
    return null;
  }
  return focus.endsAt === null ? 'untilStopped' : countdownSeconds(focus, now);
};

/** Those of the texts that are in a database file or a stored value. */
export const findStored = ({database, values}, texts) => {
  const files = [...database.exportAll(), ...Object.values(values)].map(file =>
    Buffer.from(file),
  );
  return texts.filter(text => files.some(file => file.includes(text)));
};

// A screen that cannot read History shows no entry.
const orElse = (reading, nothing) =>
  reading.catch(error =>
    isDeviceFailure(error) || error instanceof Refusal
      ? nothing
      : Promise.reject(error),
  );

const countRecap = async phone => {
  const {filter} = await phone.run(loadRecap(0));
  return phone.run(countMatching({...filter, isUnread: true}));
};

/** What the shade and the screens would show. */
export const look = async (phone, {search, file = []}) => {
  await phone.run(awaitValues());
  await phone.run(loadApps());
  const state = phone.getStore().getState();
  return {
    shade: [...phone.state.shade.keys()],
    history: await orElse(readHistory(phone, {search}), []),
    apps: selectApps(state).map(app => app.packageName),
    schedules: selectSchedules(state).map(schedule => schedule.name),
    focus: describeFocus(selectFocus(state), phone.clock.now()),
    recap: await orElse(countRecap(phone), 0),
    inFile: findStored(phone, file),
    fileBytes: phone.database.exportFile().length,
  };
};
