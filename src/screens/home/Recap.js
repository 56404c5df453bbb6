import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import IconButton from '../../components/IconButton';
import LinkRow from '../../components/LinkRow';
import Medallion from '../../components/Medallion';
import Row from '../../components/Row';
import useAction from '../../hooks/useAction';
import useQuery from '../../hooks/useQuery';
import useQuietHours from '../../hooks/useQuietHours';
import useSession from '../../hooks/useSession';
import {
  dismissRecap,
  loadRecap,
  selectRecapFrom,
} from '../../store/history/Unseen';
import {selectFocus} from '../../store/Selectors';
import {plural} from '../../wording/Counts';
import AppCounts from './AppCounts';

const RECAP = loadRecap();
const TITLE = 'While you were away';
const SHOWN_APPS = 5;

const Recap = () => {
  const act = useAction();
  const navigation = useNavigation();
  const bounds = [
    useSelector(selectRecapFrom),
    useSession(selectFocus)?.startedAt,
    useQuietHours()?.startedAt,
  ];
  const {data: recap} = useQuery(RECAP, JSON.stringify(bounds));
  if (!recap?.apps.length) {
    return null;
  }
  const {spans, apps} = recap;
  const total = apps.reduce((sum, app) => sum + app.count, 0);
  const showEntries = app =>
    navigation.navigate('Entries', {title: TITLE, spans, app});
  return (
    <Group>
      <Row
        leading={<Medallion icon="inbox" tone="teal" />}
        title={TITLE}
        detail={`${plural(total, 'notification')} from ${plural(apps.length, 'app')}`}
        trailing={
          <IconButton
            icon="close"
            label="Dismiss recap"
            onPress={() => act(dismissRecap(spans))}
          />
        }
        style={styles.header}
      />
      <AppCounts totals={apps.slice(0, SHOWN_APPS)} onPress={showEntries} />
      {apps.length > 1 && (
        <LinkRow title="See them all" onPress={showEntries} />
      )}
    </Group>
  );
};

const styles = StyleSheet.create({header: {paddingEnd: 4}});

export default React.memo(Recap);
