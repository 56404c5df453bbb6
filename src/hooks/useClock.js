import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {getClock} from '../store/phone/Phone';

/** The phone's clock, as a new object whenever its time or settings change. */
const useClock = () => {
  const dispatch = useDispatch();
  const revision = useSelector(state => state.status.clockRevision);
  return useMemo(
    () => ({...dispatch(getClock()), revision}),
    [dispatch, revision],
  );
};

export default useClock;
