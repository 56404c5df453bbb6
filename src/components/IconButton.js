import React from 'react';
import {StyleSheet} from 'react-native';
import shared, {TARGET} from '../Styles';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({icon, label, color, ...props}) => (
  <Touchable
    aria-label={label}
    style={[shared.centre, styles.round]}
    {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  round: {width: TARGET, borderRadius: TARGET / 2},
});

export default React.memo(IconButton);
