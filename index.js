import React from 'react';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {device} from './src/device/Android';
import {handleSignals} from './src/store/filtering/Signals';
import {createStore} from './src/store/Store';

const store = createStore(device);

AppRegistry.registerHeadlessTask(
  'FeltbellSignals',
  () => () => store.dispatch(handleSignals()),
);

// Filtering runs with no screen open, so screens load only when one is drawn.
AppRegistry.registerComponent(name, () => {
  const App = require('./src/App').default;
  const TimePicker = require('./src/device/TimePicker').default;
  return () => <App store={store} TimePicker={TimePicker} />;
});
