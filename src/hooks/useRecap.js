import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {endedSpells} from '../rules/Recap';
import {NO_SESSION} from '../rules/Sessions';
import {loadRecap} from '../store/history/Conversations';
import {selectFocus, selectSchedules} from '../store/Selectors';
import useClock from './useClock';
import useEachMinute from './useEachMinute';
import useQuery from './useQuery';
import useSession from './useSession';

/** The recap with up to `limit` rows, read again whenever a spell ends. */
const useRecap = limit => {
  const {utcOffset} = useClock();
  const focus = useSession(selectFocus) ?? NO_SESSION;
  const schedules = useSelector(selectSchedules);
  const spells = endedSpells({focus, schedules}, useEachMinute(), utcOffset);
  return useQuery(
    useMemo(() => loadRecap(limit), [limit]),
    JSON.stringify(spells),
  );
};

export default useRecap;
