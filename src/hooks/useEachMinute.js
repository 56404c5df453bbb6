import {MINUTE} from '../Constants';
import useNow from './useNow';

const startOfMinute = instant => instant - (instant % MINUTE);

/** The time now, for a screen that renders again as each minute begins. */
const useEachMinute = () => useNow(now => startOfMinute(now) + MINUTE);

export default useEachMinute;
