import React from 'react';
import {StyleSheet, View} from 'react-native';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import shared from '../../Styles';
import {describeDays, listDays} from '../../wording/Times';

const DayLetters = ({days}) => (
  <View role="img" aria-label={describeDays(days)} style={styles.week}>
    {listDays(days).map(({name, isOn}) => (
      <Surface
        key={name}
        color={isOn ? 'primaryContainer' : 'container'}
        style={[shared.centre, styles.day]}>
        <Label kind="caption" color={isOn ? 'onPrimaryContainer' : 'muted'}>
          {name[0]}
        </Label>
      </Surface>
    ))}
  </View>
);

const styles = StyleSheet.create({
  week: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  day: {minWidth: 24, minHeight: 24, borderRadius: 12},
});

export default React.memo(DayLetters);
