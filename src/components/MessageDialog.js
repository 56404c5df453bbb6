import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Dialog from './Dialog';
import DialogTitle from './DialogTitle';
import Label from './Label';

/** Tells or, with `confirmLabel`, asks. Confirming closes it too. */
const MessageDialog = ({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  children,
  ...dialog
}) => {
  const action = confirmLabel && {
    label: confirmLabel,
    color: isDestructive ? 'error' : 'primary',
    onPress: () => {
      dialog.onClose();
      onConfirm();
    },
  };
  return (
    <Dialog
      action={action}
      closeLabel={action ? 'Cancel' : 'Close'}
      {...dialog}>
      <ScrollView tabIndex={0}>
        <DialogTitle>{dialog.title}</DialogTitle>
        <View style={styles.body}>
          <Label color="muted">{message}</Label>
          {children}
        </View>
      </ScrollView>
    </Dialog>
  );
};

const styles = StyleSheet.create({body: {gap: 12, paddingHorizontal: 24}});

export default React.memo(MessageDialog);
