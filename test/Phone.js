import {SIGNAL} from '../src/Constants';
import {createClock} from './Clock';
import {createFiles} from './Files';
import {createKeyValue} from './KeyValue';
import {createListener} from './Listener';
import {createEvent} from './PhoneState';
import {createProcess} from './Process';
import {createReminder} from './Reminder';
import {createSystem} from './System';

/**
 * Plays Android around the app, which it knows only as `createStore` and the
 * headless task's thunk, `handleSignals`. Its clock stands still unless
 * `timeSource` moves. With no `onError`, `settle` throws what the app reports.
 */
export const createPhone = ({
  app: {createStore, handleSignals},
  state,
  database,
  keyValue = createKeyValue(),
  files = createFiles(state),
  timeSource = () => 0,
  onError,
}) => {
  const reported = [];
  const faults = {failing: new Set(), before: null, diesAfter: null};
  const watchers = new Set();
  const clock = createClock(state, timeSource, faults);
  let process;
  let store;

  const report = (name, args) => watchers.forEach(watch => watch(name, args));
  const run = action => process.track(store.dispatch(action));

  const signal = (type, details) => {
    const own = process;
    own.queue.push({type, at: clock.now(), ...details});
    if (!own.isTaskDue) {
      own.isTaskDue = true;
      own.track(
        Promise.resolve().then(() => {
          own.isTaskDue = false;
          return own === process && store.dispatch(handleSignals());
        }),
      );
    }
  };

  const connect = () => {
    if (state.isAccessGranted) {
      state.isConnected = true;
      signal(SIGNAL.CONNECTED);
    }
  };

  const disconnect = () => {
    Object.assign(state, {isConnected: false, isMuted: false});
    signal(SIGNAL.DISCONNECTED);
  };

  const restart = () => {
    process?.kill();
    process = createProcess({faults, onCall: report, onDeath: restart});
    const {expose, listen, queue} = process;
    store = createStore({
      clock,
      errors: {report: onError ?? (error => reported.push(error))},
      listener: expose(
        'listener',
        createListener({state, clock, queue, connect}),
      ),
      reminder: expose('reminder', createReminder({state, listen})),
      system: expose('system', createSystem({state, listen})),
      database: expose('database', database),
      keyValue: expose('keyValue', keyValue),
      files: expose('files', files),
    });
    connect();
    report('restart');
  };

  const deliver = event => {
    if (state.isConnected) {
      signal(SIGNAL.POSTED, {event});
    }
  };

  const show = event => {
    state.snoozed.delete(event.key);
    state.shade.set(event.key, event);
    deliver(event);
    return event;
  };

  /** Fires what has come due: snoozed notifications and the alarm. */
  const tick = () => {
    const now = clock.now();
    [...state.snoozed.values()]
      .filter(({returnsAt}) => returnsAt <= now)
      .forEach(({event}) => show({...event, postedAt: now}));
    const {reminder} = state;
    if (reminder.alarmAt !== null && reminder.alarmAt <= now) {
      Object.assign(reminder, {alarmAt: null, isShowing: reminder.isAllowed});
      signal(SIGNAL.ALARM);
    }
  };

  const changeClock = fields => {
    Object.assign(state, fields);
    tick();
    process.emit('clock');
  };

  restart();

  return {
    state,
    clock,
    database,
    keyValue,
    faults,
    /** The running process's store; each restart makes a new one. */
    getStore: () => store,
    /** Reports each device call that the app makes, and each 'restart'. */
    watch: watcher => {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    run,
    settle: async () => {
      while (process.tasks.size > 0) {
        await Promise.all([...process.tasks.keys()]);
      }
      if (reported.length > 0) {
        throw reported.splice(0)[0];
      }
    },
    tick,
    signal,
    deliver,
    post: fields => {
      state.clockShift += 1;
      const {packageName} = fields;
      const installed = state.apps.find(app => app.packageName === packageName);
      const appLabel = installed?.label ?? packageName;
      return show(createEvent({appLabel, ...fields, postedAt: clock.now()}));
    },
    dismiss: key => state.shade.delete(key),
    setTime: instant => changeClock({clockShift: instant - timeSource()}),
    setZone: zone => changeClock({zone}),
    setUses24Hours: uses24Hours => changeClock({uses24Hours}),
    connect,
    disconnect,
    grantAccess: () => {
      state.isAccessGranted = true;
      connect();
    },
    revokeAccess: () => {
      state.isAccessGranted = false;
      disconnect();
    },
    uninstall: packageName => {
      const isOthers = event => event.packageName !== packageName;
      state.uninstalled.push(packageName);
      state.shade = new Map(
        [...state.shade].filter(([, event]) => isOthers(event)),
      );
      state.snoozed = new Map(
        [...state.snoozed].filter(([, {event}]) => isOthers(event)),
      );
      signal(SIGNAL.UNINSTALLED, {packageName});
    },
    setInFront: isInFront => process.emit('foreground', isInFront),
    pressBack: () => process.emit('back'),
    tapTile: () => signal(SIGNAL.TILE_TAPPED),
    tapReminder: () => {
      state.reminder.isShowing = false;
      process.emit('reminderOpened');
    },
    killApp: restart,
    reboot: () => {
      state.shade.clear();
      Object.assign(state.reminder, {alarmAt: null, isShowing: false});
      state.isMuted = false;
      restart();
      signal(SIGNAL.BOOTED);
    },
  };
};
