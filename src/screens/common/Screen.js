import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import React, {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import IconButton from '../../components/IconButton';
import TopBar from '../../components/TopBar';
import shared from '../../Styles';

const ABOVE_TABS = ['top', 'left', 'right'];

/** Keeps a screen clear of the system bars and the keyboard, under its top bar. */
const Screen = ({title, leading, actions, children}) => {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const back = !isTab && (
    <IconButton
      icon="arrow-back"
      label="Back"
      color="onSurface"
      onPress={navigation.goBack}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={shared.fill}>
      <SafeAreaView edges={isTab ? ABOVE_TABS : undefined} style={shared.fill}>
        {title && (
          <TopBar title={title} leading={leading ?? back} actions={actions} />
        )}
        <View style={shared.fill}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

export default Screen;
