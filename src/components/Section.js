import React from 'react';
import {StyleSheet, View} from 'react-native';
import Heading from './Heading';
import Label from './Label';

const Section = ({title, note, children}) => (
  <View style={styles.section}>
    {title && <Heading>{title}</Heading>}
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
  note: {paddingHorizontal: 4},
});

export default React.memo(Section);
