import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {View} from 'react-native';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import {chatIdOf} from '../../rules/Events';
import {formatCount, joinNotes, listNames} from '../../wording/Counts';
import {lastLineOf, nameThread} from '../../wording/Entries';
import PackageIcon from '../common/PackageIcon';

/** A chat, or an app's other notifications, by its latest `entry`. */
const ThreadRow = ({
  entry,
  count,
  hasMore,
  senders = [],
  filter,
  time,
  color = 'container',
}) => {
  const navigation = useNavigation();
  const {packageName, appLabel, profile, thread} = entry;
  const name = nameThread(entry);
  const others = senders.filter(sender => sender !== name);
  const notes = [
    name !== appLabel && appLabel,
    profile && 'Work',
    time,
    listNames(others, 2),
  ];
  const open = () =>
    chatIdOf(entry)
      ? navigation.push('Transcript', {thread})
      : navigation.push('Entries', {title: name, scope: filter});
  return (
    <Row
      testID="thread"
      color={color}
      lines={1}
      leading={<PackageIcon packageName={packageName} label={appLabel} />}
      overline={joinNotes(...notes)}
      title={name}
      detail={lastLineOf(entry)}
      trailing={
        count > 0 && (
          <View role="img" aria-label={`${formatCount(count, hasMore)} unread`}>
            <Badge tone="teal" label={formatCount(count, hasMore)} />
          </View>
        )
      }
      onPress={open}
    />
  );
};

export default React.memo(ThreadRow);
