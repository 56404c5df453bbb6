import {DAY, RETENTION} from '../Constants';

const KEPT_FOR = {
  [RETENTION.WEEK]: 7 * DAY,
  [RETENTION.MONTH]: 30 * DAY,
  [RETENTION.MANUAL]: Infinity,
};

/** The history filter for entries older than the limit; null if there is none. */
export const expiredFilter = (retention, now) =>
  retention === RETENTION.MANUAL ? null : {before: now - KEPT_FOR[retention]};

export const isShorter = (retention, than) =>
  KEPT_FOR[retention] < KEPT_FOR[than];
