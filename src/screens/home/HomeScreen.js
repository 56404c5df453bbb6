import React, {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Mark from '../../components/Mark';
import Page from '../../components/Page';
import ListenerWarning from '../common/ListenerWarning';
import Screen from '../common/Screen';
import StorageWarning from '../common/StorageWarning';
import FirstSteps from './FirstSteps';
import FocusButtons from './FocusButtons';
import PauseButton from './PauseButton';
import Recap from './Recap';
import StateCard from './StateCard';
import Week from './Week';

const HomeScreen = ({route}) => {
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
        <StorageWarning />
        <ListenerWarning />
        <StateCard />
        <FocusButtons />
        <Recap />
        <FirstSteps />
        <Week />
      </Page>
    </Screen>
  );
};

const styles = StyleSheet.create({mark: {marginStart: 14, marginEnd: 8}});

export default HomeScreen;
