import React from 'react';
import {StyleSheet} from 'react-native';
import Switch from 'react-native-ui-lib/switch';
import {usePalette} from '../Styles';
import Decoration from './Decoration';

const SwitchTrack = ({isOn}) => {
  const palette = usePalette();
  return (
    <Decoration>
      <Switch
        accessibilityRole="none"
        focusable={false}
        value={isOn}
        width={48}
        height={32}
        thumbSize={24}
        onColor={palette.primary}
        offColor={palette.containerHigh}
        style={[
          styles.track,
          {borderColor: isOn ? palette.primary : palette.outline},
        ]}
        thumbStyle={[
          !isOn && styles.smallThumb,
          {backgroundColor: isOn ? palette.onPrimary : palette.outline},
        ]}
      />
    </Decoration>
  );
};

const styles = StyleSheet.create({
  // The thumb travels by the `width` prop, which leaves the border out.
  track: {width: 52, borderWidth: 2},
  smallThumb: {width: 16, height: 16, marginStart: 4},
});

export default React.memo(SwitchTrack);
