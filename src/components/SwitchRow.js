import React from 'react';
import Row from './Row';
import SwitchTrack from './SwitchTrack';

const SwitchRow = ({isOn, onChange, ...props}) => (
  <Row
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    trailing={<SwitchTrack isOn={isOn} />}
    {...props}
  />
);

export default React.memo(SwitchRow);
