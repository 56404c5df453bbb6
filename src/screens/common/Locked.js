import React from 'react';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import useAction from '../../hooks/useAction';
import {unlockHistory} from '../../store/phone/Lock';

const Locked = () => {
  const act = useAction();
  return (
    <Page>
      <EmptyState
        icon="lock-outline"
        title="History is locked"
        text="Your phone’s screen lock opens it. Filtering carries on."
        action={{label: 'Unlock', onPress: () => act(unlockHistory())}}
      />
    </Page>
  );
};

export default React.memo(Locked);
