import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared, {TONES} from '../Styles';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Label from './Label';

const StatePanel = ({
  tone,
  icon,
  headline,
  text,
  access,
  actions = [],
  ...props
}) => {
  const {ink} = TONES[tone];
  return (
    <Card tone={tone} {...props}>
      <View style={shared.row}>
        <Icon name={icon} size={28} color={ink} />
        <Label
          role="heading"
          aria-level={2}
          kind="headline"
          color={ink}
          isFigures
          style={shared.fill}>
          {headline}
        </Label>
      </View>
      <Label color={ink}>{text}</Label>
      {actions.length > 0 && (
        <View style={shared.wrap}>
          {actions.map(action => (
            <Button key={action.label} color={ink} {...action} />
          ))}
        </View>
      )}
      {access && (
        <View style={styles.access}>
          <Icon name={access.icon} size={16} color={ink} />
          <Label kind="caption" color={ink} style={shared.fill}>
            {access.label}
          </Label>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  access: {flexDirection: 'row', alignItems: 'center', gap: 6},
});

export default React.memo(StatePanel);
