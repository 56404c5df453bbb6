import React from 'react';
import {FlatList, StyleSheet} from 'react-native';
import Dialog from './Dialog';
import DialogTitle from './DialogTitle';
import RadioRow from './RadioRow';
import Row from './Row';

/** One tap chooses and closes. With no `value`, the options are plain actions. */
const ChoiceDialog = ({title, options, value, onChoose, onClose}) => {
  const renderOption = ({item: option}) => {
    const row = {
      title: option.label,
      detail: option.detail,
      icon: option.icon,
      style: styles.row,
      onPress: () => {
        onClose();
        onChoose(option.value);
      },
    };
    return value === undefined ? (
      <Row {...row} />
    ) : (
      <RadioRow isChecked={option.value === value} {...row} />
    );
  };
  return (
    <Dialog title={title} onClose={onClose}>
      <FlatList
        data={options}
        windowSize={5}
        keyExtractor={(option, index) => String(index)}
        renderItem={renderOption}
        ListHeaderComponent={<DialogTitle>{title}</DialogTitle>}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({row: {paddingHorizontal: 24}});

export default React.memo(ChoiceDialog);
