import React from 'react';
import {View} from 'react-native';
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
  children,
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
      {children}
    </Card>
  );
};

export default React.memo(StatePanel);
