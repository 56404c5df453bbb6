import React from 'react';
import {View} from 'react-native';
import ErrorText from '../../components/ErrorText';
import Field from '../../components/Field';
import Group from '../../components/Group';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {EVERY_DAY} from '../../Constants';
import useDraft from '../../hooks/useDraft';
import {endsNextDay} from '../../rules/Schedules';
import {saveSchedule} from '../../store/edits/RuleEdits';
import shared from '../../Styles';
import Editor from '../common/Editor';
import TimeField from '../common/TimeField';
import DayPicker from './DayPicker';

const NEW_SCHEDULE = {
  name: '',
  startMinute: 22 * 60,
  endMinute: 7 * 60,
  days: EVERY_DAY,
  enabled: true,
  bringBack: false,
};

const describeEnd = draft =>
  endsNextDay(draft) &&
  `Ends next day${draft.startMinute === draft.endMinute ? ', after a full 24 hours' : ''}`;

const ScheduleEditorScreen = ({route}) => {
  const form = useDraft(route.params?.schedule ?? NEW_SCHEDULE, saveSchedule);
  const {draft, errors, change} = form;
  return (
    <Editor title={draft.id ? 'Edit schedule' : 'New schedule'} form={form}>
      <Field
        label="Name (optional)"
        value={draft.name}
        error={errors.name}
        onChangeText={name => change({name})}
      />
      <Section title="Time" note={describeEnd(draft)}>
        <View style={shared.wrap}>
          <TimeField
            label="Start time"
            minute={draft.startMinute}
            onChange={startMinute => change({startMinute})}
          />
          <TimeField
            label="End time"
            minute={draft.endMinute}
            onChange={endMinute => change({endMinute})}
          />
        </View>
      </Section>
      <Section title={endsNextDay(draft) ? 'Starts on' : 'Days'}>
        <DayPicker days={draft.days} onChange={days => change({days})} />
        <ErrorText>{errors.days}</ErrorText>
      </Section>
      <Group>
        <SwitchRow
          title="Enabled"
          isOn={draft.enabled}
          onChange={enabled => change({enabled})}
        />
        <SwitchRow
          title="Bring back afterwards"
          detail="Snoozes what it hides, so the originals return at the end with their reply buttons. A snooze cannot be cut short, and Android may hold that chat’s later messages with it, even always-allowed ones."
          isOn={draft.bringBack}
          onChange={bringBack => change({bringBack})}
        />
      </Group>
    </Editor>
  );
};

export default ScheduleEditorScreen;
