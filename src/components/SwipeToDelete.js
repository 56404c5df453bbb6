import React, {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import shared, {RADIUS, usePalette} from '../Styles';
import Icon from './Icon';

const renderBin = () => (
  <View style={[shared.centre, styles.bin]}>
    <Icon name="delete-outline" color="onErrorContainer" />
  </View>
);

/** `children(isSwiping)` draws the row, which must not take a swipe for a tap. */
const SwipeToDelete = ({onDelete, children}) => {
  const palette = usePalette();
  const swipeable = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const askAndClose = () => {
    swipeable.current.close();
    onDelete();
  };
  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={askAndClose}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={[
        styles.frame,
        isSwiping && {backgroundColor: palette.errorContainer},
      ]}>
      {children(isSwiping)}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS},
  bin: {width: 112},
});

export default React.memo(SwipeToDelete);
