import React from 'react';
import {StyleSheet, View} from 'react-native';
import shared, {RADIUS} from '../Styles';
import {listDays} from '../wording/Times';
import Label from './Label';
import Touchable from './Touchable';

const DayPicker = ({days, onChange}) => (
  <View style={styles.week}>
    {listDays(days).map(({name, bit, isOn}) => (
      <Touchable
        key={name}
        role="checkbox"
        aria-label={name}
        aria-checked={isOn}
        color={isOn ? 'primary' : 'container'}
        onPress={() => onChange(days ^ bit)}
        style={[shared.centre, styles.day]}>
        <Label kind="label" color={isOn ? 'onPrimary' : 'muted'}>
          {name[0]}
        </Label>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  week: {flexDirection: 'row', flexWrap: 'wrap', gap: 3},
  day: {flexGrow: 1, flexBasis: 44, maxWidth: 52, borderRadius: RADIUS},
});

export default React.memo(DayPicker);
