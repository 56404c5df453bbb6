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

/** A session after the clock has gone back from `before`. It has no longer left than it had. */
export const pullSessionBack = (session, now, before) => {
  const {startedAt, endsAt} = session;
  const move =
    endsAt !== null && isRunning(session, before)
      ? instant => instant - (before - now)
      : instant => Math.min(instant, now);
  return {
    ...session,
    startedAt: move(startedAt),
    endsAt: endsAt && move(endsAt),
  };
};
