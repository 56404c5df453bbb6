import React, {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Mark from '../../components/Mark';
import Page from '../../components/Page';
import HistoryProgress from '../common/HistoryProgress';
import ListenerWarning from '../common/ListenerWarning';
import RulesWarning from '../common/RulesWarning';
import SavingWarning from '../common/SavingWarning';
import Screen from '../common/Screen';
import FirstSteps from './FirstSteps';
import FocusButtons from './FocusButtons';
import PauseButton from './PauseButton';
import Recap from './Recap';
import ShowingNow from './ShowingNow';
import StateCard from './StateCard';
import Troubles from './Troubles';

const HomeScreen = ({navigation, route}) => {
  const page = useRef(null);
  const recapOpenedAt = route.params?.recapOpenedAt;

  useEffect(() => {
    page.current.scrollTo({y: 0, animated: false});
  }, [recapOpenedAt]);

  return (
    <Screen
      title="Feltbell"
      leading={<Mark size={28} style={styles.mark} />}
      actions={<PauseButton />}>
      <Page ref={page}>
        <RulesWarning />
        <ListenerWarning />
        <SavingWarning />
        <Troubles />
        <HistoryProgress />
        <StateCard />
        <FocusButtons />
        <Recap
          isAskedFor={Boolean(recapOpenedAt)}
          onDismiss={() => navigation.setParams({recapOpenedAt: null})}
        />
        <ShowingNow />
        <FirstSteps />
        <Group>
          <LinkRow
            icon="bar-chart"
            title="Your week"
            detail="What was hidden, and the noisiest apps"
            onPress={() => navigation.navigate('Week')}
          />
        </Group>
      </Page>
    </Screen>
  );
};

const styles = StyleSheet.create({mark: {marginStart: 14, marginEnd: 8}});

export default HomeScreen;
