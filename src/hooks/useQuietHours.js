import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {MINUTE} from '../Constants';
import {currentQuietHours} from '../rules/Schedules';
import {selectSchedules} from '../store/Selectors';
import useClock from './useClock';
import useNow from './useNow';

const startOfMinute = instant => instant - (instant % MINUTE);

/** The Quiet Hours now running, or null. */
const useQuietHours = () => {
  const clock = useClock();
  const schedules = useSelector(selectSchedules);
  const minute = startOfMinute(useNow(now => startOfMinute(now) + MINUTE));
  return useMemo(
    () => currentQuietHours(schedules, minute, clock.utcOffset),
    [schedules, minute, clock],
  );
};

export default useQuietHours;
