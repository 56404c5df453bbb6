import React from 'react';
import {StyleSheet} from 'react-native';
import {MAX_SEARCH_LENGTH} from '../Constants';
import shared from '../Styles';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';
import Surface from './Surface';

const SearchBox = ({label, value, color, onChange}) => (
  <Surface color={color} style={[shared.row, styles.box]}>
    <Icon name="search" />
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
    {value !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChange('')}
      />
    )}
  </Surface>
);

const styles = StyleSheet.create({
  box: {minHeight: 52, paddingStart: 16, paddingEnd: 4, borderRadius: 28},
});

export default React.memo(SearchBox);
