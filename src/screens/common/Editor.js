import {useNavigation} from '@react-navigation/native';
import React, {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Page from '../../components/Page';
import DiscardGuard from './DiscardGuard';
import Screen from './Screen';

/** A screen around a `useDraft` form, which closes once that is saved. */
const Editor = ({title, form, children}) => {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const save = async () => (await form.submit()) && setIsSaved(true);

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [navigation, isSaved]);

  return (
    <Screen
      title={title}
      actions={
        <Button
          tone="primary"
          label="Save"
          disabled={isSaved}
          onPress={save}
          style={styles.save}
        />
      }>
      <DiscardGuard isChanged={form.isChanged && !isSaved} />
      <Page>{children}</Page>
    </Screen>
  );
};

const styles = StyleSheet.create({save: {marginEnd: 8}});

export default Editor;
