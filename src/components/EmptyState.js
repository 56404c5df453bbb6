import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Button from './Button';
import Label from './Label';
import Medallion from './Medallion';

const EmptyState = ({icon, tone, title, text, action}) => (
  <View style={[shared.centre, styles.state]}>
    <Medallion icon={icon} tone={tone} size={72} />
    <Label
      role="heading"
      aria-level={2}
      kind="headline"
      style={shared.centredText}>
      {title}
    </Label>
    <Label color="muted" style={shared.centredText}>
      {text}
    </Label>
    {action && <Button tone="soft" {...action} />}
  </View>
);

const styles = StyleSheet.create({state: {flexGrow: 1, gap: 12, padding: 28}});

export default React.memo(EmptyState);
