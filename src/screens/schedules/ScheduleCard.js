import React from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import Surface from '../../components/Surface';
import SwipeToDelete from '../../components/SwipeToDelete';
import Toggle from '../../components/Toggle';
import Touchable from '../../components/Touchable';
import shared, {RADIUS} from '../../Styles';
import {nameSchedule} from '../../wording/Rules';
import DayLetters from './DayLetters';

const ScheduleCard = ({
  schedule,
  range,
  appNames,
  onEdit,
  onToggle,
  onAddApps,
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
          {appNames ? `Silences ${appNames}` : 'Silences no app yet'}
          {schedule.bringBack && ' · Brings them back'}
        </Label>
        <View style={shared.actions}>
          <Button
            label="Add apps"
            aria-label={`Add apps to ${name}`}
            onPress={() => isSwiping || onAddApps(schedule)}
          />
          <IconButton
            icon="delete-outline"
            label={`Delete ${name}`}
            onPress={() => onDelete(schedule)}
          />
        </View>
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
