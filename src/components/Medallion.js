import React from 'react';
import shared, {TONES} from '../Styles';
import Icon from './Icon';
import Surface from './Surface';

const Medallion = ({icon, tone = 'soft', size = 40}) => (
  <Surface
    color={TONES[tone].fill}
    style={[
      shared.centre,
      {width: size, height: size, borderRadius: size / 2},
    ]}>
    <Icon name={icon} size={size * 0.55} color={TONES[tone].ink} />
  </Surface>
);

export default React.memo(Medallion);
