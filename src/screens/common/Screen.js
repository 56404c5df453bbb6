import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import React, {useContext} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import IconButton from '../../components/IconButton';
import TopBar from '../../components/TopBar';
import {selectIsLocked} from '../../store/phone/Lock';
import shared from '../../Styles';
import Locked from './Locked';
import Notices from './Notices';

const ABOVE_TABS = ['top', 'left', 'right'];

/**
 * Keeps a screen clear of the system bars and the keyboard, under its top bar.
 * One that `isPrivate` shows saved text, so Lock History guards all but its title.
 */
const Screen = ({title, leading, actions, isPrivate, children}) => {
  const isLocked = useSelector(state => isPrivate && selectIsLocked(state));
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
          <TopBar
            title={title}
            leading={leading ?? back}
            actions={!isLocked && actions}
          />
        )}
        <View style={shared.fill}>{isLocked ? <Locked /> : children}</View>
        <Notices />
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

export default Screen;
