import {useNavigation, usePreventRemove} from '@react-navigation/native';
import React, {useState} from 'react';
import MessageDialog from '../../components/MessageDialog';

/** Asks before unsaved changes are left behind, by the arrow or Android's Back. */
const DiscardGuard = ({isChanged}) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  usePreventRemove(isChanged, ({data}) => setExit(data.action));
  return (
    exit && (
      <MessageDialog
        isDestructive
        title="Discard changes?"
        message="What you entered here has not been saved."
        closeLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(exit)}
        onClose={() => setExit(null)}
      />
    )
  );
};

export default React.memo(DiscardGuard);
