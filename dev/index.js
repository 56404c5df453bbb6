import React from 'react';
import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {startBrowserPhone} from './BrowserPhone';
import BrowserTimePicker from './BrowserTimePicker';
import {loadFonts} from './Fonts';
import Android from './panel/Android';

const start = async () => {
  await loadFonts();
  const phone = await startBrowserPhone();
  const screen = createRoot(document.getElementById('app'));
  let launches = 0;
  const launch = () => {
    launches += 1;
    screen.render(
      <App
        key={launches}
        store={phone.getStore()}
        TimePicker={BrowserTimePicker}
      />,
    );
  };
  launch();
  phone.watch(call => call === 'restart' && launch());
  createRoot(document.getElementById('android')).render(
    <Android phone={phone} />,
  );
  // For the browser's console, the browser tests and the screen benchmark.
  window.phone = phone;
};

start();
