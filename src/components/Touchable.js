import React from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {TARGET, usePalette} from '../Styles';
import {isSecondTap} from './DoubleTaps';

const Touchable = ({
  role = 'button',
  color,
  disabled,
  onPress,
  style,
  ...props
}) => {
  const palette = usePalette();
  // Pressable answers the Space key only as a button.
  const pressOnSpace = event => {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress();
    }
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => isSecondTap(event) || onPress()}
      onKeyDown={pressOnSpace}
      android_ripple={{color: palette.ripple, foreground: true}}
      style={({pressed}) => [
        styles.target,
        color && {backgroundColor: palette[color]},
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: TARGET, overflow: 'hidden'},
  pressed: {opacity: 0.72},
  disabled: {opacity: 0.45},
});

export default React.memo(Touchable);
