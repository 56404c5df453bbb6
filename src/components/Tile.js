import React from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '../Styles';
import Touchable from './Touchable';

/** One of a few large choices that share a line. */
const Tile = props => (
  <Touchable color="container" style={styles.tile} {...props} />
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    minWidth: '28%',
    maxWidth: '100%',
    paddingVertical: 16,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
  },
});

export default React.memo(Tile);
