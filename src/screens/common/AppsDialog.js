import React, {useState} from 'react';
import CheckRow from '../../components/CheckRow';
import AppListDialog from './AppListDialog';
import {toggled} from './Toggled';

/** Has the user tick any number of apps. */
const AppsDialog = ({initial = [], canBeNone, onDone, ...dialog}) => {
  const [chosen, setChosen] = useState(initial);
  const finish = () => {
    dialog.onClose();
    onDone(chosen);
  };
  return (
    <AppListDialog
      Choice={CheckRow}
      isChosen={name => chosen.includes(name)}
      onChoose={name => setChosen(current => toggled(current, name))}
      action={{
        label: 'Done',
        disabled: !canBeNone && chosen.length === 0,
        onPress: finish,
      }}
      {...dialog}
    />
  );
};

export default React.memo(AppsDialog);
