import React, {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '../../components/EmptyState';
import SearchBox from '../../components/SearchBox';
import useHistory from '../../hooks/useHistory';
import {searchTerms} from '../../rules/Search';
import shared from '../../Styles';
import HistoryProgress from '../common/HistoryProgress';
import SavingWarning from '../common/SavingWarning';
import Screen from '../common/Screen';
import ConversationList from '../conversations/ConversationList';
import DeleteButton from './DeleteButton';
import EntryFilters from './EntryFilters';
import EntryList from './EntryList';
import FilterDialog from './FilterDialog';
import MarkReadButton from './MarkReadButton';

const NO_CHOICES = {search: '', app: null, reason: null, isByChat: false};
const NOTHING_YET = {
  icon: 'history',
  title: 'Nothing hidden yet',
  text: 'When a rule hides a notification, it is kept here with the reason.',
};
const NOTHING_LEFT = {
  icon: 'check',
  title: 'Nothing left here',
  text: 'These entries were deleted, or are older than History keeps.',
};

/** Searches and filters History, or what is in `scope`, which is read by being seen. */
const HistoryBrowser = ({title = 'History', scope, app: firstApp}) => {
  const [choices, setChoices] = useState({...NO_CHOICES, app: firstApp});
  const [dialog, setDialog] = useState(null);
  const choose = useCallback(
    fields => setChoices(current => ({...current, ...fields})),
    [],
  );
  const {search, app, reason} = choices;
  const filter = useMemo(
    () => ({...scope, search, packageName: app?.packageName, reason}),
    [search, app, reason, scope],
  );
  const history = useHistory(filter);
  const hasChoices = Boolean(searchTerms(search).length || app || reason);
  const isByChat = choices.isByChat && !hasChoices;
  const isWhole = !hasChoices && !scope;

  const header = (
    <View style={shared.listHeader}>
      <EntryFilters
        {...choices}
        isByChat={isByChat}
        isScoped={Boolean(scope)}
        onOpen={setDialog}
        onToggleView={() => setChoices({...NO_CHOICES, isByChat: !isByChat})}
      />
      <SavingWarning />
      <HistoryProgress />
    </View>
  );
  const empty = hasChoices ? (
    <EmptyState
      icon="search-off"
      title="No matches"
      text={`Nothing ${scope ? 'here' : 'in History'} fits this search and these filters.`}
      action={{label: 'Show everything', onPress: () => setChoices(NO_CHOICES)}}
    />
  ) : (
    <EmptyState {...(scope ? NOTHING_LEFT : NOTHING_YET)} />
  );
  const actions = history.entries?.length > 0 && (
    <>
      {!hasChoices && <MarkReadButton filter={scope} />}
      <DeleteButton
        filter={isWhole ? null : filter}
        label={isWhole ? 'Clear all' : 'Delete these'}
      />
    </>
  );

  return (
    <Screen title={title} isPrivate actions={actions}>
      <View style={[shared.column, shared.gutter, styles.search]}>
        <SearchBox
          label={scope ? 'Search these' : 'Search History'}
          value={search}
          onChange={text => choose({search: text})}
        />
      </View>
      {isByChat ? (
        <ConversationList header={header} empty={empty} />
      ) : (
        <EntryList
          history={history}
          filter={filter}
          marksSeen={Boolean(scope)}
          header={header}
          empty={empty}
        />
      )}
      {dialog && (
        <FilterDialog
          kind={dialog}
          {...choices}
          reasons={scope?.reasons}
          onChange={choose}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({search: {paddingBottom: 4}});

export default HistoryBrowser;
