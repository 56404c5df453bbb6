import React from 'react';
import {StyleSheet, View} from 'react-native';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import Touchable from '../../components/Touchable';
import shared, {RADIUS} from '../../Styles';
import {listDays} from '../../wording/Times';

const DayPicker = ({days, onChange}) => (
  <View style={styles.week}>
    {listDays(days).map(({name, bit, isOn}) => (
      <Touchable
        key={name}
        role="checkbox"
        aria-label={name}
        aria-checked={isOn}

        onPress={() => onChange(days ^ bit)}
        style={[shared.centre, styles.day]}>
        <Surface
          color={isOn ? 'primary' : 'container'}
          style={[shared.centre, styles.disc]}>
          <Label kind="label" color={isOn ? 'onPrimary' : 'muted'}>
            {name[0]}
          </Label>
        </Surface>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // Reaches into the margins, so that seven targets fit the narrowest phone.
  week: {flexDirection: 'row', marginHorizontal: -10},
  day: {flex: 1, borderRadius: RADIUS},
  disc: {minWidth: 40, minHeight: 40, borderRadius: RADIUS},
});

export default React.memo(DayPicker);
