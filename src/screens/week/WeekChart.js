import React from 'react';
import {StyleSheet, View} from 'react-native';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import {formatNumber} from '../../wording/Counts';
import {optionsOf, REASONS} from '../../wording/Rules';
import {nameWeekday} from '../../wording/Times';

const BAR_HEIGHT = 88;
const SERIES = optionsOf(REASONS);

const seriesIn = counts => SERIES.filter(({value}) => counts[value]);

const describeDay = ({day, counts}) => {
  const parts = seriesIn(counts).map(
    ({value, label}) => `${counts[value]} ${label}`,
  );
  return `${nameWeekday(day)}: ${parts.join(', ') || 'none'}.`;
};

const WeekChart = ({days}) => {
  const scale = BAR_HEIGHT / Math.max(...days.map(day => day.total));
  return (
    <Surface
      accessible
      role="img"
      aria-label={`Hidden per day. ${days.map(describeDay).join(' ')}`}
      style={styles.chart}>
      <View style={styles.days}>
        {days.map(({day, counts, total}) => (
          <View key={day} style={styles.day}>
            <Label
              kind="caption"
              isFigures
              numberOfLines={1}
              adjustsFontSizeToFit>
              {formatNumber(total)}
            </Label>
            <Surface color="divider" style={styles.bar}>
              {seriesIn(counts).map(({value, bar}) => (
                <Surface
                  key={value}
                  color={bar}
                  style={{height: Math.max(2, counts[value] * scale)}}
                />
              ))}
            </Surface>
            <Label
              kind="caption"
              color="muted"
              numberOfLines={1}
              adjustsFontSizeToFit>
              {nameWeekday(day).slice(0, 2)}
            </Label>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {SERIES.map(({label, bar}) => (
          <View key={label} style={styles.key}>
            <Surface color={bar} style={styles.swatch} />
            <Label kind="caption" color="muted">
              {label}
            </Label>
          </View>
        ))}
      </View>
    </Surface>
  );
};

const styles = StyleSheet.create({
  chart: {gap: 12, padding: 16, borderRadius: 4},
  days: {flexDirection: 'row', alignItems: 'flex-end'},
  day: {flex: 1, alignItems: 'center', gap: 4},
  bar: {
    flexDirection: 'column-reverse',
    width: 24,
    minHeight: 2,
    borderRadius: 6,
    overflow: 'hidden',
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 16,
    rowGap: 4,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: 4},
  swatch: {width: 10, height: 10, borderRadius: 3},
});

export default React.memo(WeekChart);
