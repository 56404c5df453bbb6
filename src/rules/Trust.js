import {DAY} from '../Constants';

// A phone's clock can be wrong for a while, so nothing is erased by a reading
// until the clock has read a day later.

// Less than the shortest retention, so that no entry dated by it can expire.
const FIRST_CORRECTION = 6 * DAY;

/**
 * `{trustedAt, pendingAt}` after the clock has read `now`: the same object if
 * nothing changes. The very first reading stands in until one is trusted.
 */
export const observeClock = (trust, now, wasSetBack) => {
  if (!trust) {
    return {trustedAt: now, pendingAt: now};
  }
  const {trustedAt, pendingAt} = trust;
  if (wasSetBack || now < pendingAt) {
    const correctsFirst =
      trustedAt === pendingAt && trustedAt - now < FIRST_CORRECTION;
    return {
      trustedAt: correctsFirst ? Math.min(trustedAt, now) : trustedAt,
      pendingAt: now,
    };
  }
  if (now < pendingAt + DAY) {
    return trust;
  }
  // A clock that dipped into the past and came back says nothing for the dip.
  const wasDip = pendingAt < trustedAt && trustedAt <= now;
  return {trustedAt: wasDip ? trustedAt : pendingAt, pendingAt: now};
};

/** The time to date entries by. */
export const datedNow = (trust, now) => Math.max(now, trust?.trustedAt ?? now);
