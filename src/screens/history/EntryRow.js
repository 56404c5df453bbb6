import React, {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Badge from '../../components/Badge';
import Heading from '../../components/Heading';
import LongPressable from '../../components/LongPressable';
import {REASON} from '../../Constants';
import {formatNumber} from '../../wording/Counts';
import {WORK_BADGE} from '../../wording/Parts';
import {REASONS} from '../../wording/Rules';
import NotificationSummary from '../common/NotificationSummary';

/** An entry in the list, under a `heading` if it is the first of its day. */
const EntryRow = ({entry, heading, time, matcher, onOpen, onDelete}) => {
  const remove = useCallback(() => onDelete(entry), [onDelete, entry]);
  const reason = REASONS[entry.reason];
  const isWord = entry.reason === REASON.KEYWORD;
  return (
    <>
      {heading && <Heading style={styles.heading}>{heading}</Heading>}
      <LongPressable
        testID="entry"
        actionLabel="Delete"
        onPress={() => onOpen(entry)}
        onLongPress={remove}>
        <NotificationSummary
          item={entry}
          matcher={matcher}
          appMatcher={matcher}
          isUnread={entry.isUnread}
          time={time}>
          {entry.profile && <Badge {...WORK_BADGE} />}
          {entry.repeatCount > 1 && (
            <Badge label={`×${formatNumber(entry.repeatCount)}`} tone="plain" />
          )}
          {entry.isNotRemoved && <Badge label="Not removed" tone="error" />}
          <Badge
            {...reason}
            label={isWord ? `“${entry.reasonDetail}”` : reason.label}
          />
        </NotificationSummary>
      </LongPressable>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4},
});

export default React.memo(EntryRow);
