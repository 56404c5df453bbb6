import {useNavigation} from '@react-navigation/native';
import React, {useCallback, useEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import List from '../../components/List';
import Pending from '../../components/Pending';
import useDeleteEntry from '../../hooks/useDeleteEntry';
import useFormats from '../../hooks/useFormats';
import useMarkingSeen from '../../hooks/useMarkingSeen';
import {searchMatcher} from '../../rules/Highlights';
import EntryRow from './EntryRow';

const NEAR_TOP = 24;
const itself = entry => [entry];

/** Draws a `useHistory` list, grouped by day. */
const EntryList = ({history, filter, marksSeen, header, empty}) => {
  const {entries, search} = history;
  const navigation = useNavigation();
  const formats = useFormats();
  const remove = useDeleteEntry();
  const list = useRef(null);
  const open = useCallback(
    ({seq}) => navigation.push('HistoryDetail', {seq, search}),
    [navigation, search],
  );

  const matcher = useMemo(() => searchMatcher(search), [search]);
  const marking = useMarkingSeen(itself);

  useEffect(() => {
    list.current.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const showNewer = () => {
    list.current.scrollToOffset({offset: 0, animated: false});
    history.release();
  };
  const followScroll = ({nativeEvent}) =>
    nativeEvent.contentOffset.y > NEAR_TOP ? history.hold() : history.release();

  const renderEntry = ({item, index}) => {
    const day = formats.dayOf(item.listedAt);
    const isFirstOfDay =
      index === 0 || day !== formats.dayOf(entries[index - 1].listedAt);
    return (
      <EntryRow
        entry={item}
        heading={isFirstOfDay && formats.day(day)}
        time={formats.time(item.listedAt)}
        matcher={matcher}
        onOpen={open}
        onDelete={remove}
      />
    );
  };

  const pending = (
    <Pending
      subject="History"
      hasFailed={history.hasFailed}
      onRetry={history.retry}
    />
  );
  return (
    <>
      <List
        ref={list}
        testID="entries"
        data={entries}
        renderItem={renderEntry}
        onScroll={followScroll}
        onEndReached={history.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={entries ? empty : pending}
        ListFooterComponent={history.hasMore ? pending : null}
        {...(marksSeen && marking)}
      />
      {history.hasNewer && (
        <Button
          tone="primary"
          icon="arrow-upward"
          label="New entries"
          onPress={showNewer}
          style={styles.newer}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  newer: {position: 'absolute', top: 8, alignSelf: 'center'},
});

export default EntryList;
