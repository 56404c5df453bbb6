import React, {useEffect} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import RenderGuard from './components/RenderGuard';
import {LOG} from './Constants';
import Navigation from './Navigation';
import NoticeHost from './screens/common/NoticeHost';
import ThemeProvider from './screens/common/ThemeProvider';
import {TimePickerContext} from './screens/common/TimeField';
import {logEvent} from './store/Diagnostics';
import {watchPhone} from './store/phone/Lifecycle';
import {reportUnexpected} from './store/Reporting';

const App = ({store, TimePicker}) => {
  useEffect(() => store.dispatch(watchPhone()), [store]);

  const noteCrash = error => {
    store.dispatch(reportUnexpected(error));
    store.dispatch(logEvent(LOG.SCREEN_FAILED));
  };

  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeProvider>
            <RenderGuard onError={noteCrash}>
              <TimePickerContext value={TimePicker}>
                <NoticeHost>
                  <Navigation />
                </NoticeHost>
              </TimePickerContext>
            </RenderGuard>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
};

export default App;
