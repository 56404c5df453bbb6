import React from 'react';
import {StyleSheet, View} from 'react-native';
import Label from '../../components/Label';
import useCountdown from '../../hooks/useCountdown';
import shared from '../../Styles';
import {formatDuration} from '../../wording/Times';
import StitchRing, {RING_SIZE, STITCHES} from './StitchRing';

const FocusDial = ({focus}) => {
  const seconds = useCountdown(focus);
  const isTimed = focus.endsAt !== null;
  const share = isTimed ? seconds / (focus.presetMinutes * 60) : 1;
  return (
    <View style={[shared.centre, styles.dial]}>
      <StitchRing lit={Math.ceil(share * STITCHES)} />
      <Label
        role="timer"
        kind="display"
        isFigures
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}>
        {formatDuration(seconds)}
      </Label>
      <Label color="muted">{isTimed ? 'left' : 'so far'}</Label>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {
    width: RING_SIZE,
    height: RING_SIZE,
    paddingHorizontal: 20,
    marginBottom: 16,
  },
});

export default React.memo(FocusDial);
