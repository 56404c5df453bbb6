import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Heading from './Heading';
import Label from './Label';

const Section = ({title, action, note, children}) => (
  <View style={styles.section}>
    {title && (
      <View style={styles.top}>
        <Heading style={shared.shrink}>{title}</Heading>
        {action && <View style={styles.action}>{action}</View>}
      </View>
    )}
    {children}
    {note && (
      <Label kind="detail" color="muted" style={styles.note}>
        {note}
      </Label>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8},
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  action: {flexShrink: 1, marginVertical: -8},
  note: {paddingHorizontal: 4},
});

export default React.memo(Section);
