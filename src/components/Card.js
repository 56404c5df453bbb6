import React from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, TONES} from '../Styles';
import Surface from './Surface';

const Card = ({tone = 'plain', style, ...props}) => (
  <Surface color={TONES[tone].fill} style={[styles.card, style]} {...props} />
);

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS, padding: 20, gap: 12},
});

export default React.memo(Card);
