import React from 'react';
import Group from './Group';
import RadioRow from './RadioRow';

const RadioGroup = ({options, value, disabled, onChange, ...group}) => (
  <Group role="radiogroup" {...group}>
    {options.map(option => (
      <RadioRow
        key={option.label}
        title={option.label}
        detail={option.detail}
        disabled={disabled}
        isChecked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Group>
);

export default React.memo(RadioGroup);
