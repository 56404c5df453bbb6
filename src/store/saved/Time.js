import {pullSessionBack} from '../../rules/Sessions';
import {observeClock} from '../../rules/Trust';
import {thenSyncFocus} from '../edits/Sessions';
import {redateHistory} from '../history/Tidying';
import {selectIsReady, selectMarks} from '../Selectors';
import {noteMarks, noteValues} from './Writing';

const pullMarksBack = (marks, now) => ({
  ...marks,
  rulesChangedAt: marks.rulesChangedAt && Math.min(marks.rulesChangedAt, now),
  zoneChangedAt: Math.min(marks.zoneChangedAt, now),
});

const isInFuture = ({focus, pause, marks}, now) =>
  Math.max(
    focus.startedAt,
    pause.startedAt,
    marks.rulesChangedAt,
    marks.zoneChangedAt,
    marks.trust?.pendingAt ?? 0,
  ) > now;

const pullValuesBack = ({focus, pause, marks}, now) => {
  const pulled = pullSessionBack(focus, now);
  return {
    focus: pulled,
    pause: pullSessionBack(pause, now),
    marks: {
      ...pullMarksBack(marks, now),
      reminderDueAt: marks.reminderDueAt && pulled.endsAt,
    },
  };
};

const adjust = (trust, wasSetBack) => async (dispatch, getState) => {
  const before = selectMarks(getState()).trust;
  await dispatch(noteMarks({trust}));
  if (wasSetBack || trust.trustedAt < before?.trustedAt) {
    dispatch(redateHistory());
    await dispatch(thenSyncFocus(noteValues(pullValuesBack)));
  }
};

/** Reads the clock. It moves the trusted time on, and leaves nothing in the future. */
export const followClock =
  () =>
  (dispatch, getState, {clock, memory}) => {
    const {saved} = getState();
    const now = clock.now();
    const wasSetBack = now < memory.lastReading || isInFuture(saved, now);
    const trust = observeClock(saved.marks.trust, now, wasSetBack);
    memory.lastReading = now;
    return (
      trust !== saved.marks.trust &&
      selectIsReady(getState()) &&
      dispatch(adjust(trust, wasSetBack))
    );
  };
