import React, {useCallback, useMemo} from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/Page';
import RadioGroup from '../../components/RadioGroup';
import SwitchRow from '../../components/SwitchRow';
import {DELIVER, MODE} from '../../Constants';
import useAction from '../../hooks/useAction';
import useParts from '../../hooks/useParts';
import useQuery from '../../hooks/useQuery';
import {findChoice} from '../../rules/Parts';
import {hides, isSettled} from '../../rules/Reach';
import {setAppRules} from '../../store/edits/AppEdits';
import {countMatching} from '../../store/history/Queries';
import {selectAppsByPackage, selectRuleOf} from '../../store/phone/Apps';
import {selectReach} from '../../store/RuleViews';
import {plural} from '../../wording/Counts';
import {MODES, optionsOf} from '../../wording/Rules';
import AppHeader from '../common/AppHeader';
import MoveButton from '../common/MoveButton';
import Screen from '../common/Screen';
import SilentRow from '../common/SilentRow';
import PartGroups from '../parts/PartGroups';
import AppWords from './AppWords';
import DeliverGroup from './DeliverGroup';
import FollowedSchedules from './FollowedSchedules';

const MODE_OPTIONS = optionsOf(MODES);

// The app and those of its parts that a rule hides or holds.
const listHiding = ({packageName, label, rule, parts, choices}) =>
  rule.isPriority
    ? []
    : [
        {
          packageName,
          label,
          mode: rule.mode,
          holds: rule.deliver !== DELIVER.NOW,
        },
        ...parts.map(part => {
          const mode = findChoice(choices, part)?.mode;
          return {packageName, label: part.label, mode, part: {...part, mode}};
        }),
      ].filter(each => hides(each.mode) || each.holds);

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
  const parts = useParts(packageName);
  const {parts: choices} = useSelector(selectReach)(packageName);
  const hiding = listHiding({...app, rule, parts, choices});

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
        <MoveButton packageName={packageName} />
        {hiding.some(each => each.mode === MODE.QUIET_ONLY) && (
          <FollowedSchedules label={label} rule={rule} onChange={change} />
        )}
        {!isSettled({rule, parts: choices}) && (
          <DeliverGroup
            packageName={packageName}
            value={rule.deliver}
            onChange={deliver => change({deliver})}
          />
        )}
        <PartGroups
          packageName={packageName}
          parts={parts}
          isPriority={rule.isPriority}
        />
        <AppWords {...app} />
        <SilentRow targets={hiding} />
        <Group>
          <LinkRow
            icon="history"
            title={
              hidden === undefined
                ? 'Hidden notifications'
                : `${plural(hidden, 'notification')} hidden`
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
