import React from 'react';
import {StyleSheet} from 'react-native';
import {MAX_BADGE_COUNT} from '../Constants';
import shared from '../Styles';
import {formatCount} from '../wording/Counts';
import Icon from './Icon';
import Label from './Label';
import Surface from './Surface';
import Touchable from './Touchable';

const Tab = ({name, icon, unreadCount, isSelected, onSelect}) => {
  const count =
    unreadCount &&
    formatCount(
      Math.min(unreadCount, MAX_BADGE_COUNT),
      unreadCount > MAX_BADGE_COUNT,
    );
  return (
    <Touchable
      role="tab"
      aria-label={count ? `${name}, ${count} unread` : name}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}>
      <Surface
        color={isSelected ? 'secondaryContainer' : 'container'}
        style={[shared.centre, styles.pill]}>
        <Icon name={icon} color={isSelected ? 'primary' : 'muted'} />
      </Surface>
      <Label
        kind="caption"
        color={isSelected ? 'onSurface' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}>
        {name}
      </Label>
      {Boolean(count) && (
        <Surface color="primary" style={[shared.centre, styles.count]}>
          <Label
            kind="caption"
            color="onPrimary"
            isFigures
            allowFontScaling={false}
            numberOfLines={1}>
            {count}
          </Label>
        </Surface>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: {flex: 1, alignItems: 'center', gap: 4, paddingVertical: 8},
  pill: {width: 56, height: 32, borderRadius: 16},
  count: {
    position: 'absolute',
    top: 6,
    start: '54%',
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: 8,
  },
});

export default React.memo(Tab);
