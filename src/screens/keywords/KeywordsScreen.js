import React, {useCallback, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import ChipGroup from '../../components/ChipGroup';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import List from '../../components/List';
import {ACTION} from '../../Constants';
import useAction from '../../hooks/useAction';
import {deleteKeyword, saveKeyword} from '../../store/edits/RuleEdits';
import {selectAppsByPackage} from '../../store/phone/Apps';
import {selectKeywords} from '../../store/Selectors';
import shared from '../../Styles';
import {ACTIONS, describeKeyword, optionsOf} from '../../wording/Rules';
import Screen from '../common/Screen';
import KeywordRow from './KeywordRow';
import QuickAdd from './QuickAdd';

const KINDS = optionsOf(ACTIONS);
const EMPTY = {
  [ACTION.HIDE]: {
    icon: 'sell',
    tone: 'sand',
    title: 'No keywords yet',
    text: 'A notification that contains one of your keywords is hidden and saved in History. Priority apps are never affected.',
  },
  [ACTION.ALLOW]: {
    icon: 'verified',
    tone: 'teal',
    title: 'No always-allow words yet',
    text: 'Add a name or a word, such as “school”. A notification with it in its text or sender gets through Focus, Quiet Hours and keywords.',
  },
};

const KeywordsScreen = ({navigation}) => {
  const act = useAction();
  const apps = useSelector(selectAppsByPackage);
  const keywords = useSelector(selectKeywords);
  const [action, setAction] = useState(ACTION.HIDE);
  const newestFirst = useMemo(
    () => keywords.filter(keyword => keyword.action === action).reverse(),
    [keywords, action],
  );

  const edit = useCallback(
    keyword => navigation.navigate('KeywordEditor', {keyword}),
    [navigation],
  );
  const toggle = useCallback(
    ({id}, enabled) => act(saveKeyword({id, enabled})),
    [act],
  );
  const remove = useCallback(
    keyword =>
      act(deleteKeyword(keyword.id), {
        toNotice: () => ({
          text: `“${keyword.text}” deleted`,
          undo: saveKeyword(keyword),
        }),
      }),
    [act],
  );

  const renderKeyword = ({item}) => (
    <KeywordRow
      keyword={item}
      detail={describeKeyword(item, apps)}
      onEdit={edit}
      onToggle={toggle}
      onDelete={remove}
    />
  );

  return (
    <Screen title="Keywords">
      <List
        data={newestFirst}
        renderItem={renderKeyword}
        style={shared.gutter}
        ListHeaderComponent={
          <>
            <ChipGroup
              label="Kind of word"
              options={KINDS}
              value={action}
              onChange={setAction}
            />
            <QuickAdd action={action} />
            {newestFirst.length > 0 && <Heading>Your words</Heading>}
          </>
        }
        ListEmptyComponent={<EmptyState {...EMPTY[action]} />}
      />
    </Screen>
  );
};

export default KeywordsScreen;
