import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import LinkRow from '../../components/LinkRow';
import Medallion from '../../components/Medallion';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useRecap from '../../hooks/useRecap';
import {markAllRead} from '../../store/history/Unread';
import {selectIsLocked, unlockHistory} from '../../store/phone/Lock';
import {formatNumber} from '../../wording/Counts';
import {describeRecap, RECAP_TITLE} from '../../wording/Status';
import ThreadRow from '../conversations/ThreadRow';

const SHOWN_ROWS = 6;

/** It is there while something is unread, or if it `isAskedFor`. */
const Recap = ({isAskedFor, onDismiss}) => {
  const act = useAction();
  const navigation = useNavigation();
  const isLocked = useSelector(selectIsLocked);
  const {data: recap} = useRecap(isLocked ? 0 : SHOWN_ROWS);
  if (!recap || (recap.count === 0 && !isAskedFor)) {
    return null;
  }
  const {filter, count, threadCount, rows} = recap;
  const dismiss = async () => (await act(markAllRead(filter))) && onDismiss();
  return (
    <Group>
      <Row
        leading={<Medallion icon="inbox" tone="teal" />}
        title={RECAP_TITLE}
        detail={describeRecap(recap)}
        trailing={
          (!isLocked || count === 0) && (
            <IconButton
              icon={count > 0 ? 'done-all' : 'close'}
              label={count > 0 ? 'Mark all read' : 'Dismiss recap'}
              onPress={dismiss}
            />
          )
        }
        style={styles.header}
      />
      {rows.map(row => (
        <ThreadRow key={row.entry.thread} {...row} />
      ))}
      {rows.length < threadCount &&
        (isLocked ? (
          <Row
            icon="lock-outline"
            title="Unlock to read"
            onPress={() => act(unlockHistory())}
          />
        ) : (
          <LinkRow
            title={`See all ${formatNumber(threadCount)}`}
            onPress={() => navigation.navigate('Recap')}
          />
        ))}
    </Group>
  );
};

const styles = StyleSheet.create({header: {paddingEnd: 4}});

export default React.memo(Recap);
