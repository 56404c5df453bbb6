import {useSelector} from 'react-redux';
import {quietSpells} from '../rules/QuietWeek';
import {selectQuietSubjects} from '../store/RuleViews';
import {selectSchedules} from '../store/Selectors';
import useClock from './useClock';
import useEachMinute from './useEachMinute';

/** The `quietSpells` now. A running schedule that silences nothing is one with no subjects. */
const useQuietSpells = () => {
  const {utcOffset} = useClock();
  const subjects = useSelector(selectQuietSubjects);
  const schedules = useSelector(selectSchedules);
  const now = useEachMinute();
  const spells = quietSpells(subjects, now, utcOffset);
  return spells.length > 0
    ? spells
    : quietSpells([{schedules}], now, utcOffset).map(spell => ({
        ...spell,
        subjects: [],
      }));
};

export default useQuietSpells;
