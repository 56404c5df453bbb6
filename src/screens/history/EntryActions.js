import {useNavigation} from '@react-navigation/native';
import React from 'react';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import useAction from '../../hooks/useAction';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import {copyText} from '../../store/phone/Phone';
import shared from '../../Styles';
import {toPlainText} from '../../wording/Entries';
import OpenButton from '../common/OpenButton';

const EntryActions = ({entry}) => {
  const act = useAction();
  const navigation = useNavigation();
  const deleteEntry = useDeleteEntry();
  const copy = () =>
    act(copyText(toPlainText(entry)), {
      toNotice: () => ({text: 'Text copied'}),
    });
  const remove = async () =>
    (await deleteEntry(entry)) && navigation.isFocused() && navigation.goBack();
  return (
    <ActionBar>
      <OpenButton entry={entry} />
      <Button
        tone="soft"
        icon="content-copy"
        label="Copy"
        onPress={copy}
        style={shared.grow}
      />
      <Button
        color="error"
        icon="delete-outline"
        label="Delete"
        onPress={remove}
        style={shared.grow}
      />
    </ActionBar>
  );
};

export default React.memo(EntryActions);
