import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import Button from './Button';
import IconButton from './IconButton';
import Label from './Label';
import Surface from './Surface';

const Snackbar = ({text, actions, onDismiss}) => (
  <Surface color="inverse" style={[shared.column, styles.bar]}>
    <View aria-live="polite" style={styles.content}>
      <Label role="alert" kind="detail" color="onInverse" style={styles.text}>
        {text}
      </Label>
      {actions.map(action => (
        <Button key={action.label} color="inversePrimary" {...action} />
      ))}
    </View>
    <IconButton
      icon="close"
      label="Dismiss message"
      color="onInverse"
      onPress={onDismiss}
    />
  </Surface>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    borderRadius: 12,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: 12},
});

export default React.memo(Snackbar);
