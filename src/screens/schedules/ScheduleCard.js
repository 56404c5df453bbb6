import React from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import SwipeToDelete from '../../components/SwipeToDelete';
import Toggle from '../../components/Toggle';
import Touchable from '../../components/Touchable';
import {RADIUS} from '../../Styles';
import {joinNotes} from '../../wording/Counts';
import {nameSchedule} from '../../wording/Rules';
import DayLetters from './DayLetters';

const describeEffect = ({enabled}, appNames, returns) =>
  enabled
    ? joinNotes(
        appNames ? `Silences ${appNames}` : 'Silences no app yet',
        returns,
      )
    : 'Switched off';

const ScheduleCard = ({
  schedule,
  range,
  appNames,
  returns,
  onEdit,
  onToggle,
  onDelete,
}) => {
  const name = nameSchedule(schedule);
  const renderCard = isSwiping => (
    <Surface style={styles.card}>
      <View style={styles.top}>
        <Touchable
          onPress={() => isSwiping || onEdit(schedule)}
          style={styles.summary}>
          <Label kind="title" color="muted">
            {name}
          </Label>
          <Label
            kind="figure"
            color={schedule.enabled ? 'onSurface' : 'muted'}
            isFigures>
            {range}
          </Label>
          <DayLetters days={schedule.days} />
        </Touchable>
        <Toggle
          label={name}
          isOn={schedule.enabled}
          onChange={isOn => isSwiping || onToggle(schedule, isOn)}
        />
      </View>
      <View style={styles.foot}>
        <Label kind="detail" color="muted" style={styles.apps}>
          {describeEffect(schedule, appNames, returns)}
        </Label>
        <IconButton
          icon="delete-outline"
          label={`Delete ${name}`}
          onPress={() => onDelete(schedule)}
        />
      </View>
    </Surface>
  );
  return (
    <SwipeToDelete onDelete={() => onDelete(schedule)}>
      {renderCard}
    </SwipeToDelete>
  );
};

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS, overflow: 'hidden'},
  top: {flexDirection: 'row', alignItems: 'center', paddingEnd: 16},
  summary: {
    flex: 1,
    gap: 4,
    paddingStart: 20,
    paddingTop: 16,
    paddingBottom: 8,
  },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: 20,
    paddingEnd: 8,
    paddingBottom: 8,
  },
  apps: {flexGrow: 1, minWidth: 0, flexBasis: 120},
});

export default React.memo(ScheduleCard);
