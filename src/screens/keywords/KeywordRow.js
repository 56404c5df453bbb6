import React from 'react';
import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Surface from '../../components/Surface';
import Toggle from '../../components/Toggle';
import shared from '../../Styles';

const KeywordRow = ({keyword, notes, onEdit, onToggle, onDelete}) => (
  <Surface style={styles.row}>
    <Row
      aria-label={`Edit ${keyword.text}, ${notes}`}
      title={keyword.text}
      detail={notes}
      onPress={() => onEdit(keyword)}
      style={shared.fill}
    />
    <Toggle
      label={keyword.text}
      isOn={keyword.enabled}
      onChange={isOn => onToggle(keyword, isOn)}
    />
    <IconButton
      icon="delete-outline"
      label={`Delete ${keyword.text}`}
      onPress={() => onDelete(keyword)}
    />
  </Surface>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: 4,
    paddingEnd: 4,
    borderRadius: 16,
    overflow: 'hidden',
  },
});

export default React.memo(KeywordRow);
