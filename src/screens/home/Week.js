import {useNavigation} from '@react-navigation/native';
import React from 'react';
import Group from '../../components/Group';
import Pending from '../../components/Pending';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {loadWeek} from '../../store/history/Queries';
import AppCounts from './AppCounts';
import WeekChart from './WeekChart';

const WEEK = loadWeek();
const SHOWN_APPS = 3;

const Week = () => {
  const navigation = useNavigation();
  const {data: week, hasFailed, retry} = useQuery(WEEK, useFormats());
  if (!week) {
    return (
      <Pending subject="your week" hasFailed={hasFailed} onRetry={retry} />
    );
  }
  const openRule = ({packageName, label}) =>
    navigation.navigate('AppRule', {packageName, label});
  return (
    week.apps.length > 0 && (
      <>
        <Group title="Your week">
          <WeekChart days={week.days} />
        </Group>
        <Group title="Noisiest apps">
          <AppCounts
            totals={week.apps.slice(0, SHOWN_APPS)}
            onPress={openRule}
          />
        </Group>
      </>
    )
  );
};

export default React.memo(Week);
