import React from 'react';
import {Image, StyleSheet} from 'react-native';
import shared from '../Styles';
import Label from './Label';
import Surface from './Surface';

/** An app's icon or, where Android gives none, its initial. */
const AppIcon = ({icon, label}) =>
  icon ? (
    <Image
      aria-hidden
      source={{uri: `data:image/png;base64,${icon}`}}
      fadeDuration={0}
      style={styles.icon}
    />
  ) : (
    <Surface
      aria-hidden
      color="containerHigh"
      style={[shared.centre, styles.icon, styles.round]}>
      <Label kind="title" color="muted" allowFontScaling={false}>
        {Array.from(label)[0]?.toUpperCase()}
      </Label>
    </Surface>
  );

const styles = StyleSheet.create({
  icon: {width: 40, height: 40},
  round: {borderRadius: 20},
});

export default React.memo(AppIcon);
