import React from 'react';
import {StyleSheet} from 'react-native';
import Surface from './Surface';

/** A bar with these `{from, to}` parts filled, each a share of the whole. */
const Meter = ({parts, color = 'primary', style, ...props}) => (
  <Surface color="containerHigh" style={[styles.track, style]} {...props}>
    {parts.map(({from, to}) => (
      <Surface
        key={from}
        color={color}
        style={[
          styles.part,
          {start: `${from * 100}%`, width: `${(to - from) * 100}%`},
        ]}
      />
    ))}
  </Surface>
);

const styles = StyleSheet.create({
  track: {height: 10, borderRadius: 5, overflow: 'hidden'},
  part: {position: 'absolute', height: '100%', minWidth: 2},
});

export default React.memo(Meter);
