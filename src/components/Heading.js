import React from 'react';
import {StyleSheet} from 'react-native';
import Label from './Label';

const Heading = ({children, style}) => (
  <Label
    role="heading"
    aria-level={2}
    kind="label"
    color="primary"
    style={[styles.heading, style]}>
    {children}
  </Label>
);

const styles = StyleSheet.create({heading: {paddingHorizontal: 4}});

export default React.memo(Heading);
