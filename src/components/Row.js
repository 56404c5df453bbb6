import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Icon from './Icon';
import Label from './Label';
import Surface from './Surface';
import Touchable from './Touchable';

/** With `lines`, each text is cut after that many. */
const Row = ({
  icon,
  leading,
  overline,
  title,
  detail,
  lines,
  trailing,
  style,
  ...props
}) => {
  const Frame = props.onPress ? Touchable : Surface;
  return (
    <Frame color="container" style={[styles.row, style]} {...props}>
      {icon ? <Icon name={icon} /> : leading}
      <View style={shared.fill}>
        {Boolean(overline) && (
          <Label kind="caption" color="muted" numberOfLines={lines}>
            {overline}
          </Label>
        )}
        <Label kind="title" numberOfLines={lines}>
          {title}
        </Label>
        {Boolean(detail) && (
          <Label kind="detail" color="muted" numberOfLines={lines}>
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
