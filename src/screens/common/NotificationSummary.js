import React from 'react';
import {useSelector} from 'react-redux';
import NotificationLines from '../../components/NotificationLines';
import {excerpt, highlight} from '../../rules/Highlights';
import {selectIconOf} from '../../store/phone/Apps';
import {titleOf} from '../../wording/Entries';

/** An event or an entry in brief, with the matches of `matcher` picked out. */
const NotificationSummary = ({item, matcher, appMatcher, ...props}) => {
  const icon = useSelector(state => selectIconOf(state, item.packageName));
  const parts = {
    app: highlight(item.appLabel, appMatcher),
    title: highlight(titleOf(item), matcher),
    line: excerpt(item, matcher),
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
