import {useIsFocused} from '@react-navigation/native';
import React, {useContext} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Snackbar from '../../components/Snackbar';
import useAction, {NoticeContext} from '../../hooks/useAction';
import {ShownNoticesContext} from './NoticeHost';

/** The snackbars, newest first. They take room of their own, so they cover nothing. */
const Notices = () => {
  const act = useAction();
  const show = useContext(NoticeContext);
  const {notices, dismiss} = useContext(ShownNoticesContext);

  const actionsOf = notice => {
    const {undo, offer} = notice;
    const tryUndo = () => {
      dismiss(notice);
      act(undo, {
        onFailure: (text, error) => show({text, undo: !error.isFinal && undo}),
      });
    };
    return [
      offer && {label: offer.label, onPress: () => act(offer.thunk)},
      undo && {label: 'Undo', onPress: tryUndo},
    ].filter(Boolean);
  };

  return (
    useIsFocused() &&
    notices.length > 0 && (
      <ScrollView style={styles.room} contentContainerStyle={styles.list}>
        {notices.map(notice => (
          <Snackbar
            key={notice.id}
            text={notice.text}
            actions={actionsOf(notice)}
            onDismiss={() => dismiss(notice)}
          />
        ))}
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({
  room: {flexGrow: 0, maxHeight: '35%'},
  list: {gap: 4, paddingHorizontal: 12, paddingVertical: 8},
});

export default React.memo(Notices);
