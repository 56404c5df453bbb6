import React from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import Group from '../../components/Group';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import useDeleteKeyword from '../../hooks/useDeleteKeyword';
import useDraft from '../../hooks/useDraft';
import {newKeyword} from '../../rules/Keywords';
import {saveKeyword} from '../../store/edits/RuleEdits';
import {selectOverruling} from '../../store/RuleViews';
import {describeIdle} from '../../wording/Keywords';
import {ACTIONS, optionsOf} from '../../wording/Rules';
import Editor from '../common/Editor';
import KeywordApps from './KeywordApps';
import KeywordField from './KeywordField';
import KeywordPreview from './KeywordPreview';

const KINDS = optionsOf(ACTIONS);

const KeywordEditorScreen = ({route}) => {
  const {keyword, isPrivate} = route.params;
  const form = useDraft(newKeyword(keyword), saveKeyword, () => ({
    text: `“${form.draft.text.trim()}” saved`,
  }));
  const overruling = useSelector(selectOverruling);
  const remove = useDeleteKeyword();
  const {draft, change} = form;
  const isUnsaved = !draft.id && draft.text !== '';
  return (
    <Editor
      title={draft.id ? 'Edit keyword' : 'New keyword'}
      isPrivate={isPrivate}
      onDelete={draft.id && (() => remove(keyword))}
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
        <SwitchRow
          title="Enabled"
          isOn={draft.enabled}
          onChange={enabled => change({enabled})}
        />
      </Group>
      <KeywordApps
        packages={draft.packages}
        note={describeIdle(overruling(draft))}
        onChange={packages => change({packages})}
      />
      <KeywordPreview draft={draft} />
    </Editor>
  );
};

export default KeywordEditorScreen;
