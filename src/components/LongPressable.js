import React, {useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Touchable from './Touchable';

/** A row whose long press is also offered to screen readers, as `actionLabel`. */
const LongPressable = ({actionLabel, onLongPress, ...props}) => {
  const gesture = useMemo(
    () => Gesture.LongPress().runOnJS(true).onStart(onLongPress),
    [onLongPress],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Touchable
          accessibilityActions={[{name: 'longpress', label: actionLabel}]}
          onAccessibilityAction={onLongPress}
          {...props}
        />
      </View>
    </GestureDetector>
  );
};

export default React.memo(LongPressable);
