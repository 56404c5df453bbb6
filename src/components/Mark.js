import React from 'react';
import {Image} from 'react-native';
import mark from '../assets/mark.png';
import {usePalette} from '../Styles';

const Mark = ({size, color = 'primary', style}) => {
  const palette = usePalette();
  return (
    <Image
      aria-hidden
      source={mark}
      tintColor={palette[color]}
      style={[{width: size, height: size}, style]}
    />
  );
};

export default React.memo(Mark);
