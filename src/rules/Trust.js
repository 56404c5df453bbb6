import {DAY} from '../Constants';

// A phone's clock can be wrong for a while, so nothing is erased by a reading
// until the clock has read a day later.

/**
 * @typedef {object} Trust
 * @property {number} trustedAt The very first reading stands in until one is trusted.
 * @property {number} pendingAt The reading that is waiting its day.
 * @property {number} [peakAt] The last reading before the clock dipped below `trustedAt`.
 */

// Less than the shortest retention, so that no entry dated by it can expire.
const FIRST_CORRECTION = 6 * DAY;

export const isInDip = trust => trust?.pendingAt < trust?.trustedAt;

/** The Trust after the clock has been set back to `now`, from `before` or later. */
export const trustAfterSetBack = (trust, now, before) => {
  const {trustedAt, pendingAt} = trust;
  const correctsFirst =
    trustedAt === pendingAt && trustedAt - now < FIRST_CORRECTION;
  return {
    trustedAt: correctsFirst ? Math.min(trustedAt, now) : trustedAt,
    pendingAt: now,
    peakAt: isInDip(trust) ? trust.peakAt : before,
  };
};

/** The Trust after the clock has run on to `now`: the same object if nothing changes. */
export const trustAt = (trust, now) => {
  if (!trust) {
    return {trustedAt: now, pendingAt: now};
  }
  const {trustedAt, pendingAt} = trust;
  // A clock that dipped into the past and came back says nothing for the dip.
  if (isInDip(trust) && trustedAt <= now) {
    return {trustedAt, pendingAt: now};
  }
  return now < pendingAt + DAY ? trust : {trustedAt: pendingAt, pendingAt: now};
};

/** The time to date entries by. It stands still while the clock is behind what is trusted. */
export const datedNow = (trust, now) =>
  now < trust?.trustedAt ? (trust.peakAt ?? trust.trustedAt) : now;
