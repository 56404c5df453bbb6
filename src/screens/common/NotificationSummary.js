import React from 'react';
import {useSelector} from 'react-redux';
import NotificationLines from '../../components/NotificationLines';
import {excerpt, highlight} from '../../rules/Highlights';
import {selectIconOf} from '../../store/phone/Apps';

/** An event or an entry in brief, with the matches of `query` picked out. */
const NotificationSummary = ({item, query, appQuery, ...props}) => {
  const icon = useSelector(state => selectIconOf(state, item.packageName));
  const parts = {
    app: highlight(item.appLabel, appQuery),
    title: highlight(item.title ?? '', query),
    line: excerpt(item, query),
  };
  return (
    <NotificationLines
      icon={icon}
      appLabel={item.appLabel}
      parts={parts}
      {...props}
    />
  );
};

export default React.memo(NotificationSummary);
