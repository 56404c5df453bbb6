import React from 'react';
import {StyleSheet} from 'react-native';
import LibraryChip from 'react-native-ui-lib/chip';
import shared, {typeScale, usePalette} from '../Styles';
import Icon from './Icon';
import Touchable from './Touchable';

const SIZE = {width: 48, height: 36};

const Chip = ({label, icon, opensList, isSelected, ...props}) => {
  const palette = usePalette();
  const ink = isSelected ? 'onSecondaryContainer' : 'muted';
  const fill = isSelected ? palette.secondaryContainer : undefined;
  return (
    <Touchable style={styles.target} {...props}>
      <LibraryChip
        resetSpacings
        label={label}
        size={SIZE}
        borderRadius={10}
        backgroundColor={fill}
        containerStyle={[styles.chip, {borderColor: fill ?? palette.divider}]}
        labelStyle={[
          typeScale.label,
          shared.shrink,
          styles.label,
          {color: palette[ink]},
        ]}
        leftElement={icon && <Icon name={icon} size={18} color={ink} />}
        rightElement={
          opensList && <Icon name="arrow-drop-down" size={18} color={ink} />
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: '100%', borderRadius: 10},
  chip: {gap: 4, paddingHorizontal: 12},
  // The weight is in the font's file; Android would fall back on any other.
  label: {fontWeight: 'normal'},
});

export default React.memo(Chip);
