import React from 'react';
import shared from '../Styles';
import SwitchTrack from './SwitchTrack';
import Touchable from './Touchable';

const Toggle = ({label, isOn, onChange}) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    style={shared.centre}>
    <SwitchTrack isOn={isOn} />
  </Touchable>
);

export default React.memo(Toggle);
