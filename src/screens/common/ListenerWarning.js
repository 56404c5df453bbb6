import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import {LISTENER} from '../../Constants';
import useAction from '../../hooks/useAction';
import {openAccessSettings, reconnect} from '../../store/phone/Phone';
import {selectListener} from '../../store/Selectors';

const ListenerWarning = () => {
  const act = useAction();
  const navigation = useNavigation();
  const listener = useSelector(selectListener);
  if (listener === LISTENER.NO_ACCESS) {
    return (
      <Banner
        icon="notifications-off"
        title="Notification access is off"
        text="Nothing is being filtered. Your rules and History are safe."
        actions={[
          {
            label: 'Open notification access settings',
            onPress: () => act(openAccessSettings()),
          },
        ]}
      />
    );
  }
  return (
    listener === LISTENER.DISCONNECTED && (
      <Banner
        icon="link-off"
        title="Not connected"
        text="Access is granted, but Android is not passing notifications on. Feltbell catches up when it is back."
        actions={[
          {
            label: 'Get help',
            onPress: () => navigation.navigate('Diagnostics'),
          },
          {label: 'Reconnect', onPress: () => act(reconnect())},
        ]}
      />
    )
  );
};

export default React.memo(ListenerWarning);
