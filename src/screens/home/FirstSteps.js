import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {MODE} from '../../Constants';
import {choiceOf, isCustom} from '../../rules/AppRules';
import {selectIsReady} from '../../store/Selectors';

const STEPS = [
  {
    screen: 'Apps',
    isDone: ({appRules, parts}) =>
      parts.length > 0 ||
      appRules.some(
        rule => choiceOf(rule) !== MODE.QUIET_ONLY && isCustom(rule),
      ),
    icon: 'star-outline',
    title: 'Choose what matters',
    detail: 'Star the apps that must get through; block the noisy ones',
  },
  {
    screen: 'Schedules',
    isDone: ({schedules}) => schedules.length > 0,
    icon: 'bedtime',
    title: 'Set your Quiet Hours',
    detail: 'Silence chosen apps at night or at work',
  },
  {
    screen: 'Keywords',
    isDone: ({keywords}) => keywords.length > 0,
    icon: 'sell',
    title: 'Hide by keyword',
    detail: 'Lose the promotions and keep the rest',
  },
];

const selectStepsLeft = state =>
  STEPS.filter(step => selectIsReady(state) && !step.isDone(state.saved));

const FirstSteps = () => {
  const navigation = useNavigation();
  const steps = useSelector(selectStepsLeft, shallowEqual);
  return (
    steps.length > 0 && (
      <Group title="Get started">
        {steps.map(({screen, isDone, ...step}) => (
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
