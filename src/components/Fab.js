import React from 'react';
import {StyleSheet} from 'react-native';
import Button from './Button';

/** The room that a list leaves at its end, to scroll clear of the button. */
export const FAB_CLEARANCE = 104;

const Fab = props => (
  <Button tone="teal" icon="add" style={styles.fab} {...props} />
);

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    end: 16,
    bottom: 16,
    minHeight: 56,
    borderRadius: 16,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.24)',
  },
});

export default React.memo(Fab);
