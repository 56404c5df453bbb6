import {SIGNAL} from '../src/Constants';
import {createClock} from './Clock';
import {createFiles} from './Files';
import {createKeyValue} from './KeyValue';
import {createListener} from './Listener';
import {createLock} from './Lock';
import {createProcess} from './Process';
import {createReminder} from './Reminder';
import {createShade} from './Shade';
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
  lock = createLock({state}),
  timeSource = () => 0,
  onError,
}) => {
  const faults = {
    failing: new Set(),
    before: null,
    diesAfter: null,
    duringCancel: null,
  };
  const reported = [];
  const watchers = new Set();
  const clock = createClock(state, timeSource, faults);
  let process;
  let store;

  const report = (name, args) => watchers.forEach(watch => watch(name, args));
  const signal = (type, details) =>
    process.signal({type, at: clock.now(), ...details});
  const tell = (type, details) => state.isConnected && signal(type, details);
  const shade = createShade({state, clock, tell});

  const connect = () => {
    state.staysUnbound = false;
    if (state.isAccessGranted) {
      state.isConnected = true;
      signal(SIGNAL.CONNECTED);
    }
  };

  const unbind = () =>
    Object.assign(state, {isConnected: false, mute: null, hushedUntil: 0});

  const disconnect = () => {
    unbind().staysUnbound = true;
    signal(SIGNAL.DISCONNECTED);
  };

  const start = isBound => {
    process?.kill();
    unbind();
    process = createProcess({
      faults,
      onCall: report,
      onDeath: () => start(true),
      runTask: () => store.dispatch(handleSignals()),
    });
    const {expose, listen} = process;
    const rebind = () => {
      if (!state.staysUnbound) {
        connect();
      }
    };
    store = createStore({
      clock,
      errors: {report: onError ?? (error => reported.push(error))},
      listener: expose(
        'listener',
        createListener({state, clock, shade, process, faults, rebind}),
      ),
      reminder: expose('reminder', createReminder({state, listen})),
      system: expose('system', createSystem({state, listen})),
      database: expose('database', database),
      keyValue: expose('keyValue', keyValue),
      files: expose('files', files),
      lock: expose('lock', lock),
    });
    if (isBound) {
      connect();
    }
    report('restart');
  };

  const wakeUpTo = instant => {
    const due = process.wakes.filter(dueAt => dueAt <= instant);
    process.wakes = process.wakes.filter(dueAt => dueAt > instant);
    due.forEach(dueAt => signal(SIGNAL.WOKEN, {dueAt}));
  };

  const ringAlarm = () => {
    const {reminder} = state;
    if (reminder.alarmAt !== null && reminder.alarmAt <= clock.now()) {
      Object.assign(reminder, {alarmAt: null, isShowing: reminder.isAllowed});
      signal(SIGNAL.ALARM);
    }
  };

  /** Fires what has come due: snoozed notifications, the alarm and wake-ups. */
  const tick = () => {
    shade.returnDue();
    ringAlarm();
    wakeUpTo(clock.now());
  };

  const finishWork = async () => {
    while (process.tasks.size > 0) {
      await Promise.all([...process.tasks.keys()]);
    }
    if (reported.length > 0) {
      throw reported.splice(0)[0];
    }
  };

  // Time passing looks like a clock set forward, so only a step back is announced,
  // and the step that follows it.
  let wasSetBack = false;
  const changeClock = fields => {
    const before = clock.now();
    Object.assign(state, fields);
    if (wasSetBack || clock.now() < before) {
      signal(SIGNAL.CLOCK_SET);
    }
    wasSetBack = clock.now() < before;
    tick();
    process.emit('clock');
  };

  start(true);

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
    run: action => process.track(store.dispatch(action)),
    /** Waits for the work that is under way. */
    finishWork,
    /** The same, and for the wake-ups that it asks for, though the clock stays still. */
    settle: async () => {
      do {
        await finishWork();
        ringAlarm();
        wakeUpTo(Infinity);
      } while (process.tasks.size > 0);
    },
    tick,
    signal,
    deliver: event => tell(SIGNAL.POSTED, {event}),
    post: fields => shade.post(fields),
    dismiss: shade.dismiss,
    isMuted: () => {
      const now = clock.now();
      const {from = Infinity, until} = state.mute ?? {};
      return (
        now < state.hushedUntil || (from <= now && now < (until ?? Infinity))
      );
    },
    setTime: instant => changeClock({clockShift: instant - timeSource()}),
    setZone: zone => changeClock({zone}),
    setUses24Hours: uses24Hours => changeClock({uses24Hours}),
    connect,
    disconnect,
    dropListener: unbind,
    grantAccess: () => {
      state.isAccessGranted = true;
      connect();
    },
    revokeAccess: () => {
      state.isAccessGranted = false;
      disconnect();
    },
    uninstall: packageName => {
      state.uninstalled.push(packageName);
      shade.dropApp(packageName);
      signal(SIGNAL.UNINSTALLED, {packageName});
    },
    setInFront: isInFront => process.emit('foreground', isInFront),
    pressBack: () => process.emit('back'),
    tapTile: () => signal(SIGNAL.TILE_TAPPED),
    tapReminder: () => {
      state.reminder.isShowing = false;
      process.emit('reminderOpened');
    },
    killApp: () => start(true),
    /** Android can leave the listener unbound after an update. */
    updateApp: () => {
      start(false);
      signal(SIGNAL.UPDATED);
    },
    reboot: ({offFor = 0, isBound = true} = {}) => {
      shade.dropAll();
      Object.assign(state.reminder, {alarmAt: null, isShowing: false});
      state.clockShift += offFor;
      start(isBound);
      signal(SIGNAL.BOOTED, {bootedAt: clock.now()});
    },
  };
};
