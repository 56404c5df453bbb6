import React from 'react';
import {loadSampleWeek} from '../samples/Week';
import {AppSelect, Buttons, Card, Form, Switch} from './Controls';

const ACTIONS = {
  'Load a sample week': loadSampleWeek,
  Reboot: phone => phone.reboot(),
  'Kill the app': phone => phone.killApp(),
  'Reopen the app': phone => [false, true].forEach(phone.setInFront),
  Reset: phone => phone.replace().then(() => window.location.reload()),
};

export const setAccess = isOn => phone =>
  isOn ? phone.grantAccess() : phone.revokeAccess();

const PhoneCard = ({phone, play}) => {
  const {state} = phone;
  return (
    <Card title="Phone">
      <Buttons actions={ACTIONS} play={play} />
      <Switch
        label="Access granted"
        isOn={state.isAccessGranted}
        onChange={isOn => play(setAccess(isOn))}
      />
      <Switch
        label="Feltbell may post its reminder"
        isOn={state.reminder.isAllowed}
        onChange={isAllowed =>
          play(() => Object.assign(state.reminder, {isAllowed}))
        }
      />
      <Switch
        label="Screen lock is set"
        isOn={state.lock.hasScreenLock}
        onChange={hasScreenLock =>
          play(() => {
            Object.assign(state.lock, {hasScreenLock});
            phone.setInFront(true);
          })
        }
      />
      <Form
        onSubmit={({packageName}) => play(() => phone.uninstall(packageName))}>
        <div className="line">
          <AppSelect label="Installed app" state={state} />
          <button>Uninstall</button>
        </div>
      </Form>
      {state.clipboard && <p>Clipboard: {state.clipboard.slice(0, 200)}</p>}
    </Card>
  );
};

export default PhoneCard;
