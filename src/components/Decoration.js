import React from 'react';
import {StyleSheet, View} from 'react-native';

/** Draws a control whose touches, role and state belong to what surrounds it. */
const Decoration = ({style, children}) => (
  <View aria-hidden style={[styles.inert, style]}>
    {children}
  </View>
);

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});

export default React.memo(Decoration);
