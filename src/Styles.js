import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

// Each token is [light, dark].
const TOKENS = {
  primary: ['#006B5E', '#83D5C6'],
  onPrimary: ['#FFFFFF', '#003730'],
  primaryContainer: ['#9FF2E2', '#005047'],
  onPrimaryContainer: ['#005047', '#9FF2E2'],
  secondaryContainer: ['#CDE8E1', '#334B46'],
  onSecondaryContainer: ['#334B46', '#CDE8E1'],
  tertiary: ['#4F86B3', '#7FAFD8'],
  tertiaryContainer: ['#CAE6FF', '#2C4A60'],
  onTertiaryContainer: ['#2C4A60', '#CAE6FF'],
  sand: ['#AD7F1A', '#E4C26C'],
  sandContainer: ['#F8E3AE', '#544312'],
  onSandContainer: ['#544312', '#F8E3AE'],
  plum: ['#8A6BB1', '#CDB4F0'],
  plumContainer: ['#EBDCFF', '#4E3B69'],
  onPlumContainer: ['#4E3B69', '#EBDCFF'],
  surface: ['#F4FBF8', '#0E1513'],
  onSurface: ['#171D1B', '#DDE4E1'],
  container: ['#E9EFEC', '#1B211F'],
  containerHigh: ['#DAE1DE', '#303634'],
  muted: ['#3F4946', '#BEC9C5'],
  inverse: ['#2B3230', '#DDE4E1'],
  onInverse: ['#ECF2EF', '#2B3230'],
  inversePrimary: ['#83D5C6', '#005047'],
  error: ['#BA1A1A', '#FFB4AB'],
  errorContainer: ['#FFDAD6', '#93000A'],
  onErrorContainer: ['#93000A', '#FFDAD6'],
  outline: ['#6F7976', '#899390'],
  divider: ['#BEC9C5', '#3F4946'],
  ripple: ['#171D1B1F', '#DDE4E11F'],
  scrim: ['#00000066', '#000000A3'],
};

const paletteAt = index =>
  Object.fromEntries(
    Object.entries(TOKENS).map(([name, pair]) => [name, pair[index]]),
  );

export const PALETTES = {light: paletteAt(0), dark: paletteAt(1)};

/** Pairs of tokens: a fill, and the ink that reads on it. */
export const TONES = {
  primary: {fill: 'primary', ink: 'onPrimary'},
  teal: {fill: 'primaryContainer', ink: 'onPrimaryContainer'},
  soft: {fill: 'secondaryContainer', ink: 'onSecondaryContainer'},
  blue: {fill: 'tertiaryContainer', ink: 'onTertiaryContainer'},
  sand: {fill: 'sandContainer', ink: 'onSandContainer'},
  plum: {fill: 'plumContainer', ink: 'onPlumContainer'},
  grey: {fill: 'containerHigh', ink: 'muted'},
  plain: {fill: 'container', ink: 'onSurface'},
  error: {fill: 'errorContainer', ink: 'onErrorContainer'},
};

export const PaletteContext = createContext(PALETTES.light);
export const usePalette = () => useContext(PaletteContext);

export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
};

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = StyleSheet.create({
  display: face(FONTS.medium, 56, 64),
  figure: face(FONTS.medium, 28, 36),
  headline: face(FONTS.semiBold, 22, 28),
  title: face(FONTS.medium, 16, 22),
  body: face(FONTS.regular, 16, 24),
  detail: face(FONTS.regular, 14, 20),
  label: face(FONTS.semiBold, 14, 20),
  caption: face(FONTS.medium, 12, 16),
});

export const TARGET = 48;
export const RADIUS = 24;

export default StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  column: {width: '100%', maxWidth: 640, alignSelf: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
  stack: {gap: 12},
  gutter: {paddingHorizontal: 16},
  listHeader: {gap: 4, paddingHorizontal: 16},
  centre: {alignItems: 'center', justifyContent: 'center'},
  centredText: {textAlign: 'center'},
  figures: {fontVariant: ['tabular-nums']},
});
