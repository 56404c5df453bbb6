import React, {useMemo} from 'react';
import {View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import useAction from '../../hooks/useAction';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {loadEntry} from '../../store/history/Queries';
import {copyText, openEntry} from '../../store/phone/Phone';
import shared from '../../Styles';
import {toPlainText} from '../../wording/Entries';
import AppHeader from '../common/AppHeader';
import Screen from '../common/Screen';
import EntryContent from './EntryContent';
import EntryFixes from './EntryFixes';
import EntryReason from './EntryReason';

const HistoryDetailScreen = ({navigation, route}) => {
  const {seq, search} = route.params;
  const act = useAction();
  const formats = useFormats();
  const deleteEntry = useDeleteEntry();
  const {
    data: entry,
    hasFailed,
    retry,
  } = useQuery(useMemo(() => loadEntry(seq), [seq]));

  const copy = () =>
    act(copyText(toPlainText(entry)), {
      toNotice: () => ({text: 'Text copied'}),
    });
  const remove = async () =>
    (await deleteEntry(entry)) && navigation.isFocused() && navigation.goBack();

  return (
    <Screen title="Notification">
      <Page>
        {entry === undefined && (
          <Pending subject="this entry" hasFailed={hasFailed} onRetry={retry} />
        )}
        {entry === null && (
          <EmptyState
            icon="delete-outline"
            title="This entry is gone"
            text="It was deleted, or is older than History keeps."
          />
        )}
        {entry && (
          <>
            <View style={shared.stack}>
              <AppHeader
                packageName={entry.packageName}
                label={entry.appLabel}
                detail={formats.exact(entry.lastPostedAt)}
              />
              <EntryContent entry={entry} search={search} />
              <View style={shared.wrap}>
                <Button
                  tone="primary"
                  icon="open-in-new"
                  label="Open"
                  onPress={() => act(openEntry(entry))}
                  style={shared.grow}
                />
                <Button
                  tone="soft"
                  icon="content-copy"
                  label="Copy"
                  onPress={copy}
                  style={shared.grow}
                />
                <Button
                  color="error"
                  icon="delete-outline"
                  label="Delete"
                  onPress={remove}
                  style={shared.grow}
                />
              </View>
            </View>
            <EntryReason entry={entry} />
            <EntryFixes entry={entry} />
          </>
        )}
      </Page>
    </Screen>
  );
};

export default HistoryDetailScreen;
