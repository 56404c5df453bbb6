import React, {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import uuid from 'react-native-uuid';
import {useSelector} from 'react-redux';
import {SECOND} from '../../Constants';
import {NoticeContext} from '../../hooks/useAction';
import {selectIsLocked} from '../../store/phone/Lock';

/** Holds `{notices, dismiss}` for the screen in front. */
export const ShownNoticesContext = createContext(null);

/** Keeps each notice for its time. One with no Undo gives way to the next. */
const NoticeHost = ({children}) => {
  const [notices, setNotices] = useState([]);
  const timers = useRef(new Map()).current;
  const isLocked = useSelector(selectIsLocked);

  const dismiss = useCallback(
    notice => {
      clearTimeout(timers.get(notice));
      timers.delete(notice);
      setNotices(current => current.filter(other => other !== notice));
    },
    [timers],
  );
  const show = useCallback(
    fields => {
      const notice = {...fields, id: uuid.v4()};
      const seconds = notice.undo ? 12 : 6;
      timers.set(
        notice,
        setTimeout(() => dismiss(notice), seconds * SECOND),
      );
      setNotices(current => [notice, ...current.filter(other => other.undo)]);
    },
    [dismiss, timers],
  );

  // A notice can name a chat, so none outlasts the locking of History.
  useEffect(
    () => () => Array.from(timers.keys()).forEach(dismiss),
    [isLocked, dismiss, timers],
  );

  return (
    <NoticeContext value={show}>
      <ShownNoticesContext
        value={useMemo(() => ({notices, dismiss}), [notices, dismiss])}>
        {children}
      </ShownNoticesContext>
    </NoticeContext>
  );
};

export default NoticeHost;
