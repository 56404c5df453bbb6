import React from 'react';
import {StyleSheet} from 'react-native';
import Label from './Label';

const DialogTitle = ({children}) => (
  <Label role="heading" aria-level={2} kind="headline" style={styles.title}>
    {children}
  </Label>
);

const styles = StyleSheet.create({title: {padding: 24, paddingBottom: 12}});

export default React.memo(DialogTitle);
