import React from 'react';
import {FlatList, StyleSheet} from 'react-native';
import shared from '../Styles';

/** A screen's scrolling column, for any number of rows. */
const List = ({style, ...props}) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    windowSize={7}
    contentContainerStyle={[shared.column, styles.list, style]}
    {...props}
  />
);

const styles = StyleSheet.create({list: {flexGrow: 1, paddingBottom: 24}});

export default React.memo(List);
