import AsyncStorage from '@react-native-async-storage/async-storage';
import React from 'react';
import {VALUES_FORMAT} from '../../src/services/values/Migrations';
import {loadEntries} from '../../src/store/history/Queries';
import {
  CANCELS,
  damagePage,
  dieAfter,
  DRAWING,
  fail,
  SETTINGS_WRITES,
  WRITES,
} from '../../test/Faults';
import {Buttons, Card, Switch} from './Controls';

const FAILURES = {
  'History writes fail': WRITES,
  'Cancels fail': CANCELS,
  'Settings writes fail': SETTINGS_WRITES,
  'Screens fail to draw': DRAWING,
};

const storeKeywords = json => async phone => {
  await phone.keyValue.setMany({'feltbell.keywords': json});
  phone.killApp();
};

const ACCIDENTS = {
  'Die after the next save': phone => dieAfter(phone, WRITES),
  'Die after the next cancel': phone => dieAfter(phone, CANCELS),
  'Damage a page of History': async phone => {
    const [entry] = await phone.run(loadEntries({}, 1));
    if (entry) {
      damagePage(phone.database, entry.appLabel);
      phone.killApp();
    }
  },
  'Lose the stored values': phone => AsyncStorage.clear().then(phone.killApp),
  'Damage the stored keywords': storeKeywords('{"format":'),
  'Keywords from a newer version': storeKeywords(
    JSON.stringify({format: VALUES_FORMAT + 1}),
  ),
};

const FaultsCard = ({phone, play}) => {
  const setFailing = (calls, isOn) =>
    play(() => {
      fail(phone, calls, isOn);
      phone.setInFront(true);
    });
  return (
    <Card title="Faults">
      <Switch
        label="Listener connected"
        isOn={phone.state.isConnected}
        onChange={isOn => play(isOn ? phone.connect : phone.disconnect)}
      />
      {Object.entries(FAILURES).map(([label, calls]) => (
        <Switch
          key={label}
          label={label}
          isOn={phone.faults.failing.has(calls[0])}
          onChange={isOn => setFailing(calls, isOn)}
        />
      ))}
      <Buttons actions={ACCIDENTS} play={play} />
    </Card>
  );
};

export default FaultsCard;
