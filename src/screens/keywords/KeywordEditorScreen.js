import React from 'react';
import ChipGroup from '../../components/ChipGroup';
import Group from '../../components/Group';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useDraft from '../../hooks/useDraft';
import {saveKeyword} from '../../store/edits/RuleEdits';
import {ACTIONS, optionsOf} from '../../wording/Rules';
import Editor from '../common/Editor';
import KeywordApps from './KeywordApps';
import KeywordField, {NEW_KEYWORD} from './KeywordField';
import KeywordPreview from './KeywordPreview';

const KINDS = optionsOf(ACTIONS);

const KeywordEditorScreen = ({route}) => {
  const form = useDraft({...NEW_KEYWORD, ...route.params.keyword}, saveKeyword);
  const {draft, change} = form;
  const isUnsaved = !draft.id && draft.text !== '';
  return (
    <Editor
      title={draft.id ? 'Edit keyword' : 'New keyword'}
      form={{...form, isChanged: form.isChanged || isUnsaved}}>
      <KeywordField form={form} />
      <Section
        title="When it matches"
        note={`${ACTIONS[draft.action].detail}.`}>
        <ChipGroup
          label="When it matches"
          options={KINDS}
          value={draft.action}
          onChange={action => change({action})}
        />
      </Section>
      <Group>
        <SwitchRow
          title="Whole word"
          detail="“sale” then does not match “Jerusalem”"
          isOn={draft.wholeWord}
          onChange={wholeWord => change({wholeWord})}
        />
      </Group>
      <KeywordApps
        packages={draft.packages}
        onChange={packages => change({packages})}
      />
      <KeywordPreview draft={draft} />
    </Editor>
  );
};

export default KeywordEditorScreen;
