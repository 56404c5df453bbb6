import {useNavigation} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Badge from '../../components/Badge';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import Page from '../../components/Page';
import useFormats from '../../hooks/useFormats';
import {chatIdOf} from '../../rules/Events';
import {markSeen} from '../../store/history/Unread';
import shared from '../../Styles';
import {WORK_BADGE} from '../../wording/Parts';
import AppHeader from '../common/AppHeader';
import EntryActions from './EntryActions';
import EntryContent from './EntryContent';
import EntryFixes from './EntryFixes';
import EntryReason from './EntryReason';

/** An entry in full. Being drawn marks it as read. */
const EntryDetail = ({entry, search}) => {
  const {packageName, appLabel, thread, seq} = entry;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formats = useFormats();

  useEffect(() => {
    dispatch(markSeen([entry]));
  }, [dispatch, entry]);

  return (
    <>
      <Page>
        <View style={shared.stack}>
          <AppHeader
            packageName={packageName}
            label={appLabel}
            detail={formats.exact(entry.listedAt)}
            trailing={entry.profile && <Badge {...WORK_BADGE} />}
          />
          <EntryContent entry={entry} search={search} />
          {chatIdOf(entry) && (
            <Group>
              <LinkRow
                icon="forum"
                title="See it in the conversation"
                onPress={() => navigation.push('Transcript', {thread, seq})}
              />
            </Group>
          )}
        </View>
        <EntryReason entry={entry} />
        <EntryFixes entry={entry} />
      </Page>
      <EntryActions entry={entry} />
    </>
  );
};

export default React.memo(EntryDetail);
