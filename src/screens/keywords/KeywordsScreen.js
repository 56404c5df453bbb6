import React, {useCallback, useMemo} from 'react';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import List from '../../components/List';
import useAction from '../../hooks/useAction';
import useDeleteKeyword from '../../hooks/useDeleteKeyword';
import {isWorthTelling} from '../../rules/Reach';
import {saveKeyword} from '../../store/edits/RuleEdits';
import {selectAppsByPackage} from '../../store/phone/Apps';
import {selectOverruling} from '../../store/RuleViews';
import {selectKeywords} from '../../store/Selectors';
import shared from '../../Styles';
import {describeIdle, describeKeyword} from '../../wording/Keywords';
import Screen from '../common/Screen';
import KeywordRow from './KeywordRow';
import QuickAdd from './QuickAdd';

const KeywordsScreen = ({navigation}) => {
  const act = useAction();
  const apps = useSelector(selectAppsByPackage);
  const keywords = useSelector(selectKeywords);
  const overruling = useSelector(selectOverruling);
  const remove = useDeleteKeyword();
  const newestFirst = useMemo(() => keywords.slice().reverse(), [keywords]);

  const edit = useCallback(
    keyword => navigation.navigate('KeywordEditor', {keyword}),
    [navigation],
  );
  const toggle = useCallback(
    ({id}, enabled) => act(saveKeyword({id, enabled})),
    [act],
  );

  const warnOf = keyword =>
    describeIdle(
      overruling(keyword).filter(app => isWorthTelling(keyword, app.mode)),
    );

  const renderKeyword = ({item}) => (
    <KeywordRow
      keyword={item}
      notes={[describeKeyword(item, apps), warnOf(item)]
        .filter(Boolean)
        .join('\n')}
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
            <QuickAdd />
            {newestFirst.length > 0 && <Heading>Your words</Heading>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="sell"
            tone="sand"
            title="No keywords yet"
            text="A keyword hides the notifications that contain it. An always-allow word, such as “school”, gets them through Focus and Quiet Hours."
          />
        }
      />
    </Screen>
  );
};

export default KeywordsScreen;
