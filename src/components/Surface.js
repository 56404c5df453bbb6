import React from 'react';
import {View} from 'react-native';
import {usePalette} from '../Styles';

const Surface = ({color = 'container', style, ...props}) => {
  const palette = usePalette();
  return <View style={[{backgroundColor: palette[color]}, style]} {...props} />;
};

export default React.memo(Surface);
