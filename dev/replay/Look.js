import {countdownSeconds, isRunning} from '../../src/rules/Sessions';
import {loadEntries} from '../../src/store/history/Queries';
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

/** What the shade and the screens would show. */
export const look = async (phone, {search}) => {
  await phone.run(awaitValues());
  await phone.run(loadApps());
  const state = phone.getStore().getState();
  return {
    shade: [...phone.state.shade.keys()],
    history: await readHistory(phone, {search}),
    apps: selectApps(state).map(app => app.packageName),
    schedules: selectSchedules(state).map(schedule => schedule.name),
    focus: describeFocus(selectFocus(state), phone.clock.now()),
  };
};
