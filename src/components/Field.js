import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import shared, {usePalette} from '../Styles';
import ErrorText from './ErrorText';
import Input from './Input';
import Section from './Section';

const Field = ({error, trailing, ...props}) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const edge = isFocused ? palette.primary : palette.outline;
  return (
    <Section title={props.label}>
      <View style={shared.row}>
        <Input
          aria-invalid={Boolean(error)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.box,
            isFocused && styles.focused,
            {borderColor: error ? palette.error : edge},
          ]}
          {...props}
        />
        {trailing}
      </View>
      <ErrorText>{error}</ErrorText>
    </Section>
  );
};

const styles = StyleSheet.create({
  box: {minHeight: 56, paddingHorizontal: 16, borderWidth: 1, borderRadius: 16},
  focused: {paddingHorizontal: 15, borderWidth: 2},
});

export default React.memo(Field);
