import React from 'react';
import {StyleSheet} from 'react-native';
import Label from './Label';

const ErrorText = ({children}) =>
  children ? (
    <Label
      role="alert"
      aria-live="polite"
      kind="detail"
      color="error"
      style={styles.error}>
      {children}
    </Label>
  ) : null;

const styles = StyleSheet.create({error: {paddingHorizontal: 4}});

export default React.memo(ErrorText);
