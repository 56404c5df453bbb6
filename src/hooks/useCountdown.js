import {SECOND} from '../Constants';
import {countdownSeconds} from '../rules/Sessions';
import useNow from './useNow';

/** The seconds that a running session's countdown shows. */
const useCountdown = session => {
  const now = useNow(
    instant =>
      instant + SECOND - (Math.abs(instant - session.startedAt) % SECOND),
  );
  return countdownSeconds(session, now);
};

export default useCountdown;
