import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';

/** Buttons that stay at the foot of a screen, below what scrolls. */
const ActionBar = ({children}) => (
  <View style={[shared.column, shared.wrap, styles.bar]}>{children}</View>
);

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 16, paddingVertical: 8},
});

export default React.memo(ActionBar);
