import React from 'react';
import {useSelector} from 'react-redux';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import {changeSettings} from '../../store/edits/Settings';
import {selectSettings} from '../../store/Selectors';
import {SETTING_LABELS} from '../../wording/Rules';

const LockRow = () => {
  const act = useAction();
  const {lockHistory} = useSelector(selectSettings);
  const hasScreenLock = useSelector(state => state.status.hasScreenLock);
  return (
    <SwitchRow
      title={SETTING_LABELS.lockHistory}
      detail={
        hasScreenLock
          ? 'Your screen lock guards what is saved'
          : 'This phone has no screen lock, so History stays open'
      }
      isOn={lockHistory}
      onChange={isOn => act(changeSettings({lockHistory: isOn}))}
    />
  );
};

export default React.memo(LockRow);
