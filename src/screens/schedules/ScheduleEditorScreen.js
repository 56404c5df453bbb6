import React from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import ErrorText from '../../components/ErrorText';
import Field from '../../components/Field';
import Group from '../../components/Group';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {EVERY_DAY, WEEKDAYS, WEEKEND} from '../../Constants';
import useDraft from '../../hooks/useDraft';
import {allows} from '../../rules/Keywords';
import {endsNextDay} from '../../rules/Schedules';
import {saveSchedule} from '../../store/edits/RuleEdits';
import {selectRules} from '../../store/Selectors';
import shared from '../../Styles';
import {HOLDING_LIMIT} from '../../wording/Rules';
import Editor from '../common/Editor';
import TimeField from '../common/TimeField';
import DayPicker from './DayPicker';
import ScheduleApps from './ScheduleApps';

const NEW_SCHEDULE = {
  name: '',
  startMinute: 22 * 60,
  endMinute: 7 * 60,
  days: EVERY_DAY,
  enabled: true,
  bringBack: false,
  allWorkApps: false,
};

const SHORTCUTS = [
  {label: 'Every day', value: EVERY_DAY},
  {label: 'Weekdays', value: WEEKDAYS},
  {label: 'Weekend', value: WEEKEND},
];

const describeEnd = ({startMinute, endMinute}) => {
  if (startMinute !== endMinute) {
    return endsNextDay({startMinute, endMinute}) && 'Ends next day';
  }
  return startMinute === 0 ? 'All day' : 'Ends next day, after a full 24 hours';
};

const ScheduleEditorScreen = ({route}) => {
  const form = useDraft(
    {...(route.params?.schedule ?? NEW_SCHEDULE), ticks: {}},
    saveSchedule,
  );
  const hasAllowWords = useSelector(state =>
    selectRules(state).keywords.some(allows),
  );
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
        <ChipGroup
          label="Usual days"
          options={SHORTCUTS}
          value={draft.days}
          onChange={days => change({days})}
        />
        <ErrorText>{errors.days}</ErrorText>
      </Section>
      <ScheduleApps draft={draft} onChange={change} />
      <Group
        note={
          draft.bringBack &&
          hasAllowWords &&
          'In apps with always-allow words, chats only go to History.'
        }>
        <SwitchRow
          title="Enabled"
          isOn={draft.enabled}
          onChange={enabled => change({enabled})}
        />
        <SwitchRow
          title="Bring back afterwards"
          detail={HOLDING_LIMIT}
          isOn={draft.bringBack}
          onChange={bringBack => change({bringBack})}
        />
      </Group>
    </Editor>
  );
};

export default ScheduleEditorScreen;
