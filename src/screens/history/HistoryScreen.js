import {useNavigationState} from '@react-navigation/native';
import React, {useCallback, useMemo, useState} from 'react';
import EmptyState from '../../components/EmptyState';
import useHistory from '../../hooks/useHistory';
import useLastVisit from '../../hooks/useLastVisit';
import {foldText} from '../../rules/Folding';
import Screen from '../common/Screen';
import DeleteButton from './DeleteButton';
import EntryFilters from './EntryFilters';
import EntryList from './EntryList';
import FilterDialog from './FilterDialog';

const NO_CHOICES = {search: '', app: null, reason: null};

const isOnHistoryTab = ({routes, index}) => routes[index].name === 'History';

/** The History tab and, stacked as Entries, one app's or a recap's part of it. */
const HistoryScreen = ({route}) => {
  const {title = 'History', spans, app: firstApp} = route.params ?? {};
  const [choices, setChoices] = useState({...NO_CHOICES, app: firstApp});
  const [dialog, setDialog] = useState(null);
  const choose = useCallback(
    fields => setChoices(current => ({...current, ...fields})),
    [],
  );
  const {search, app, reason} = choices;
  const filter = useMemo(
    () => ({search, packageName: app?.packageName, reason, spans}),
    [search, app, reason, spans],
  );
  const history = useHistory(filter);
  const seenAt = useLastVisit(useNavigationState(isOnHistoryTab));
  const hasChoices = Boolean(foldText(search) || app || reason);

  const empty = hasChoices ? (
    <EmptyState
      icon="search-off"
      title="No matches"
      text="Nothing in History fits this search and these filters."
      action={{label: 'Show everything', onPress: () => setChoices(NO_CHOICES)}}
    />
  ) : (
    <EmptyState
      icon="history"
      title="Nothing hidden yet"
      text="When a rule hides a notification, it is kept here with the reason."
    />
  );

  return (
    <Screen
      title={title}
      actions={
        history.entries?.length > 0 && (
          <DeleteButton
            filter={filter}
            isFiltered={hasChoices || Boolean(spans)}
          />
        )
      }>
      <EntryList
        history={history}
        seenAt={seenAt}
        header={
          <EntryFilters {...choices} onChange={choose} onOpen={setDialog} />
        }
        empty={empty}
      />
      {dialog && (
        <FilterDialog
          kind={dialog}
          {...choices}
          onChange={choose}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
};

export default HistoryScreen;
