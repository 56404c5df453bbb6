import {OWN_PACKAGE} from '../../Constants';
import {mergeApps} from '../../rules/AppRules';
import {threadOf} from '../../rules/Events';
import {unique} from '../../rules/Lists';
import {partsOf} from '../../rules/Parts';
import {remember} from '../../services/Memory';
import {noteMarks, noteValues} from '../saved/Writing';
import {selectMarks, selectSchedules, selectSeenApps} from '../Selectors';

// What filtering remembers besides History. None of it is content, and nothing
// is written unless something is new.

const isStranger = (seen, {packageName, appLabel}) => {
  const label = seen.get(packageName)?.label;
  const gainsLabel = label === packageName && appLabel !== packageName;
  return packageName !== OWN_PACKAGE && (label === undefined || gainsLabel);
};

/** Notes the apps that these events came from and, in memory only, their parts. */
export const noteSources =
  events =>
  (dispatch, getState, {memory}) => {
    const seen = selectSeenApps(getState());
    events.forEach(event => {
      if (event.isGroupSummary) {
        return;
      }
      const id = `${threadOf(event)}\n${event.channelId}`;
      if (!memory.parts.has(id)) {
        remember(memory.parts, id, partsOf(event));
      }
    });
    const strangers = events
      .filter(event => isStranger(seen, event))
      .map(({packageName, appLabel}) => ({packageName, label: appLabel}));
    return (
      strangers.length > 0 &&
      dispatch(
        noteValues(({seenApps}) => ({
          seenApps: mergeApps(seenApps, strangers),
        })),
      )
    );
  };

const showingTimes = ({showing}) => Array.from(showing.values());

/** Notes up to when Quiet Hours may have been judged in another time zone. */
export const noteZone =
  () =>
  (dispatch, getState, {clock, memory}) =>
    selectSchedules(getState()).length > 0 &&
    selectMarks(getState()).zone !== clock.zone() &&
    dispatch(
      noteMarks({
        zone: clock.zone(),
        zoneChangedAt: memory.hasSeenShade
          ? Math.max(0, ...showingTimes(memory))
          : clock.now(),
      }),
    );

/** Notes the times of what was let through before the clock was set back. */
export const noteFuturePosts =
  () =>
  (dispatch, getState, {clock, memory}) => {
    const known = selectMarks(getState()).futurePosts;
    const futurePosts = showingTimes(memory).filter(
      time => time > clock.now() || known.includes(time),
    );
    return (
      memory.hasSeenShade &&
      String(futurePosts) !== String(known) &&
      dispatch(noteMarks({futurePosts}))
    );
  };

const REMEMBERED_UNINSTALLS = 100;

export const forgetApp = packageName =>
  noteValues(({seenApps, marks}) => ({
    seenApps: seenApps.filter(app => app.packageName !== packageName),
    marks: {
      ...marks,
      uninstalled: unique([packageName, ...marks.uninstalled]).slice(
        0,
        REMEMBERED_UNINSTALLS,
      ),
    },
  }));
