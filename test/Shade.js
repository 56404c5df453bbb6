import {REMOVAL, SIGNAL} from '../src/Constants';
import {createEvent} from './PhoneState';

const isChildOf = (summary, event) =>
  summary.isGroupSummary &&
  summary.groupKey !== null &&
  !event.isGroupSummary &&
  ['groupKey', 'packageName', 'profile'].every(
    field => event[field] === summary[field],
  );

/** Android's shade and its snoozes. `tell` queues a signal for a bound listener. */
export const createShade = ({state, clock, tell}) => {
  const childrenOf = summary =>
    summary.isGroupSummary
      ? [...state.shade.values()].filter(event => isChildOf(summary, event))
      : [];

  // An update to a snoozed key replaces what will return, and nobody is told.
  const show = (event, isHeard = true) => {
    const snooze = state.snoozed.get(event.key);
    if (snooze) {
      snooze.event = event;
    } else {
      state.shade.set(event.key, event);
    }
    if (!snooze && isHeard) {
      tell(SIGNAL.POSTED, {event});
    }
    return event;
  };

  const take = (event, reason) => {
    state.shade.delete(event.key);
    tell(SIGNAL.REMOVED, {event, reason});
  };

  const clear = (event, reason) => {
    take(event, reason);
    childrenOf(event)
      .filter(child => !child.isOngoing)
      .forEach(child => take(child, REMOVAL.WITH_SUMMARY));
  };

  return {
    childrenOf,
    post: (fields, isHeard) => {
      state.clockShift += 1;
      const {packageName} = fields;
      const installed = state.apps.find(app => app.packageName === packageName);
      const appLabel = installed?.label ?? packageName;
      return show(
        createEvent({appLabel, ...fields, postedAt: clock.now()}),
        isHeard,
      );
    },
    dismiss: key =>
      state.shade.has(key) && clear(state.shade.get(key), REMOVAL.OTHER),
    cancel: event => event.isOngoing || clear(event, REMOVAL.CANCELLED),
    snooze: (shown, returnsAt) =>
      [shown, ...childrenOf(shown)].forEach(event => {
        state.snoozed.set(event.key, {event, returnsAt});
        take(event, REMOVAL.SNOOZED);
      }),
    returnDue: () =>
      [...state.snoozed]
        .filter(([, {returnsAt}]) => returnsAt <= clock.now())
        .forEach(([key, {event}]) => {
          state.snoozed.delete(key);
          return event && show({...event, postedAt: clock.now()});
        }),
    dropApp: packageName => {
      const isIts = event => event?.packageName === packageName;
      [...state.shade.values()]
        .filter(isIts)
        .forEach(event => take(event, REMOVAL.OTHER));
      state.snoozed.forEach(
        ({event}, key) => isIts(event) && state.snoozed.delete(key),
      );
    },
    // After a reboot the keys stay snoozed, but their originals are gone.
    dropAll: () => {
      state.shade.clear();
      state.snoozed.forEach(snooze => (snooze.event = null));
    },
  };
};
