import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Icon from './Icon';
import Label from './Label';
import Surface from './Surface';
import Touchable from './Touchable';

const Row = ({icon, leading, title, detail, trailing, style, ...props}) => {
  const Frame = props.onPress ? Touchable : Surface;
  return (
    <Frame color="container" style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={shared.fill}>
        <Label kind="title">{title}</Label>
        {Boolean(detail) && (
          <Label kind="detail" color="muted">
            {detail}
          </Label>
        )}
      </View>
      {trailing}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 4,
  },
});

export default React.memo(Row);
