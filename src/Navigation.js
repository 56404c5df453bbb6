import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React, {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {LISTENER} from './Constants';
import useOpenRecap from './hooks/useOpenRecap';
import AppRuleScreen from './screens/apps/AppRuleScreen';
import AppsScreen from './screens/apps/AppsScreen';
import DeliveryTimesScreen from './screens/apps/DeliveryTimesScreen';
import TabBar from './screens/common/TabBar';
import {toNavigationTheme} from './screens/common/ThemeProvider';
import RecapScreen from './screens/conversations/RecapScreen';
import TranscriptScreen from './screens/conversations/TranscriptScreen';
import FocusScreen from './screens/focus/FocusScreen';
import HistoryDetailScreen from './screens/history/HistoryDetailScreen';
import HistoryScreen from './screens/history/HistoryScreen';
import HomeScreen from './screens/home/HomeScreen';
import KeywordEditorScreen from './screens/keywords/KeywordEditorScreen';
import KeywordsScreen from './screens/keywords/KeywordsScreen';
import OnboardingScreen from './screens/onboarding/OnboardingScreen';
import PartsScreen from './screens/parts/PartsScreen';
import ScheduleEditorScreen from './screens/schedules/ScheduleEditorScreen';
import SchedulesScreen from './screens/schedules/SchedulesScreen';
import DiagnosticsScreen from './screens/settings/DiagnosticsScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import TesterScreen from './screens/tester/TesterScreen';
import WeekScreen from './screens/week/WeekScreen';
import {watchReminder} from './store/phone/Phone';
import {selectListener} from './store/Selectors';
import {usePalette} from './Styles';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const OPTIONS = {headerShown: false};

const renderTabBar = ({state, navigation}) => (
  <TabBar state={state} navigation={navigation} />
);

const Tabs = () => {
  const dispatch = useDispatch();
  const openRecap = useOpenRecap();

  useEffect(() => dispatch(watchReminder(openRecap)), [dispatch, openRecap]);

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

const STACKED = {
  Tabs,
  Focus: FocusScreen,
  Recap: RecapScreen,
  Week: WeekScreen,
  AppRule: AppRuleScreen,
  Parts: PartsScreen,
  DeliveryTimes: DeliveryTimesScreen,
  ScheduleEditor: ScheduleEditorScreen,
  Keywords: KeywordsScreen,
  KeywordEditor: KeywordEditorScreen,
  Entries: HistoryScreen,
  HistoryDetail: HistoryDetailScreen,
  Transcript: TranscriptScreen,
  Tester: TesterScreen,
  Diagnostics: DiagnosticsScreen,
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
          Object.entries(STACKED).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default React.memo(Navigation);
