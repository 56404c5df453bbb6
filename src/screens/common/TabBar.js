import React from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Surface from '../../components/Surface';
import Tab from '../../components/Tab';
import useQuery from '../../hooks/useQuery';
import {countUnread} from '../../store/history/Unread';
import shared from '../../Styles';

const UNREAD = countUnread();
const ICONS = {
  Home: 'home',
  Apps: 'apps',
  Schedules: 'bedtime',
  History: 'history',
  Settings: 'settings',
};

const TabBar = ({state, navigation}) => {
  const {data: unread} = useQuery(UNREAD);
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
              unreadCount={name === 'History' ? unread : 0}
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
