import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {LISTENER} from './Constants';
import AppRuleScreen from './screens/apps/AppRuleScreen';
import AppsScreen from './screens/apps/AppsScreen';
import TabBar from './screens/common/TabBar';
import {toNavigationTheme} from './screens/common/ThemeProvider';
import FocusScreen from './screens/focus/FocusScreen';
import HistoryDetailScreen from './screens/history/HistoryDetailScreen';
import HistoryScreen from './screens/history/HistoryScreen';
import HomeScreen from './screens/home/HomeScreen';
import KeywordEditorScreen from './screens/keywords/KeywordEditorScreen';
import KeywordsScreen from './screens/keywords/KeywordsScreen';
import OnboardingScreen from './screens/onboarding/OnboardingScreen';
import ScheduleEditorScreen from './screens/schedules/ScheduleEditorScreen';
import SchedulesScreen from './screens/schedules/SchedulesScreen';
import DiagnosticsScreen from './screens/settings/DiagnosticsScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import TesterScreen from './screens/tester/TesterScreen';
import {getClock, watchReminder} from './store/phone/Phone';
import {selectListener} from './store/Selectors';
import {usePalette} from './Styles';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const OPTIONS = {headerShown: false};

const renderTabBar = ({state, navigation}) => (
  <TabBar state={state} navigation={navigation} />
);

const Tabs = ({navigation}) => {
  const dispatch = useDispatch();

  useEffect(() => {
    const openRecap = () =>
      navigation.popTo('Tabs', {
        screen: 'Home',
        params: {recapOpenedAt: dispatch(getClock()).now()},
      });
    return dispatch(watchReminder(openRecap));
  }, [dispatch, navigation]);

  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Apps" component={AppsScreen} />
      <Tab.Screen name="Schedules" component={SchedulesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

const Navigation = () => {
  const palette = usePalette();
  const theme = useMemo(() => toNavigationTheme(palette), [palette]);
  const isStarting = useSelector(
    state => selectListener(state) === LISTENER.UNKNOWN,
  );
  const isPastGate = useSelector(state => state.status.isPastGate);
  return isStarting ? null : (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={OPTIONS}>
        {isPastGate ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Focus" component={FocusScreen} />
            <Stack.Screen name="AppRule" component={AppRuleScreen} />
            <Stack.Screen
              name="ScheduleEditor"
              component={ScheduleEditorScreen}
            />
            <Stack.Screen name="Keywords" component={KeywordsScreen} />
            <Stack.Screen
              name="KeywordEditor"
              component={KeywordEditorScreen}
            />
            <Stack.Screen name="Entries" component={HistoryScreen} />
            <Stack.Screen
              name="HistoryDetail"
              component={HistoryDetailScreen}
            />
            <Stack.Screen name="Tester" component={TesterScreen} />
            <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default React.memo(Navigation);
