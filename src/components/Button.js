import React from 'react';
import {StyleSheet} from 'react-native';
import shared, {RADIUS, TONES} from '../Styles';
import Icon from './Icon';
import Label from './Label';
import Touchable from './Touchable';

/** Filled if it has a `tone`; otherwise just its label, in `color`. */
const Button = ({label, icon, tone, color = 'primary', style, ...props}) => {
  const {fill, ink = color} = TONES[tone] ?? {};
  return (
    <Touchable
      color={fill}
      style={[styles.button, fill && styles.filled, style]}
      {...props}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Label
        kind="label"
        color={ink}
        style={[shared.shrink, shared.centredText]}>
        {label}
      </Label>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  filled: {paddingHorizontal: 20},
});

export default React.memo(Button);
