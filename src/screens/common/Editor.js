import {useNavigation} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import DiscardGuard from './DiscardGuard';
import Screen from './Screen';

/** A screen around a `useDraft` form, which closes once that is saved or deleted. */
const Editor = ({form, onDelete, children, ...screen}) => {
  const navigation = useNavigation();
  const [isDone, setIsDone] = useState(false);
  const save = async () => (await form.submit()) && setIsDone(true);

  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [navigation, isDone]);

  return (
    <Screen
      {...screen}
      actions={
        <>
          {onDelete && (
            <IconButton
              icon="delete-outline"
              label="Delete"
              onPress={async () => setIsDone(await onDelete())}
            />
          )}
          <Button
            tone="primary"
            label="Save"
            disabled={isDone}
            onPress={save}
            style={styles.save}
          />
        </>
      }>
      <DiscardGuard isChanged={form.isChanged && !isDone} />
      <Page>{children}</Page>
    </Screen>
  );
};

const styles = StyleSheet.create({save: {marginEnd: 8}});

export default Editor;
