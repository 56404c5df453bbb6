import React from 'react';
import {useSelector} from 'react-redux';
import ChipsRow from '../../components/ChipsRow';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Mark from '../../components/Mark';
import Page from '../../components/Page';
import Row from '../../components/Row';
import SwitchRow from '../../components/SwitchRow';
import useAction from '../../hooks/useAction';
import {changeSettings} from '../../store/edits/Settings';
import {selectSettings} from '../../store/Selectors';
import {optionsOf, SETTING_LABELS, THEMES} from '../../wording/Rules';
import HistoryProgress from '../common/HistoryProgress';
import Screen from '../common/Screen';
import AccessRow from './AccessRow';
import LockRow from './LockRow';
import RetentionRow from './RetentionRow';
import RulesFileGroup from './RulesFileGroup';

const THEME_OPTIONS = optionsOf(THEMES);
const SWITCHES = {
  allowCallsAndAlarms: 'They pass Focus, Quiet Hours and keywords',
  allowReminders: 'Such as for medicine, where a swipe can skip a dose',
  filterOngoing: 'Also hides ones you cannot swipe away, such as players',
  muteDuringFocus: 'Priority apps then show without sound. Calls still ring',
  cutSounds: 'Mutes every app for a moment as each one is hidden',
};

const SettingsScreen = ({navigation}) => {
  const act = useAction();
  const settings = useSelector(selectSettings);
  const setter = name => value => act(changeSettings({[name]: value}));
  const renderSwitch = name => (
    <SwitchRow
      key={name}
      title={SETTING_LABELS[name]}
      detail={SWITCHES[name]}
      isOn={settings[name]}
      onChange={setter(name)}
    />
  );
  return (
    <Screen title="Settings">
      <Page>
        <HistoryProgress />
        <Group>
          <ChipsRow
            label={SETTING_LABELS.theme}
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={setter('theme')}
          />
          <RetentionRow value={settings.retention} />
          <LockRow />
        </Group>
        <Group title="Filtering">
          <LinkRow
            icon="sell"
            title="Manage keywords"
            detail="Words that hide, and words that always get through"
            onPress={() => navigation.navigate('Keywords')}
          />
          <LinkRow
            icon="science"
            title="Test a notification"
            detail="See what your rules would do, and why"
            onPress={() => navigation.navigate('Tester')}
          />
          {['allowCallsAndAlarms', 'allowReminders', 'filterOngoing'].map(
            renderSwitch,
          )}
        </Group>
        <Group title="Sounds">
          {['muteDuringFocus', 'cutSounds'].map(renderSwitch)}
        </Group>
        <RulesFileGroup />
        <Group title="Android">
          <AccessRow />
          <LinkRow
            icon="monitor-heart"
            title="Diagnostics"
            detail="The log, and help if filtering stops"
            onPress={() => navigation.navigate('Diagnostics')}
          />
        </Group>
        <Group title="About and privacy">
          <Row
            leading={<Mark size={24} />}
            title="Feltbell"
            detail="Your rules and History stay on this phone, and out of its backups. Feltbell has no internet access, accounts, ads or tracking, and stores nothing of the notifications it lets through."
          />
        </Group>
      </Page>
    </Screen>
  );
};

export default SettingsScreen;
