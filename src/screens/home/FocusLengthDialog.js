import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Dialog from '../../components/Dialog';
import DialogTitle from '../../components/DialogTitle';
import ErrorText from '../../components/ErrorText';
import Field from '../../components/Field';
import useDraft from '../../hooks/useDraft';
import {foldText} from '../../rules/Folding';
import {startFocus} from '../../store/edits/Sessions';
import shared from '../../Styles';

const toNumber = text => {
  const number = Number(foldText(text));
  return number >= 0 ? number : NaN;
};

const FocusLengthDialog = ({onStarted, onClose}) => {
  const {draft, errors, change, submit} = useDraft(
    {hours: '2', minutes: '0'},
    ({hours, minutes}) => startFocus(toNumber(hours) * 60 + toNumber(minutes)),
  );
  const start = async () => (await submit()) && onStarted();
  const field = (name, label) => (
    <View style={shared.fill}>
      <Field
        label={label}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        value={draft[name]}
        onChangeText={text => change({[name]: text})}
        onSubmitEditing={start}
      />
    </View>
  );
  return (
    <Dialog
      title="Focus for"
      action={{label: 'Start', onPress: start}}
      onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <DialogTitle>Focus for</DialogTitle>
        <View style={styles.body}>
          <View style={shared.row}>
            {field('hours', 'Hours')}
            {field('minutes', 'Minutes')}
          </View>
          <ErrorText>{errors.minutes}</ErrorText>
        </View>
      </ScrollView>
    </Dialog>
  );
};

const styles = StyleSheet.create({body: {gap: 8, paddingHorizontal: 24}});

export default React.memo(FocusLengthDialog);
