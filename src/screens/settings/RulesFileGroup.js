import React, {useState} from 'react';
import Group from '../../components/Group';
import MessageDialog from '../../components/MessageDialog';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import {exportRules, previewImport} from '../../store/edits/Transfer';
import ImportDialog from './ImportDialog';

const RulesFileGroup = () => {
  const act = useAction();
  const [preview, setPreview] = useState(null);
  const [refusal, setRefusal] = useState(null);

  const save = () =>
    act(exportRules(), {
      toNotice: isSaved => isSaved && {text: 'Rules exported'},
    });
  const pick = () =>
    act(async dispatch => setPreview(await dispatch(previewImport())), {
      onFailure: setRefusal,
    });
  return (
    <>
      <Group
        title="Rules file"
        note="Nothing is backed up. The file holds your rules and settings, never History.">
        <Row icon="file-upload" title="Export rules" onPress={save} />
        <Row icon="file-download" title="Import rules" onPress={pick} />
      </Group>
      {preview && (
        <ImportDialog {...preview} onClose={() => setPreview(null)} />
      )}
      {refusal && (
        <MessageDialog
          title="Nothing was imported"
          message={refusal}
          onClose={() => setRefusal(null)}
        />
      )}
    </>
  );
};

export default React.memo(RulesFileGroup);
