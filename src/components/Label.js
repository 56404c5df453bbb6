import React from 'react';
import {Text} from 'react-native';
import shared, {typeScale, usePalette} from '../Styles';

const Label = ({
  kind = 'body',
  color = 'onSurface',
  isFigures,
  style,
  ...props
}) => {
  const palette = usePalette();
  return (
    <Text
      style={[
        typeScale[kind],
        isFigures && shared.figures,
        {color: palette[color]},
        style,
      ]}
      {...props}
    />
  );
};

export default React.memo(Label);
