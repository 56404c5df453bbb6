import React from 'react';
import {StyleSheet, View} from 'react-native';
import Heading from '../../components/Heading';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';
import shared from '../../Styles';

/** One message of a transcript, under the `day` and the `divider` that it starts. */
const MessageRow = ({
  seq,
  day,
  divider,
  sender,
  text,
  time,
  isMarked,
  onOpen,
}) => (
  <View style={styles.row}>
    {day && <Heading style={[shared.centredText, styles.day]}>{day}</Heading>}
    {divider && (
      <View style={[shared.row, styles.day]}>
        <Surface color="divider" style={styles.rule} />
        <Label kind="caption" color="muted">
          {divider}
        </Label>
        <Surface color="divider" style={styles.rule} />
      </View>
    )}
    <Touchable
      testID="message"
      color={isMarked ? 'secondaryContainer' : 'container'}
      onPress={() => onOpen(seq)}
      style={styles.bubble}>
      {Boolean(sender) && (
        <Label kind="label" color="primary">
          {sender}
        </Label>
      )}
      <View style={styles.body}>
        <Label style={[shared.shrink, shared.grow]}>{text}</Label>
        <Label kind="caption" color="muted" isFigures>
          {time}
        </Label>
      </View>
    </Touchable>
  </View>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingTop: 4},
  day: {paddingVertical: 8},
  rule: {flex: 1, height: 1},
  bubble: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '92%',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    borderTopStartRadius: 4,
  },
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
});

export default React.memo(MessageRow);
