import {DAY, RETENTION} from '../Constants';

const KEPT_FOR = {
  [RETENTION.WEEK]: 7 * DAY,
  [RETENTION.MONTH]: 30 * DAY,
  [RETENTION.MANUAL]: Infinity,
};

/** An entry hidden before this instant has expired. Null if none ever does. */
export const keptFrom = (retention, now) =>
  retention === RETENTION.MANUAL ? null : now - KEPT_FOR[retention];

export const isShorter = (retention, than) =>
  KEPT_FOR[retention] < KEPT_FOR[than];
