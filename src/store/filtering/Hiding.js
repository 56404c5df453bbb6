import {LOG} from '../../Constants';
import {groupOf} from '../../rules/Events';
import {markNotRemoved} from '../../services/history/Saving';
import {remember} from '../../services/Memory';
import {attempt, logEvent} from '../Diagnostics';
import {reportUnexpected} from '../Reporting';

const takeFromShade = async ({event, verdict, until}, dispatch, services) => {
  const {listener, clock, memory} = services;
  const {key, postedAt} = event;
  const hasGone = await (
    until === null
      ? listener.cancelNotification(key, postedAt)
      : listener.snoozeNotification(
          key,
          postedAt,
          Math.max(1, until - clock.now()),
        )
  ).catch(error => dispatch(reportUnexpected(error)));
  if (hasGone) {
    const request = {key, postedAt, verdict, doneAt: clock.now()};
    remember(
      memory.requests,
      event.isGroupSummary ? groupOf(event) : key,
      request,
    );
    memory.stuck.delete(key);
  }
  return hasGone;
};

// A summary stays for a child that has just come, which is no fault.
const noteStayed =
  (events, entries) =>
  async (dispatch, getState, {history, memory}) => {
    const stuck = events.filter(event => !event.isGroupSummary);
    const keys = events.map(event => event.key);
    stuck.forEach(({key}) => memory.stuck.add(key));
    await dispatch(
      attempt(LOG.SAVE_FAILED, () =>
        markNotRemoved(
          history,
          entries.filter(entry => keys.includes(entry.notificationKey)),
        ),
      ),
    );
    if (stuck.length > 0) {
      await dispatch(logEvent(LOG.CANCEL_FAILED, stuck.length));
    }
  };

/** Cancels or snoozes what a plan removes. Resolves to how many went. */
export const removeFromShade = plan => async (dispatch, getState, services) => {
  const removals = Array.from(plan.removals.values());
  const hasGone = await Promise.all(
    removals.map(removal => takeFromShade(removal, dispatch, services)),
  );
  const stayed = removals.filter((_, i) => !hasGone[i]).map(each => each.event);
  if (stayed.length > 0) {
    await dispatch(noteStayed(stayed, plan.entries));
  }
  return removals.length - stayed.length;
};
