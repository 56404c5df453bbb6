import React from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../Styles';
import Section from './Section';

/** A section of rows, joined into one rounded shape. */
const Group = ({role, children, ...section}) => (
  <Section {...section}>
    <View role={role} aria-label={role && section.title} style={styles.rows}>
      {children}
    </View>
  </Section>
);

const styles = StyleSheet.create({
  rows: {gap: 2, borderRadius: RADIUS, overflow: 'hidden'},
});

export default React.memo(Group);
