import React from 'react';
import {View} from 'react-native';
import Label from '../../components/Label';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import {importRules} from '../../store/edits/Transfer';
import {countOfEntries} from '../../wording/Counts';
import {describeChanges} from '../../wording/Import';

const ImportDialog = ({rules, changes, expiring, onClose}) => {
  const act = useAction();
  const sections = describeChanges(changes, useFormats());
  if (sections.length === 0) {
    return (
      <MessageDialog
        title="Nothing to import"
        message="This file has the same rules as you have now."
        onClose={onClose}
      />
    );
  }
  return (
    <MessageDialog
      title="Import these rules?"
      message="They replace the rules and settings you have now."
      confirmLabel="Import"
      isDestructive={expiring > 0}
      onConfirm={() =>
        act(importRules(rules), {toNotice: () => ({text: 'Rules imported'})})
      }
      onClose={onClose}>
      {expiring > 0 && (
        <Label color="error">
          This file keeps history for less time, so {countOfEntries(expiring)}{' '}
          will be deleted.
        </Label>
      )}
      {sections.map(({title, lines}) => (
        <View key={title}>
          <Label kind="title">{title}</Label>
          {lines.map(line => (
            <Label key={line} kind="detail" color="muted">
              {line}
            </Label>
          ))}
        </View>
      ))}
    </MessageDialog>
  );
};

export default React.memo(ImportDialog);
