import React from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import Label from '../../components/Label';
import Meter from '../../components/Meter';
import {MINUTES_PER_DAY} from '../../Constants';
import useFormats from '../../hooks/useFormats';
import {quietWeek} from '../../rules/QuietWeek';
import shared from '../../Styles';
import {DAY_NAMES} from '../../wording/Times';

const HOURS = [0, 6, 12, 18];

/** The minutes that these schedules cover, as a bar for each day. */
const QuietWeek = ({schedules}) => {
  const formats = useFormats();
  const week = quietWeek(schedules);
  const describeDay = (spans, i) => {
    const ranges = spans.map(({from, to}) =>
      formats.range({startMinute: from, endMinute: to % MINUTES_PER_DAY}),
    );
    return `${DAY_NAMES[i]}: ${ranges.join(', ') || 'none'}.`;
  };
  return (
    <Card
      accessible
      role="img"
      aria-label={`Quiet times. ${week.map(describeDay).join(' ')}`}>
      <View aria-hidden style={styles.chart}>
        {week.map((spans, i) => (
          <View key={DAY_NAMES[i]} style={shared.row}>
            <Label
              kind="caption"
              color="muted"
              allowFontScaling={false}
              style={styles.day}>
              {DAY_NAMES[i].slice(0, 3)}
            </Label>
            <Meter
              color="tertiary"
              parts={spans.map(({from, to}) => ({
                from: from / MINUTES_PER_DAY,
                to: to / MINUTES_PER_DAY,
              }))}
              style={shared.fill}
            />
          </View>
        ))}
        <View style={styles.hours}>
          {HOURS.map(hour => (
            <Label
              key={hour}
              kind="caption"
              color="muted"
              allowFontScaling={false}
              numberOfLines={1}
              style={shared.fill}>
              {formats.minute(hour * 60)}
            </Label>
          ))}
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: {gap: 2},
  day: {width: 28},
  hours: {flexDirection: 'row', marginStart: 40, marginTop: 2},
});

export default React.memo(QuietWeek);
