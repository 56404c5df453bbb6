import {MINUTE, SECOND} from '../Constants';

// Focus and a pause are both sessions.
export const NO_SESSION = {
  active: false,
  startedAt: 0,
  endsAt: null,
  presetMinutes: null,
};

export const newSession = (minutes, now) => ({
  active: true,
  startedAt: now,
  endsAt: minutes === null ? null : now + minutes * MINUTE,
  presetMinutes: minutes,
});

export const isRunning = ({active, endsAt}, now) =>
  active && (endsAt === null || now < endsAt);

export const hasExpired = (session, now) =>
  session.active && !isRunning(session, now);

/** What the countdown shows: seconds left or, with no end, seconds gone. */
export const countdownSeconds = ({startedAt, endsAt}, now) =>
  Math.max(
    0,
    endsAt === null
      ? Math.floor((now - startedAt) / SECOND)
      : Math.ceil((endsAt - now) / SECOND),
  );

/** A session that seems to start in the future starts now, and is no longer for it. */
export const pullSessionBack = (session, now) => {
  const lead = Math.max(0, session.startedAt - now);
  return {
    ...session,
    startedAt: session.startedAt - lead,
    // One that has already ended must not seem to have run since.
    endsAt:
      session.endsAt &&
      (session.active ? session.endsAt - lead : Math.min(session.endsAt, now)),
  };
};
