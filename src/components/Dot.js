import React from 'react';
import {StyleSheet} from 'react-native';
import Surface from './Surface';

/** Marks something as unread. */
const Dot = () => (
  <Surface role="img" aria-label="Unread" color="primary" style={styles.dot} />
);

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: 4, alignSelf: 'center'},
});

export default React.memo(Dot);
