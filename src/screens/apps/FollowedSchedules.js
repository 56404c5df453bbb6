import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import CheckRow from '../../components/CheckRow';
import Group from '../../components/Group';
import SwitchRow from '../../components/SwitchRow';
import useFormats from '../../hooks/useFormats';
import {listFollowed} from '../../rules/AppRules';
import {neverBringBack} from '../../rules/QuietWeek';
import {selectSchedules} from '../../store/Selectors';
import {listNames} from '../../wording/Counts';
import {nameSchedule} from '../../wording/Rules';
import {describeDays} from '../../wording/Times';
import {toggled} from '../common/Toggled';
import NeverBack from '../schedules/NeverBack';
import QuietWeek from '../schedules/QuietWeek';

const FollowedSchedules = ({label, rule, onChange}) => {
  const navigation = useNavigation();
  const formats = useFormats();
  const schedules = useSelector(selectSchedules);
  const {scheduleIds} = rule;
  const followed = listFollowed(rule, schedules);
  const hasAny = schedules.length > 0;
  const remedy = hasAny
    ? {
        label: 'Open Schedules',
        onPress: () => navigation.popTo('Tabs', {screen: 'Schedules'}),
      }
    : {
        label: 'Add schedule',
        onPress: async () =>
          (await onChange({scheduleIds: null})) &&
          navigation.navigate('ScheduleEditor'),
      };
  return (
    <>
      {hasAny && (
        <Group title="Schedules">
          <SwitchRow
            title="Follow all schedules"
            detail={
              scheduleIds
                ? 'Only those ticked below'
                : `${listNames(schedules.map(nameSchedule))}, and any you add`
            }
            isOn={!scheduleIds}
            onChange={isOn =>
              onChange({scheduleIds: isOn ? null : schedules.map(({id}) => id)})
            }
          />
          {scheduleIds &&
            schedules.map(schedule => (
              <CheckRow
                key={schedule.id}
                title={nameSchedule(schedule)}
                detail={`${formats.range(schedule)} · ${schedule.enabled ? describeDays(schedule.days) : 'Switched off'}`}
                isChecked={scheduleIds.includes(schedule.id)}
                onPress={() =>
                  onChange(current => ({
                    scheduleIds: toggled(
                      current.scheduleIds ?? [],
                      schedule.id,
                    ),
                  }))
                }
              />
            ))}
        </Group>
      )}
      {followed.length > 0 && <QuietWeek schedules={followed} />}
      {neverBringBack(followed) && <NeverBack subjects={[{label}]} />}
      {followed.length === 0 && (
        <Banner
          tone="sand"
          icon="info-outline"
          title="No schedule silences this app"
          text={
            hasAny
              ? 'Choose one above, and check that it is switched on.'
              : 'It notifies as usual until you add one.'
          }
          actions={[remedy]}
        />
      )}
    </>
  );
};

export default React.memo(FollowedSchedules);
