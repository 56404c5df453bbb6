import React from 'react';
import {StyleSheet} from 'react-native';
import ChipGroup from './ChipGroup';
import Label from './Label';
import Surface from './Surface';

const ChipsRow = props => (
  <Surface style={styles.row}>
    <Label kind="title">{props.label}</Label>
    <ChipGroup {...props} />
  </Surface>
);

const styles = StyleSheet.create({
  row: {gap: 4, padding: 16, paddingBottom: 8, borderRadius: 4},
});

export default React.memo(ChipsRow);
