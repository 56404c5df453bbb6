import React from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Group from '../../components/Group';
import Label from '../../components/Label';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/Page';
import {OWN_PACKAGE} from '../../Constants';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import useOpenRecap from '../../hooks/useOpenRecap';
import useSession from '../../hooks/useSession';
import {stopFocus} from '../../store/edits/Sessions';
import {openNotificationSettings} from '../../store/phone/Phone';
import {selectFocus, selectPause, selectSettings} from '../../store/Selectors';
import shared from '../../Styles';
import {describeFocus} from '../../wording/Status';
import ListenerWarning from '../common/ListenerWarning';
import SavingWarning from '../common/SavingWarning';
import Screen from '../common/Screen';
import FocusDial from './FocusDial';

const FocusScreen = () => {
  const openRecap = useOpenRecap();
  const canRemind = useSelector(state => state.status.canRemind);
  const act = useAction();
  const formats = useFormats();
  const settings = useSelector(selectSettings);
  const focus = useSession(selectFocus);
  const pause = useSession(selectPause);
  const stop = async () => (await act(stopFocus())) && openRecap();

  return (
    <Screen title="Focus">
      <Page>
        <ListenerWarning />
        <SavingWarning />
        {Boolean(focus?.endsAt) && !canRemind && (
          <Group>
            <LinkRow
              leavesApp
              icon="notifications-off"
              title="No reminder when it ends"
              detail="Feltbell’s own notifications are off"
              onPress={() => act(openNotificationSettings(OWN_PACKAGE))}
            />
          </Group>
        )}
        {focus ? (
          <>
            <View style={[shared.grow, shared.centre, shared.stack]}>
              <FocusDial focus={focus} />
              <Label kind="headline" isFigures style={shared.centredText}>
                {focus.endsAt
                  ? `Ends at ${formats.time(focus.endsAt)}`
                  : 'Running – until stopped'}
              </Label>
              <Label color="muted" style={[shared.centredText, shared.gutter]}>
                {pause
                  ? 'Filtering is paused, so Focus hides nothing until you resume on Home.'
                  : describeFocus(settings)}
              </Label>
            </View>
            <Button
              tone="primary"
              icon="stop"
              label="Stop Focus"
              onPress={stop}
            />
          </>
        ) : (
          <EmptyState
            icon="check"
            tone="teal"
            title="Focus has ended"
            text="Notifications follow your usual rules again."
            action={{label: 'See what you missed', onPress: openRecap}}
          />
        )}
      </Page>
    </Screen>
  );
};

export default FocusScreen;
