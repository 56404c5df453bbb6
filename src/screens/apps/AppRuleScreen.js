import React, {useCallback, useMemo} from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/Page';
import RadioGroup from '../../components/RadioGroup';
import SwitchRow from '../../components/SwitchRow';
import {MODE} from '../../Constants';
import useAction from '../../hooks/useAction';
import useQuery from '../../hooks/useQuery';
import {isInMode} from '../../rules/AppRules';
import {setAppRules} from '../../store/edits/RuleEdits';
import {countMatching} from '../../store/history/Queries';
import {selectAppsByPackage, selectRuleOf} from '../../store/phone/Apps';
import {openNotificationSettings} from '../../store/phone/Phone';
import {plural} from '../../wording/Counts';
import {MODES, optionsOf} from '../../wording/Rules';
import AppHeader from '../common/AppHeader';
import Screen from '../common/Screen';
import FollowedSchedules from './FollowedSchedules';

const MODE_OPTIONS = optionsOf(MODES);

const AppRuleScreen = ({navigation, route}) => {
  const {packageName} = route.params;
  const act = useAction();
  const rule = useSelector(state => selectRuleOf(state, packageName));
  const label =
    useSelector(state => selectAppsByPackage(state).get(packageName)?.label) ??
    route.params.label ??
    packageName;
  const {data: hidden} = useQuery(
    useMemo(() => countMatching({packageName}), [packageName]),
  );
  const change = useCallback(
    fields => act(setAppRules([packageName], fields)),
    [act, packageName],
  );
  const app = {packageName, label};

  return (
    <Screen title="App rule">
      <Page>
        <AppHeader {...app} detail={packageName} />
        <Group>
          <SwitchRow
            icon={rule.isPriority ? 'star' : 'star-outline'}
            title="Priority"
            detail="Never silenced by Focus, Quiet Hours or keywords"
            isOn={rule.isPriority}
            onChange={isPriority => change({isPriority})}
          />
        </Group>
        <RadioGroup
          title={rule.isPriority ? 'Mode: Always notifies' : 'Mode'}
          note={rule.isPriority && 'Switch Priority off to choose a mode.'}
          options={MODE_OPTIONS}
          value={rule.isPriority ? null : rule.mode}
          disabled={rule.isPriority}
          onChange={mode => change({mode})}
        />
        {isInMode(rule, MODE.QUIET_ONLY) && (
          <FollowedSchedules rule={rule} onChange={change} />
        )}
        {isInMode(rule, MODE.BLOCK) && (
          <Group>
            <LinkRow
              leavesApp
              icon="volume-off"
              title="Make it Silent in Android"
              detail="Android starts the sound before Feltbell is told."
              onPress={() => act(openNotificationSettings(packageName))}
            />
          </Group>
        )}
        <Group>
          <LinkRow
            icon="history"
            title={
              hidden
                ? `${plural(hidden.count, 'notification')} hidden`
                : 'Hidden notifications'
            }
            detail="View in History"
            onPress={() => navigation.push('Entries', {app})}
          />
          <LinkRow
            icon="science"
            title="Test a notification"
            onPress={() => navigation.navigate('Tester', {app})}
          />
        </Group>
      </Page>
    </Screen>
  );
};

export default AppRuleScreen;
