import React, {useEffect, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Snackbar from '../../components/Snackbar';
import {SECOND} from '../../Constants';
import useAction, {NoticeContext} from '../../hooks/useAction';

const Notice = ({notice, onDismiss}) => {
  const act = useAction();
  const undo = () => {
    onDismiss();
    act(notice.undo);
  };
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.margin}>
      <Snackbar
        text={notice.text}
        onUndo={notice.undo && undo}
        onDismiss={onDismiss}
      />
    </SafeAreaView>
  );
};

/** Shows the latest notice over every screen, above the tabs and the keyboard. */
const NoticeHost = ({children}) => {
  const [notice, setNotice] = useState(null);

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(
        () => setNotice(null),
        (notice.undo ? 12 : 6) * SECOND,
      );
      return () => clearTimeout(timer);
    }
  }, [notice]);

  return (
    <NoticeContext value={setNotice}>
      {children}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.layer]}>
        {notice && <Notice notice={notice} onDismiss={() => setNotice(null)} />}
      </KeyboardAvoidingView>
    </NoticeContext>
  );
};

const styles = StyleSheet.create({
  layer: {justifyContent: 'flex-end', pointerEvents: 'box-none'},
  margin: {paddingHorizontal: 12, paddingBottom: 80, pointerEvents: 'box-none'},
});

export default NoticeHost;
