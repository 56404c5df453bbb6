import React from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import useAction from '../../hooks/useAction';
import {openApp} from '../../store/phone/Lifecycle';

const describe = ({isHistoryFailing, areValuesFailing}) =>
  (isHistoryFailing && 'History cannot be saved') ||
  (areValuesFailing && 'Changes cannot be saved');

/** Shown while the phone refuses Feltbell's writes. */
const SavingWarning = () => {
  const act = useAction();
  const title = useSelector(state => describe(state.status));
  const isSnoozing = useSelector(state => state.status.isHistoryFailing);
  return (
    title && (
      <Banner
        title={title}
        text={`${isSnoozing ? 'What is hidden stays snoozed until it can be. ' : ''}Free some space before you restart the phone.`}
        actions={[{label: 'Try again', onPress: () => act(openApp())}]}
      />
    )
  );
};

export default React.memo(SavingWarning);
