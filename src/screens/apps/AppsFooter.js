import React from 'react';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Pending from '../../components/Pending';
import {loadApps} from '../../store/phone/Apps';

/** Ends the list of apps: says if they are loading, failed, or none matches. */
const AppsFooter = ({isEmpty}) => {
  const dispatch = useDispatch();
  const isLoaded = useSelector(state => state.status.installedApps !== null);
  const hasFailed = useSelector(state => state.status.hasAppsFailed);
  if (!isLoaded) {
    return (
      <Pending
        subject="your apps"
        hasFailed={hasFailed}
        onRetry={() => dispatch(loadApps())}
      />
    );
  }
  return (
    isEmpty && (
      <EmptyState
        icon="search-off"
        title="No apps match"
        text="Try another name, or choose All."
      />
    )
  );
};

export default React.memo(AppsFooter);
