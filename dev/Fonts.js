import icons from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf';
import medium from '../android/app/src/main/assets/fonts/Figtree-Medium.ttf';
import regular from '../android/app/src/main/assets/fonts/Figtree-Regular.ttf';
import semiBold from '../android/app/src/main/assets/fonts/Figtree-SemiBold.ttf';
import {FONTS} from '../src/Styles';

export const ICON_FONT = 'MaterialIcons-Regular';

const FILES = {
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  [FONTS.semiBold]: semiBold,
  [ICON_FONT]: icons,
};

export const loadFonts = () =>
  Promise.all(
    Object.entries(FILES).map(async ([family, url]) =>
      document.fonts.add(await new FontFace(family, `url(${url})`).load()),
    ),
  );
