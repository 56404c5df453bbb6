import React, {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Fab, {FAB_CLEARANCE} from '../../components/Fab';
import List from '../../components/List';
import useAction from '../../hooks/useAction';
import useFormats from '../../hooks/useFormats';
import {listensForWords} from '../../rules/Holding';
import {neverBringBack} from '../../rules/QuietWeek';
import {saveSchedule} from '../../store/edits/RuleEdits';
import {selectQuietSubjects} from '../../store/RuleViews';
import {selectRules, selectSchedules} from '../../store/Selectors';
import shared from '../../Styles';
import {listLabels} from '../../wording/Counts';
import Screen from '../common/Screen';
import DeleteScheduleDialog from './DeleteScheduleDialog';
import QuietWeek from './QuietWeek';
import ScheduleCard from './ScheduleCard';
import ScheduleWarnings from './ScheduleWarnings';

const describeReturns = (subjects, rules) =>
  !subjects.some(each => neverBringBack(each.schedules)) &&
  (subjects.some(each => listensForWords(rules, each.packageName))
    ? 'Brings them back, except chats in apps with always-allow words'
    : 'Brings them back');

const SchedulesScreen = ({navigation}) => {
  const act = useAction();
  const formats = useFormats();
  const schedules = useSelector(selectSchedules);
  const subjects = useSelector(selectQuietSubjects);
  const rules = useSelector(selectRules);
  const [deleting, setDeleting] = useState(null);

  const edit = useCallback(
    schedule => navigation.navigate('ScheduleEditor', {schedule}),
    [navigation],
  );
  const toggle = useCallback(
    ({id}, enabled) => act(saveSchedule({id, enabled})),
    [act],
  );

  const renderSchedule = ({item}) => {
    const silenced = subjects.filter(each => each.schedules.includes(item));
    return (
      <ScheduleCard
        schedule={item}
        range={formats.range(item)}
        appNames={listLabels(silenced, 2)}
        returns={item.bringBack && describeReturns(silenced, rules)}
        onEdit={edit}
        onToggle={toggle}
        onDelete={setDeleting}
      />
    );
  };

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
          <View style={shared.stack}>
            <ScheduleWarnings />
            {schedules.length > 0 && <QuietWeek schedules={schedules} />}
          </View>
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
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {gap: 12, paddingHorizontal: 16, paddingBottom: FAB_CLEARANCE},
});

export default SchedulesScreen;
