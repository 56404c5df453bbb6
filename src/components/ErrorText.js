import React from 'react';
import {StyleSheet, View} from 'react-native';
import Label from './Label';

const ErrorText = ({children}) =>
  children ? (
    <View aria-live="polite">
      <Label role="alert" kind="detail" color="error" style={styles.error}>
        {children}
      </Label>
    </View>
  ) : null;

const styles = StyleSheet.create({error: {paddingHorizontal: 4}});

export default React.memo(ErrorText);
