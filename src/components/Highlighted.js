import React from 'react';
import {Text} from 'react-native';
import {FONTS, usePalette} from '../Styles';
import Label from './Label';

/** A label made of `{text, isHit}` parts. */
const Highlighted = ({parts, ...props}) => {
  const palette = usePalette();
  const hit = {
    fontFamily: FONTS.semiBold,
    color: palette.onSandContainer,
    backgroundColor: palette.sandContainer,
  };
  return parts.some(part => part.text) ? (
    <Label {...props}>
      {parts.map(({text, isHit}, i) =>
        isHit ? (
          <Text key={i} testID="hit" style={hit}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Label>
  ) : null;
};

export default React.memo(Highlighted);
