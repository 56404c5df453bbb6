import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared, {TONES} from '../Styles';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import Label from './Label';

const Banner = ({
  tone = 'error',
  icon = 'error-outline',
  title,
  text,
  actions = [],
}) => {
  const {ink} = TONES[tone];
  return (
    <Card
      tone={tone}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, actions.length > 0 && styles.withActions]}>
      <View style={styles.message}>
        <Icon name={icon} color={ink} />
        <View style={shared.fill}>
          <Label kind="title" color={ink}>
            {title}
          </Label>
          <Label kind="detail" color={ink}>
            {text}
          </Label>
        </View>
      </View>
      <View style={shared.actions}>
        {actions.map(action => (
          <Button key={action.label} color={ink} {...action} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: {gap: 0, padding: 16},
  withActions: {paddingBottom: 4},
  message: {flexDirection: 'row', gap: 12},
});

export default React.memo(Banner);
