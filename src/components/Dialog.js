import React from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import shared, {usePalette} from '../Styles';
import Button from './Button';
import {isSecondTap} from './DoubleTaps';
import Surface from './Surface';

/** Shown while mounted. Back and a tap outside close it. Its child scrolls. */
const Dialog = ({title, closeLabel = 'Cancel', action, onClose, children}) => {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={event => isSecondTap(event) || onClose()}
        style={[StyleSheet.absoluteFill, {backgroundColor: palette.scrim}]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <SafeAreaView style={[styles.layer, shared.centre, styles.margin]}>
          <Surface style={styles.dialog}>
            {children}
            <View style={[shared.actions, shared.gutter]}>
              <Button label={closeLabel} onPress={onClose} />
              {action && <Button {...action} />}
            </View>
          </Surface>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  layer: {flex: 1, pointerEvents: 'box-none'},
  margin: {padding: 20},
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    gap: 8,
    paddingBottom: 12,
    borderRadius: 28,
    overflow: 'hidden',
  },
});

export default React.memo(Dialog);
