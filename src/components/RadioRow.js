import React from 'react';
import RadioButton from 'react-native-ui-lib/radioButton';
import {usePalette} from '../Styles';
import Decoration from './Decoration';
import Row from './Row';

const RadioRow = ({isChecked, ...props}) => {
  const palette = usePalette();
  return (
    <Row
      role="radio"
      aria-checked={isChecked}
      trailing={
        <Decoration>
          <RadioButton
            role="none"
            selected={isChecked}
            size={20}
            color={isChecked ? palette.primary : palette.muted}
          />
        </Decoration>
      }
      {...props}
    />
  );
};

export default React.memo(RadioRow);
