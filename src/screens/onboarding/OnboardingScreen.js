import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Group from '../../components/Group';
import Label from '../../components/Label';
import Mark from '../../components/Mark';
import Medallion from '../../components/Medallion';
import Page from '../../components/Page';
import Row from '../../components/Row';
import Surface from '../../components/Surface';
import useAction from '../../hooks/useAction';
import {openAccessSettings, openAppInfo} from '../../store/phone/Phone';
import {selectIsReady, selectSettings} from '../../store/Selectors';
import {gateSkipped} from '../../store/StatusSlice';
import shared from '../../Styles';
import Screen from '../common/Screen';

const PROMISES = [
  {
    icon: 'tune',
    title: 'You set the rules',
    detail: 'Nothing is hidden until you say so.',
  },
  {
    icon: 'history',
    title: 'Nothing is lost',
    detail: 'Each hidden notification is kept, with the reason.',
  },
  {
    icon: 'lock-outline',
    title: 'Nothing leaves your phone',
    detail: 'No internet, no account, no tracking.',
  },
];

const OnboardingScreen = () => {
  const act = useAction();
  const dispatch = useDispatch();
  const hasData = useSelector(
    state => selectSettings(state).onboardingDone || !selectIsReady(state),
  );
  const [hasTried, setHasTried] = useState(false);
  const openSettings = async () => setHasTried(await act(openAccessSettings()));

  return (
    <Screen>
      <Page>
        <View style={[shared.centre, styles.hero]}>
          <Surface color="primaryContainer" style={styles.mark}>
            <Mark size={64} color="onPrimaryContainer" />
          </Surface>
          <Label role="heading" kind="figure">
            Feltbell
          </Label>
          <Label color="muted" style={shared.centredText}>
            Feltbell needs notification access to hide the notifications you
            choose, save them and show them to you later. It uses it for nothing
            else.
          </Label>
        </View>
        {hasData && (
          <Banner
            icon="notifications-off"
            title="Filtering has stopped"
            text="Notification access is off, so everything shows. Your rules and History are safe."
          />
        )}
        {hasTried && (
          <Banner
            tone="blue"
            icon="info-outline"
            title="Access is still off"
            text="If Android greyed out the switch, open App info, tap the menu at the top and choose “Allow restricted settings”. Then try again."
            actions={[
              {label: 'Open App info', onPress: () => act(openAppInfo())},
            ]}
          />
        )}
        {!hasTried && !hasData && (
          <Group>
            {PROMISES.map(({icon, ...words}) => (
              <Row key={icon} leading={<Medallion icon={icon} />} {...words} />
            ))}
          </Group>
        )}
        <View style={shared.stack}>
          <Button
            tone="primary"
            label="Open notification access settings"
            onPress={openSettings}
          />
          {hasData && (
            <Button
              label="Continue without access"
              onPress={() => dispatch(gateSkipped())}
            />
          )}
        </View>
      </Page>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: {flexGrow: 1, gap: 12, paddingTop: 24, paddingHorizontal: 12},
  mark: {padding: 24, borderRadius: 36, marginBottom: 8},
});

export default OnboardingScreen;
