import React from 'react';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import Group from '../../components/Group';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import useFormats from '../../hooks/useFormats';
import useQuery from '../../hooks/useQuery';
import {loadWeek} from '../../store/history/Days';
import {formatNumber} from '../../wording/Counts';
import PackageIcon from '../common/PackageIcon';
import Screen from '../common/Screen';
import WeekChart from './WeekChart';

const WEEK = loadWeek();
const SHOWN_APPS = 8;

const WeekScreen = ({navigation}) => {
  const {data: week, hasFailed, retry} = useQuery(WEEK, useFormats());
  return (
    <Screen title="Your week">
      <Page>
        {!week && (
          <Pending subject="your week" hasFailed={hasFailed} onRetry={retry} />
        )}
        {week?.apps.length === 0 && (
          <EmptyState
            icon="bar-chart"
            title="Nothing hidden this week"
            text="What your rules hide is charted here, by day and by app."
          />
        )}
        {week?.apps.length > 0 && (
          <>
            <Group title="Hidden each day">
              <WeekChart days={week.days} />
            </Group>
            <Group title="Noisiest apps">
              {week.apps.slice(0, SHOWN_APPS).map(({count, ...app}) => (
                <Row
                  key={app.packageName}
                  aria-label={`${app.label}, ${count} hidden`}
                  leading={<PackageIcon {...app} />}
                  title={app.label}
                  trailing={<Figure>{formatNumber(count)}</Figure>}
                  onPress={() => navigation.navigate('AppRule', app)}
                />
              ))}
            </Group>
          </>
        )}
      </Page>
    </Screen>
  );
};

export default WeekScreen;
