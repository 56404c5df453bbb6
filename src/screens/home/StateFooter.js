import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import useClock from '../../hooks/useClock';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {countToday} from '../../store/history/Days';
import {selectListener} from '../../store/Selectors';
import shared from '../../Styles';
import {formatNumber} from '../../wording/Counts';
import {ACCESS} from '../../wording/Status';

const TODAY = countToday();

const StateFooter = ({color}) => {
  const navigation = useNavigation();
  const {now} = useClock();
  const access = ACCESS[useSelector(selectListener)];
  // The formats are renewed whenever "today" may have moved.
  const {data: today} = useQuery(TODAY, useFormats());
  return (
    <View style={styles.footer}>
      <View style={styles.access}>
        <Icon name={access.icon} size={16} color={color} />
        <Label kind="detail" color={color} style={shared.shrink}>
          {access.label}
        </Label>
      </View>
      <Button
        icon="history"
        color={color}
        label={
          today === undefined
            ? 'History'
            : `${formatNumber(today)} hidden today`
        }
        accessibilityHint="Opens History"
        onPress={() => navigation.navigate('History', {openedAt: now()})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    margin: -12,
    marginTop: -4,
  },
  access: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
  },
});

export default React.memo(StateFooter);
