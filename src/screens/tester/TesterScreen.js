import React, {useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Section from '../../components/Section';
import useClock from '../../hooks/useClock';
import useEachMinute from '../../hooks/useEachMinute';
import {rehearse} from '../../rules/Decision';
import {nextOccurrence} from '../../rules/LocalTime';
import {selectApps} from '../../store/phone/Apps';
import {selectRules} from '../../store/Selectors';
import ListenerWarning from '../common/ListenerWarning';
import Screen from '../common/Screen';
import StorageWarning from '../common/StorageWarning';
import ArrivalTime from './ArrivalTime';
import DecisionSteps from './DecisionSteps';
import Outcome from './Outcome';
import SenderApp from './SenderApp';

const ANY_APP = {packageName: 'any', label: 'Any app'};
const KINDS = [
  {label: 'Ordinary', value: {}},
  {label: 'Call or alarm', value: {category: 'call'}},
  {label: 'Persistent', value: {isOngoing: true}},
];

const TesterScreen = ({route}) => {
  const {utcOffset} = useClock();
  const now = useEachMinute();
  const rules = useSelector(selectRules);
  const firstApp = useSelector(selectApps)[0];
  const [trial, setTrial] = useState({
    app: route.params?.app ?? firstApp ?? ANY_APP,
    text: '',
    kind: KINDS[0].value,
    weekday: null,
    minute: 12 * 60,
  });
  const change = fields => setTrial(current => ({...current, ...fields}));
  const {app, text, kind, weekday, minute} = trial;
  const postedAt =
    weekday === null ? now : nextOccurrence(trial, now, utcOffset);
  const verdict = rehearse(
    {packageName: app.packageName, text, postedAt, ...kind},
    rules,
    utcOffset,
  );

  return (
    <Screen title="Test a notification">
      <Page>
        <StorageWarning />
        <ListenerWarning />
        <SenderApp app={app} onChange={value => change({app: value})} />
        <Field
          label="Text or sender"
          value={text}
          onChangeText={value => change({text: value})}
        />
        <Outcome verdict={verdict} appLabel={app.label} />
        <ArrivalTime weekday={weekday} minute={minute} onChange={change} />
        <Section title="Kind">
          <ChipGroup
            label="Kind"
            options={KINDS}
            value={kind}
            onChange={value => change({kind: value})}
          />
        </Section>
        <Section
          title="How it was decided"
          note="The first yes decides. Nothing is posted or saved.">
          <DecisionSteps step={verdict.step} />
        </Section>
      </Page>
    </Screen>
  );
};

export default TesterScreen;
