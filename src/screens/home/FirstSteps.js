import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {
  selectAppRules,
  selectIsReady,
  selectKeywords,
  selectSchedules,
} from '../../store/Selectors';

const STEPS = [
  {
    screen: 'Apps',
    icon: 'star-outline',
    title: 'Choose what matters',
    detail: 'Star the apps that must get through; block the noisy ones',
  },
  {
    screen: 'Schedules',
    icon: 'bedtime',
    title: 'Set your Quiet Hours',
    detail: 'Silence chosen apps at night or at work',
  },
  {
    screen: 'Keywords',
    icon: 'sell',
    title: 'Hide by keyword',
    detail: 'Lose the promotions and keep the rest',
  },
];

const selectHasNoRules = state =>
  selectIsReady(state) &&
  [selectAppRules, selectSchedules, selectKeywords].every(
    select => select(state).length === 0,
  );

const FirstSteps = () => {
  const navigation = useNavigation();
  return (
    useSelector(selectHasNoRules) && (
      <Group title="Get started">
        {STEPS.map(({screen, ...step}) => (
          <LinkRow
            key={screen}
            onPress={() => navigation.navigate(screen)}
            {...step}
          />
        ))}
      </Group>
    )
  );
};

export default React.memo(FirstSteps);
