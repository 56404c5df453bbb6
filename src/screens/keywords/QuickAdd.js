import {useNavigation} from '@react-navigation/native';
import React, {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import ChoiceDialog from '../../components/ChoiceDialog';
import {ACTION} from '../../Constants';
import useDraft from '../../hooks/useDraft';
import {findDuplicate, newKeyword, splitList} from '../../rules/Keywords';
import {saveKeywords} from '../../store/edits/RuleEdits';
import {selectKeywords} from '../../store/Selectors';
import shared from '../../Styles';
import {listNames, plural} from '../../wording/Counts';
import {ACTIONS, optionsOf} from '../../wording/Rules';
import DiscardGuard from '../common/DiscardGuard';
import KeywordField from './KeywordField';
import KeywordPreview from './KeywordPreview';
import Suggestions from './Suggestions';

const KINDS = optionsOf(ACTIONS);
const BLANK = {text: ''};

const QuickAdd = () => {
  const navigation = useNavigation();
  const keywords = useSelector(selectKeywords);
  const [action, setAction] = useState(ACTION.HIDE);
  const [listed, setListed] = useState(null);
  const form = useDraft(BLANK, ({text}, texts = [text]) =>
    saveKeywords(texts.map(each => ({text: each, action}))),
  );
  const {text} = form.draft;
  const draft = useMemo(() => newKeyword({text, action}), [text, action]);

  const save = async texts => (await form.submit(texts)) && form.change(BLANK);
  const add = () => {
    const words = splitList(text);
    const fresh = words.filter(word => !findDuplicate({text: word}, keywords));
    return words.some(word => word !== text.trim())
      ? setListed(fresh.length > 0 ? fresh : words)
      : save();
  };
  const openEditor = () => {
    form.change(BLANK);
    navigation.navigate('KeywordEditor', {keyword: draft});
  };

  return (
    <View style={styles.form}>
      <DiscardGuard isChanged={form.isChanged} />
      <KeywordField
        form={form}
        onSubmitEditing={add}
        trailing={<Button tone="primary" label="Add" onPress={add} />}
      />
      <ChipGroup
        label="Kind of word to add"
        options={KINDS}
        value={action}
        onChange={setAction}
      />
      <View style={shared.chips}>
        {form.isChanged ? (
          <Chip
            icon="tune"
            label="Whole word or chosen apps"
            onPress={openEditor}
          />
        ) : (
          <Suggestions action={action} />
        )}
      </View>
      <KeywordPreview draft={draft} />
      {listed && (
        <ChoiceDialog
          title="Is this a list?"
          options={[
            {
              value: listed,
              label: `Add ${plural(listed.length, 'word')}`,
              detail: listNames(listed, 8),
            },
            {value: [text], label: 'Add as one phrase', detail: text},
          ]}
          onChoose={save}
          onClose={() => setListed(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({form: {gap: 4, paddingBottom: 12}});

export default React.memo(QuickAdd);
