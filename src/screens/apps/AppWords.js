import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useSelector} from 'react-redux';
import Group from '../../components/Group';
import LinkRow from '../../components/LinkRow';
import {findOverruling, isWorthTelling} from '../../rules/Reach';
import {selectReach} from '../../store/RuleViews';
import {describeIdle} from '../../wording/Keywords';
import {ACTIONS} from '../../wording/Rules';

/** The keywords set for an app, and any always-allow word that cannot reach it. */
const AppWords = ({packageName, label}) => {
  const navigation = useNavigation();
  const app = useSelector(selectReach)(packageName);
  const words = app.keywords
    .map(keyword => ({keyword, mode: findOverruling(keyword, app)}))
    .filter(({keyword, mode}) => isWorthTelling(keyword, mode));
  return (
    words.length > 0 && (
      <Group title="Keywords">
        {words.map(({keyword, mode}) => (
          <LinkRow
            key={keyword.id}
            icon={ACTIONS[keyword.action].icon}
            title={keyword.text}
            detail={
              mode
                ? describeIdle([{label, mode}])
                : `${ACTIONS[keyword.action].label}${keyword.enabled ? '' : ' · Switched off'}`
            }
            onPress={() => navigation.push('KeywordEditor', {keyword})}
          />
        ))}
      </Group>
    )
  );
};

export default React.memo(AppWords);
