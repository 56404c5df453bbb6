import {useNavigation} from '@react-navigation/native';
import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import {ACTION, SUGGESTED_KEYWORDS} from '../../Constants';
import useAction from '../../hooks/useAction';
import useDraft from '../../hooks/useDraft';
import {findDuplicate} from '../../rules/Keywords';
import {saveKeyword} from '../../store/edits/RuleEdits';
import {selectKeywords} from '../../store/Selectors';
import shared from '../../Styles';
import DiscardGuard from '../common/DiscardGuard';
import KeywordField, {NEW_KEYWORD} from './KeywordField';
import KeywordPreview from './KeywordPreview';

const QuickAdd = ({action}) => {
  const act = useAction();
  const navigation = useNavigation();
  const keywords = useSelector(selectKeywords);
  const form = useDraft(NEW_KEYWORD, fields =>
    saveKeyword({...fields, action}),
  );
  const draft = useMemo(() => ({...form.draft, action}), [form.draft, action]);
  const suggestions = useMemo(
    () =>
      action === ACTION.HIDE
        ? SUGGESTED_KEYWORDS.filter(text => !findDuplicate({text}, keywords))
        : [],
    [action, keywords],
  );

  const add = async () => (await form.submit()) && form.change(NEW_KEYWORD);
  const openEditor = () => {
    form.change(NEW_KEYWORD);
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
      <View style={shared.chips}>
        {form.isChanged ? (
          <Chip
            icon="tune"
            label="Whole word or chosen apps"
            onPress={openEditor}
          />
        ) : (
          suggestions.map(text => (
            <Chip
              key={text}
              icon="add"
              label={text}
              aria-label={`Add ${text}`}
              onPress={() => act(saveKeyword({text}))}
            />
          ))
        )}
      </View>
      <KeywordPreview draft={draft} />
    </View>
  );
};

const styles = StyleSheet.create({form: {gap: 4, paddingVertical: 12}});

export default React.memo(QuickAdd);
