import React from 'react';
import HistoryBrowser from './HistoryBrowser';

/**
 * The History tab and, stacked as Entries, one app's or one thread's part of it.
 * A link with a new `openedAt` starts it with no search or filter.
 */
const HistoryScreen = ({route}) => {
  const {openedAt, ...params} = route.params ?? {};
  return <HistoryBrowser key={openedAt} {...params} />;
};

export default HistoryScreen;
