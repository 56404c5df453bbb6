import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Dialog from './Dialog';
import DialogTitle from './DialogTitle';
import RadioRow from './RadioRow';
import Row from './Row';

/** One tap chooses and closes. With no `value`, the options are plain actions. */
const ChoiceDialog = ({title, options, value, onChoose, onClose}) => (
  <Dialog title={title} onClose={onClose}>
    <ScrollView>
      <DialogTitle>{title}</DialogTitle>
      {options.map(option => {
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
          <Row key={option.label} {...row} />
        ) : (
          <RadioRow
            key={option.label}
            isChecked={option.value === value}
            {...row}
          />
        );
      })}
    </ScrollView>
  </Dialog>
);

const styles = StyleSheet.create({row: {paddingHorizontal: 24}});

export default React.memo(ChoiceDialog);
