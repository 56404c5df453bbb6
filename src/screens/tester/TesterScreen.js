import React, {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/Field';
import Page from '../../components/Page';
import Section from '../../components/Section';
import {PART} from '../../Constants';
import useClock from '../../hooks/useClock';
import useEachMinute from '../../hooks/useEachMinute';
import {nextOccurrence} from '../../rules/LocalTime';
import {rehearse} from '../../store/edits/Previews';
import {selectApps} from '../../store/phone/Apps';
import {selectRules} from '../../store/Selectors';
import ListenerWarning from '../common/ListenerWarning';
import RulesWarning from '../common/RulesWarning';
import Screen from '../common/Screen';
import ArrivalTime from './ArrivalTime';
import DecisionSteps from './DecisionSteps';
import Outcome from './Outcome';
import SenderApp from './SenderApp';
import SenderParts from './SenderParts';

const ANY_APP = {packageName: 'any', label: 'Any app'};
const KINDS = [
  {label: 'Ordinary', value: {}},
  {label: 'Chat', value: {isMessage: true}},
  {label: 'Call or alarm', value: {category: 'call'}},
  {label: 'Reminder', value: {category: 'reminder'}},
  {label: 'Persistent', value: {isOngoing: true}},
];

// With nothing typed it still has a text, but one that no keyword is in.
const SOME_TEXT = '\ufffc';

const toFields = ({app, text: typed, kind, parts}) => {
  const text = typed.trim() || SOME_TEXT;
  const chat = parts[PART.CHAT];
  return {
    ...kind,
    packageName: app.packageName,
    text,
    messages: chat || kind.isMessage ? [{text}] : [],
    conversationId: chat?.id,
    conversationTitle: chat?.label,
    channelId: parts[PART.CHANNEL]?.id ?? chat?.channelId,
    profile: parts[PART.PROFILE]?.id ?? chat?.profile,
  };
};

const TesterScreen = ({route}) => {
  const {utcOffset} = useClock();
  const now = useEachMinute();
  const firstApp = useSelector(selectApps)[0];
  const [trial, setTrial] = useState({
    app: route.params?.app ?? firstApp ?? ANY_APP,
    text: '',
    kind: KINDS[0].value,
    parts: {},
    weekday: null,
    minute: 12 * 60,
  });
  const change = fields => setTrial(current => ({...current, ...fields}));
  const {app, text, kind, weekday, minute} = trial;
  const postedAt =
    weekday === null ? now : nextOccurrence(trial, now, utcOffset);
  const verdict = useDispatch()(
    rehearse({...toFields(trial), postedAt}, useSelector(selectRules)),
  );

  return (
    <Screen title="Test a notification">
      <Page>
        <RulesWarning />
        <ListenerWarning />
        <SenderApp
          app={app}
          onChange={value => change({app: value, parts: {}})}>
          <SenderParts
            packageName={app.packageName}
            chosen={trial.parts}
            onChange={parts => change({parts})}
          />
        </SenderApp>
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
          <DecisionSteps step={verdict.cause.kind} />
        </Section>
      </Page>
    </Screen>
  );
};

export default TesterScreen;
