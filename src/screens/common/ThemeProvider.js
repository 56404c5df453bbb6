import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import React, {useEffect} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {Colors} from 'react-native-ui-lib/style';
import {useDispatch, useSelector} from 'react-redux';
import Surface from '../../components/Surface';
import {THEME} from '../../Constants';
import {applyTheme} from '../../store/phone/Phone';
import {selectSettings} from '../../store/Selectors';
import shared, {PaletteContext, PALETTES} from '../../Styles';

export const toNavigationTheme = palette => {
  const base = palette === PALETTES.dark ? DarkTheme : DefaultTheme;
  return {...base, colors: {...base.colors, background: palette.surface}};
};

const ThemeProvider = ({children}) => {
  const dispatch = useDispatch();
  const theme = useSelector(state => selectSettings(state).theme);
  const systemScheme =
    useColorScheme() === THEME.DARK ? THEME.DARK : THEME.LIGHT;
  const scheme = theme === THEME.SYSTEM ? systemScheme : theme;

  useEffect(() => {
    dispatch(applyTheme(theme));
  }, [dispatch, theme]);

  useEffect(() => {
    Colors.setScheme(scheme);
  }, [scheme]);

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <StatusBar
        barStyle={scheme === THEME.DARK ? 'light-content' : 'dark-content'}
      />
      <Surface color="surface" style={shared.fill}>
        {children}
      </Surface>
    </PaletteContext>
  );
};

export default ThemeProvider;
