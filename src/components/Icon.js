import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import React from 'react';
import {usePalette} from '../Styles';

const Icon = ({name, size = 24, color = 'muted'}) => {
  const palette = usePalette();
  return (
    <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />
  );
};

export default React.memo(Icon);
