import React from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {usePalette} from '../Styles';
import EmptyState from './EmptyState';

/** Stands in for `subject` while it loads, or after it has failed to. */
const Pending = ({subject, hasFailed, onRetry}) => {
  const palette = usePalette();
  return hasFailed ? (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={`Could not load ${subject}`}
      text="If trying again does not help, check that the phone has free space."
      action={{label: 'Try again', onPress: onRetry}}
    />
  ) : (
    <ActivityIndicator
      aria-label={`Loading ${subject}`}
      size="large"
      color={palette.primary}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: 32}});

export default React.memo(Pending);
