import {useMemo} from 'react';
import {fromLocal, toLocal} from '../rules/LocalTime';
import {createFormats} from '../wording/Times';
import useClock from './useClock';
import useNow from './useNow';

/** Time formats, as a new object at midnight and when the clock is changed. */
const useFormats = () => {
  const clock = useClock();
  const dayOf = instant => toLocal(instant, clock.utcOffset).day;
  const today = dayOf(
    useNow(now => fromLocal(dayOf(now) + 1, 0, clock.utcOffset, now)),
  );
  return useMemo(() => createFormats(clock, today), [clock, today]);
};

export default useFormats;
