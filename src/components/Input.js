import React from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {TARGET, typeScale, usePalette} from '../Styles';

const Input = ({label, style, ...props}) => {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.muted}
      cursorColor={palette.primary}
      style={[typeScale.body, styles.input, {color: palette.onSurface}, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default React.memo(Input);
