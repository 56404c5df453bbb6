import {useEffect, useReducer} from 'react';
import useClock from './useClock';
import useIsVisible from './useIsVisible';

/**
 * The time now. While the screen is visible, it renders again at the instant
 * that `nextChange(now)` gives, unless that is null.
 */
const useNow = nextChange => {
  const clock = useClock();
  const isVisible = useIsVisible();
  const [ticks, tick] = useReducer(count => count + 1, 0);
  const now = clock.now();
  const next = isVisible ? nextChange(now) : null;

  useEffect(() => {
    if (next !== null) {
      const timer = setTimeout(tick, next - clock.now());
      return () => clearTimeout(timer);
    }
  }, [clock, next, ticks]);

  return now;
};

export default useNow;
