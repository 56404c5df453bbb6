import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isRunning} from '../rules/Sessions';
import {expireSessions} from '../store/edits/Sessions';
import useNow from './useNow';

/** The Focus or pause that `selectSession` picks while it runs; otherwise null. */
const useSession = selectSession => {
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const now = useNow(instant =>
    isRunning(session, instant) ? session.endsAt : null,
  );
  const isOn = isRunning(session, now);

  useEffect(() => {
    dispatch(expireSessions());
  }, [dispatch, isOn]);

  return isOn ? session : null;
};

export default useSession;
