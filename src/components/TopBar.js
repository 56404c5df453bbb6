import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Label from './Label';

const TopBar = ({title, leading, actions}) => (
  <View style={[shared.column, styles.bar]}>
    <View style={styles.lead}>
      {leading}
      <Label
        role="heading"
        kind="headline"
        numberOfLines={2}
        style={[shared.shrink, !leading && styles.alone]}>
        {title}
      </Label>
    </View>
    <View style={styles.actions}>{actions}</View>
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 8,
    paddingHorizontal: 4,
  },
  lead: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
  },
  alone: {marginStart: 16},
  actions: {flexDirection: 'row', alignItems: 'center', paddingEnd: 4},
});

export default React.memo(TopBar);
