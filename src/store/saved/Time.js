import {pullSessionBack} from '../../rules/Sessions';
import {isInDip, trustAfterSetBack, trustAt} from '../../rules/Trust';
import {thenSyncFocus} from '../edits/Sessions';
import {redateHistory} from '../history/Tidying';
import {selectIsReady} from '../Selectors';
import {noteMarks, noteValues} from './Writing';

// The latest that the clock is known to have read.
const latestReading = ({focus, pause, marks}, {lastReading}) =>
  Math.max(
    lastReading,
    focus.startedAt,
    pause.startedAt,
    marks.rulesChangedAt,
    marks.zoneChangedAt,
    marks.trust?.pendingAt ?? 0,
  );

const pullValuesBack = ({focus, pause, marks}, now, before) => {
  const pulled = pullSessionBack(focus, now, before);
  return {
    focus: pulled,
    pause: pullSessionBack(pause, now, before),
    marks: {
      ...marks,
      trust: trustAfterSetBack(marks.trust ?? trustAt(null, now), now, before),
      rulesChangedAt:
        marks.rulesChangedAt && Math.min(marks.rulesChangedAt, now),
      zoneChangedAt: Math.min(marks.zoneChangedAt, now),
      reminderDueAt: marks.reminderDueAt && pulled.endsAt,
    },
  };
};

/** Reads the clock. It moves the trusted time on, and leaves nothing in the future. */
export const followClock =
  () =>
  (dispatch, getState, {clock, memory}) => {
    if (!selectIsReady(getState())) {
      return null;
    }
    const {saved} = getState();
    const now = clock.now();
    const before = latestReading(saved, memory);
    memory.lastReading = now;
    if (now < before) {
      dispatch(redateHistory());
      return dispatch(
        thenSyncFocus(
          noteValues(values => pullValuesBack(values, now, before)),
        ),
      );
    }
    const trust = trustAt(saved.marks.trust, now);
    if (trust !== saved.marks.trust && isInDip(saved.marks.trust)) {
      dispatch(redateHistory());
    }
    return trust !== saved.marks.trust && dispatch(noteMarks({trust}));
  };
