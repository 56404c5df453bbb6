import React, {useState} from 'react';
import {View} from 'react-native';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import SearchBox from '../../components/SearchBox';
import useParts from '../../hooks/useParts';
import {keyOfPart} from '../../rules/Parts';
import {searchAmong} from '../../rules/Search';
import shared from '../../Styles';
import {PART_KINDS} from '../../wording/Parts';
import Screen from '../common/Screen';
import PartRow from './PartRow';

const renderPart = ({item}) => <PartRow part={item} color="surface" />;

/** All of an app's parts of one kind. */
const PartsScreen = ({route}) => {
  const {packageName, kind} = route.params;
  const {title} = PART_KINDS[kind];
  const [search, setSearch] = useState('');
  const parts = useParts(packageName).filter(part => part.kind === kind);
  return (
    <Screen title={title}>
      <View style={[shared.column, shared.gutter]}>
        <SearchBox
          label={`Search ${title.toLowerCase()}`}
          value={search}
          onChange={setSearch}
        />
      </View>
      <List
        data={searchAmong(parts, search, part => part.label)}
        keyExtractor={keyOfPart}
        renderItem={renderPart}
        ListEmptyComponent={
          search ? (
            <EmptyState
              icon="search-off"
              title="No matches"
              text="Only those that have posted are listed."
            />
          ) : null
        }
      />
    </Screen>
  );
};

export default PartsScreen;
