import React from 'react';
import ChipGroup from '../../components/ChipGroup';
import Section from '../../components/Section';
import {DAY_NAMES} from '../../wording/Times';
import TimeField from '../common/TimeField';

const DAYS = [
  {value: null, label: 'Now'},
  ...DAY_NAMES.map((name, value) => ({value, label: name.slice(0, 3)})),
];

/** Chooses now, as a null `weekday`, or a weekday and a time. */
const ArrivalTime = ({weekday, minute, onChange}) => (
  <Section title="Arrives">
    <ChipGroup
      label="Arrives"
      options={DAYS}
      value={weekday}
      onChange={value => onChange({weekday: value})}
    />
    {weekday !== null && (
      <TimeField
        label="Time"
        minute={minute}
        onChange={value => onChange({minute: value})}
      />
    )}
  </Section>
);

export default React.memo(ArrivalTime);
