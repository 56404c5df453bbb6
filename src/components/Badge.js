import React from 'react';
import {StyleSheet} from 'react-native';
import shared, {TONES} from '../Styles';
import Icon from './Icon';
import Label from './Label';
import Surface from './Surface';

const Badge = ({label, icon, tone}) => (
  <Surface color={TONES[tone].fill} style={styles.badge}>
    {icon && <Icon name={icon} size={14} color={TONES[tone].ink} />}
    <Label kind="caption" color={TONES[tone].ink} style={shared.shrink}>
      {label}
    </Label>
  </Surface>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 8,
  },
});

export default React.memo(Badge);
