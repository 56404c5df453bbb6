import React, {useEffect} from 'react';
import {Switch} from './Controls';
import {setAccess} from './PhoneCard';

const SCREENS = {
  access: () => [
    'Notification access',
    'Feltbell will be able to read, dismiss and snooze your notifications.',
  ],
  appInfo: () => [
    'App info',
    'On a phone, the menu here has “Allow restricted settings”.',
  ],
  battery: () => [
    'Battery optimisation',
    'On a phone, Feltbell can be left unrestricted here.',
  ],
  notificationSettings: (app, {conversationId, channelId}) => [
    `${app} notifications`,
    `On a phone, ${conversationId ?? channelId ?? app} can be set to Silent here.`,
  ],
  conversation: app => [app, 'Opened at the original conversation.'],
  app: app => [app, 'Opened at its first screen.'],
};

/** A screen outside Feltbell. While it shows, the app is in the background. */
const SystemScreen = ({phone, play}) => {
  const {state} = phone;
  const {screen, packageName} = state.opened;
  const app = state.apps.find(each => each.packageName === packageName);
  const [title, text] = SCREENS[screen](
    app?.label ?? packageName,
    state.opened,
  );

  useEffect(() => {
    const cover = isCovered => {
      document.getElementById('app').inert = isCovered;
      phone.setInFront(!isCovered);
    };
    cover(true);
    return () => cover(false);
  }, [phone]);

  return (
    <section className="on-screen system-screen" aria-label="Outside Feltbell">
      <button
        type="button"
        onClick={() => play(() => Object.assign(state, {opened: null}))}>
        Return to Feltbell
      </button>
      <h2>{title}</h2>
      <p>{text}</p>
      {screen === 'access' && (
        <Switch
          label="Allow notification access"
          isOn={state.isAccessGranted}
          onChange={isOn => play(setAccess(isOn))}
        />
      )}
    </section>
  );
};

export default SystemScreen;
