import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import {neverBringBack} from '../../rules/QuietWeek';
import {selectQuietSubjects} from '../../store/RuleViews';
import {listLabels} from '../../wording/Counts';
import NeverBack from './NeverBack';

/** Points out what no schedule silences, and what none can bring back. */
const ScheduleWarnings = () => {
  const navigation = useNavigation();
  const subjects = useSelector(selectQuietSubjects);
  const stranded = subjects.filter(
    each => each.packageName && !each.schedules.some(({enabled}) => enabled),
  );
  const endless = subjects.filter(each => neverBringBack(each.schedules));
  const openFirst = list =>
    list
      .filter(each => each.packageName)
      .slice(0, 1)
      .map(({packageName, label}) => ({
        label: `Open rule for ${label}`,
        onPress: () => navigation.navigate('AppRule', {packageName}),
      }));
  return (
    <>
      {stranded.length > 0 && (
        <Banner
          tone="sand"
          icon="info-outline"
          title={`No schedule silences ${listLabels(stranded)}`}
          text="Quiet Hours only needs a schedule that is switched on."
          actions={openFirst(stranded)}
        />
      )}
      <NeverBack subjects={endless} actions={openFirst(endless)} />
    </>
  );
};

export default React.memo(ScheduleWarnings);
