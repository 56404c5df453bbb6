import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared from '../Styles';
import AppIcon from './AppIcon';
import Dot from './Dot';
import Highlighted from './Highlighted';
import Label from './Label';

/** A notification in three lines. `parts` holds its highlighted texts. */
const NotificationLines = ({
  icon,
  appLabel,
  parts,
  time,
  isUnread,
  children,
}) => (
  <View style={styles.row}>
    <AppIcon icon={icon} label={appLabel} />
    <View style={shared.fill}>
      <View style={styles.top}>
        <View style={styles.source}>
          {isUnread && <Dot />}
          <Highlighted
            parts={parts.app}
            kind="caption"
            color="muted"
            numberOfLines={1}
            style={shared.shrink}
          />
          <Label
            kind="caption"
            color="muted"
            isFigures
            numberOfLines={1}
            style={styles.time}>
            · {time}
          </Label>
        </View>
        {children}
      </View>
      <Highlighted parts={parts.title} kind="title" numberOfLines={1} />
      <Highlighted
        parts={parts.line}
        kind="detail"
        color="muted"
        numberOfLines={1}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  top: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
  source: {flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: 4},
  time: {flexShrink: 0, maxWidth: '100%'},
});

export default React.memo(NotificationLines);
