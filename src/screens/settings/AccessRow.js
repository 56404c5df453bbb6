import React from 'react';
import {useSelector} from 'react-redux';
import LinkRow from '../../components/LinkRow';
import useAction from '../../hooks/useAction';
import {openAccessSettings} from '../../store/phone/Phone';
import {selectListener} from '../../store/Selectors';
import {ACCESS} from '../../wording/Status';

const AccessRow = () => {
  const act = useAction();
  const {icon, label} = ACCESS[useSelector(selectListener)];
  return (
    <LinkRow
      leavesApp
      icon={icon}
      title="Notification access"
      detail={label}
      onPress={() => act(openAccessSettings())}
    />
  );
};

export default React.memo(AccessRow);
