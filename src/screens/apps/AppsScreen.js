import React, {useCallback, useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import ChipGroup from '../../components/ChipGroup';
import ChoiceDialog from '../../components/ChoiceDialog';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import SearchBox from '../../components/SearchBox';
import {MODE} from '../../Constants';
import useAction from '../../hooks/useAction';
import useAppList from '../../hooks/useAppList';
import useBackButton from '../../hooks/useBackButton';
import {isInMode} from '../../rules/AppRules';
import {setAppRules} from '../../store/edits/AppEdits';
import shared from '../../Styles';
import Screen from '../common/Screen';
import {toggled} from '../common/Toggled';
import AppRow from './AppRow';
import AppsFooter from './AppsFooter';
import BulkActions from './BulkActions';

const FILTERS = [
  {label: 'All', test: () => true},
  {label: 'Priority', test: rule => rule.isPriority},
  {label: 'Blocked', test: rule => isInMode(rule, MODE.BLOCK)},
  {label: 'Quiet-only', test: rule => isInMode(rule, MODE.QUIET_ONLY)},
].map((filter, value) => ({...filter, value}));

const ORDERS = [
  {value: false, label: 'Name'},
  {value: true, label: 'Most hidden'},
];

const keyOf = app => app.packageName;

const AppsScreen = ({navigation}) => {
  const act = useAction();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(0);
  const [isByCount, setIsByCount] = useState(false);
  const [isSorting, setIsSorting] = useState(false);
  const [selection, setSelection] = useState(null);
  const apps = useAppList({search, test: FILTERS[filter].test, isByCount});

  const openRule = useCallback(
    packageName => navigation.navigate('AppRule', {packageName}),
    [navigation],
  );
  const setPriority = useCallback(
    (packageName, isPriority) => act(setAppRules([packageName], {isPriority})),
    [act],
  );
  const select = useCallback(
    packageName => setSelection(current => toggled(current ?? [], packageName)),
    [],
  );
  const stopSelecting = useCallback(() => setSelection(null), []);
  useBackButton(selection && stopSelecting);

  const renderApp = ({item}) => (
    <AppRow
      {...item}
      isSelected={selection?.includes(item.packageName)}
      onPress={openRule}
      onSelect={select}
      onPriority={setPriority}
    />
  );

  const bar = selection
    ? {
        title: `${selection.length} selected`,
        leading: (
          <IconButton
            icon="close"
            label="Stop selecting"
            onPress={stopSelecting}
          />
        ),
        actions: (
          <Button
            label="Select all"
            onPress={() =>
              setSelection([...new Set([...selection, ...apps.map(keyOf)])])
            }
          />
        ),
      }
    : {
        title: 'Apps',
        actions: (
          <>
            <IconButton
              icon="sort"
              label="Sort apps"
              onPress={() => setIsSorting(true)}
            />
            <Button label="Select" onPress={() => setSelection([])} />
          </>
        ),
      };

  return (
    <Screen {...bar}>
      <List
        data={apps}
        keyExtractor={keyOf}
        renderItem={renderApp}
        ListHeaderComponent={
          <View style={shared.listHeader}>
            <SearchBox
              label="Search apps"
              value={search}
              onChange={setSearch}
            />
            <ChipGroup
              label="Show"
              options={FILTERS}
              value={filter}
              onChange={setFilter}
            />
          </View>
        }
        ListFooterComponent={<AppsFooter isEmpty={apps.length === 0} />}
      />
      {selection && (
        <BulkActions packageNames={selection} onDone={stopSelecting} />
      )}
      {isSorting && (
        <ChoiceDialog
          title="Sort by"
          options={ORDERS}
          value={isByCount}
          onChoose={setIsByCount}
          onClose={() => setIsSorting(false)}
        />
      )}
    </Screen>
  );
};

export default AppsScreen;
