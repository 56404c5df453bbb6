import React from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import Surface from '../../components/Surface';
import Tab from '../../components/Tab';
import useQuery from '../../hooks/useQuery';
import {countUnseen, selectHistorySeenAt} from '../../store/history/Unseen';
import shared from '../../Styles';

const UNSEEN = countUnseen();
const ICONS = {
  Home: 'home',
  Apps: 'apps',
  Schedules: 'bedtime',
  History: 'history',
  Settings: 'settings',
};

const TabBar = ({state, navigation}) => {
  const {data: unseen} = useQuery(UNSEEN, useSelector(selectHistorySeenAt));
  return (
    <Surface>
      <Surface color="containerHigh" style={styles.edge} />
      <SafeAreaView edges={['bottom', 'left', 'right']}>
        <View role="tablist" style={[shared.column, styles.tabs]}>
          {state.routes.map(({name}, index) => (
            <Tab
              key={name}
              name={name}
              icon={ICONS[name]}
              isSelected={index === state.index}
              newCount={
                name === 'History' && index !== state.index ? unseen : 0
              }
              onSelect={navigation.navigate}
            />
          ))}
        </View>
      </SafeAreaView>
    </Surface>
  );
};

const styles = StyleSheet.create({
  edge: {height: 1},
  tabs: {flexDirection: 'row'},
});

export default React.memo(TabBar);
