import {GROUP_WINDOW} from '../Constants';
import {groupOf} from '../rules/Events';

const REMEMBERED_GROUPS = 500;

/** The times, never the content, of what this process has left showing. */
export const createLetThrough = () => {
  const childTimes = new Map();
  let latest = 0;
  let hasSeenShade = false;

  const noteChildAt = event => {
    childTimes.delete(groupOf(event));
    childTimes.set(groupOf(event), event.postedAt);
    if (childTimes.size > REMEMBERED_GROUPS) {
      childTimes.delete(childTimes.keys().next().value);
    }
  };

  return {
    add: event => {
      latest = Math.max(latest, event.postedAt);
      if (event.groupKey && !event.isGroupSummary) {
        noteChildAt(event);
      }
    },
    /** Notes that this event's group had a child showing when it was posted. */
    noteChildAt,
    hadChildUnder: summary =>
      childTimes.get(groupOf(summary)) >= summary.postedAt - GROUP_WINDOW,
    latest: () => latest,
    /** Until the whole shade has been added, an earlier process may know more. */
    isComplete: () => hasSeenShade,
    markComplete: () => {
      hasSeenShade = true;
    },
  };
};
