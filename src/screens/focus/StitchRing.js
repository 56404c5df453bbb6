import React from 'react';
import {StyleSheet} from 'react-native';
import Decoration from '../../components/Decoration';
import Surface from '../../components/Surface';
import shared from '../../Styles';

export const STITCHES = 60;
export const RING_SIZE = 272;

const PLACES = Array.from({length: STITCHES}, (_, i) => ({
  transform: [
    {rotate: `${(i * 360) / STITCHES}deg`},
    {translateY: 8 - RING_SIZE / 2},
  ],
}));

/** A ring of stitches, of which the first `lit` stand for the time left. */
const StitchRing = ({lit}) => (
  <Decoration style={[StyleSheet.absoluteFill, shared.centre]}>
    {PLACES.map((place, i) => (
      <Surface
        key={i}
        color={i < lit ? 'primary' : 'containerHigh'}
        style={[styles.stitch, place]}
      />
    ))}
  </Decoration>
);

const styles = StyleSheet.create({
  stitch: {position: 'absolute', width: 5, height: 16, borderRadius: 3},
});

export default React.memo(StitchRing);
