import React from 'react';
import {View} from 'react-native';
import shared from '../Styles';
import Chip from './Chip';

const ChipGroup = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={shared.chips}>
    {options.map(option => (
      <Chip
        key={option.label}
        role="radio"
        label={option.label}
        icon={option.value === value ? 'check' : undefined}
        aria-checked={option.value === value}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default React.memo(ChipGroup);
