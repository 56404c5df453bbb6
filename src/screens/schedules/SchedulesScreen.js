import React, {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Fab, {FAB_CLEARANCE} from '../../components/Fab';
import List from '../../components/List';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import {isSilencedBy, lacksSchedule} from '../../rules/AppRules';
import {saveSchedule} from '../../store/edits/RuleEdits';
import {selectListedRules} from '../../store/phone/Apps';
import {selectSchedules} from '../../store/Selectors';
import {listLabels} from '../../wording/Counts';
import Screen from '../common/Screen';
import AddAppsDialog from './AddAppsDialog';
import DeleteScheduleDialog from './DeleteScheduleDialog';
import ScheduleCard from './ScheduleCard';
import StrandedApps from './StrandedApps';

const SchedulesScreen = ({navigation}) => {
  const act = useAction();
  const formats = useFormats();
  const schedules = useSelector(selectSchedules);
  const rules = useSelector(selectListedRules);
  const [deleting, setDeleting] = useState(null);
  const [filling, setFilling] = useState(null);
  const stranded = rules.filter(rule => lacksSchedule(rule, schedules));

  const edit = useCallback(
    schedule => navigation.navigate('ScheduleEditor', {schedule}),
    [navigation],
  );
  const toggle = useCallback(
    ({id}, enabled) => act(saveSchedule({id, enabled})),
    [act],
  );

  const renderSchedule = ({item}) => (
    <ScheduleCard
      schedule={item}
      range={formats.range(item)}
      appNames={listLabels(
        rules.filter(rule => isSilencedBy(rule, item)),
        2,
      )}
      onEdit={edit}
      onToggle={toggle}
      onAddApps={setFilling}
      onDelete={setDeleting}
    />
  );

  return (
    <Screen
      title="Quiet Hours"
      actions={
        <Button
          icon="sell"
          label="Keywords"
          onPress={() => navigation.navigate('Keywords')}
        />
      }>
      <List
        data={schedules}
        renderItem={renderSchedule}
        initialNumToRender={5}
        style={styles.list}
        ListHeaderComponent={
          stranded.length > 0 ? <StrandedApps rules={stranded} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bedtime"
            tone="blue"
            title="No quiet hours yet"
            text="Add a schedule for sleep or work, then choose the apps that it silences."
          />
        }
      />
      <Fab label="Add schedule" onPress={edit} />
      {deleting && (
        <DeleteScheduleDialog
          schedule={deleting}
          onClose={() => setDeleting(null)}
        />
      )}
      {filling && (
        <AddAppsDialog schedule={filling} onClose={() => setFilling(null)} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {gap: 12, paddingHorizontal: 16, paddingBottom: FAB_CLEARANCE},
});

export default SchedulesScreen;
