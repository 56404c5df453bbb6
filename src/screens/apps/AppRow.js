import React from 'react';
import {StyleSheet, View} from 'react-native';
import AppIcon from '../../components/AppIcon';
import Badge from '../../components/Badge';
import CheckMark from '../../components/CheckMark';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Touchable from '../../components/Touchable';
import shared, {TARGET} from '../../Styles';
import {plural} from '../../wording/Counts';
import {MODES, PRIORITY_BADGE} from '../../wording/Rules';

/** `isSelected` is undefined unless apps are being selected. */
const AppRow = ({
  packageName,
  label,
  icon,
  rule,
  hiddenCount,
  isSelected,
  onPress,
  onSelect,
  onPriority,
}) => {
  const isSelecting = isSelected !== undefined;
  return (
    <View style={styles.row}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => (isSelecting ? onSelect : onPress)(packageName)}
        onLongPress={() => onSelect(packageName)}
        style={styles.main}>
        <AppIcon icon={icon} label={label} />
        <View style={styles.words}>
          <View style={styles.names}>
            <Label kind="title" numberOfLines={1}>
              {label}
            </Label>
            <Label kind="detail" color="muted" numberOfLines={1}>
              {hiddenCount
                ? `${plural(hiddenCount, 'hidden', 'hidden')} · ${packageName}`
                : packageName}
            </Label>
          </View>
          <Badge
            {...(rule.isPriority ? PRIORITY_BADGE : MODES[rule.mode].badge)}
          />
        </View>
        {isSelecting && (
          <View style={[shared.centre, styles.check]}>
            <CheckMark isChecked={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          role="switch"
          aria-checked={rule.isPriority}
          label={`Priority for ${label}`}
          icon={rule.isPriority ? 'star' : 'star-outline'}
          color={rule.isPriority ? 'primary' : 'outline'}
          onPress={() => onPriority(packageName, !rule.isPriority)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingEnd: 4},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 16,
    paddingVertical: 10,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    marginStart: 16,
  },
  names: {flexGrow: 1, flexShrink: 1, flexBasis: 100},
  check: {width: TARGET},
});

export default React.memo(AppRow);
