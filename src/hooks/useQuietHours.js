import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {currentQuietHours} from '../rules/Schedules';
import {selectSchedules} from '../store/Selectors';
import useClock from './useClock';
import useEachMinute, {startOfMinute} from './useEachMinute';

/** The Quiet Hours now running, or null. */
const useQuietHours = () => {
  const clock = useClock();
  const schedules = useSelector(selectSchedules);
  const minute = startOfMinute(useEachMinute());
  return useMemo(
    () => currentQuietHours(schedules, minute, clock.utcOffset),
    [schedules, minute, clock],
  );
};

export default useQuietHours;
