import React from 'react';
import {useSelector} from 'react-redux';
import {MODE} from '../../Constants';
import useAction from '../../hooks/useAction';
import {DEFAULT_RULE, isSilencedBy} from '../../rules/AppRules';
import {addAppsToSchedule} from '../../store/edits/RuleEdits';
import {selectApps, selectRulesByPackage} from '../../store/phone/Apps';
import {nameSchedule} from '../../wording/Rules';
import AppsDialog from '../common/AppsDialog';

const AddAppsDialog = ({schedule, onClose}) => {
  const act = useAction();
  const rules = useSelector(selectRulesByPackage);
  const apps = useSelector(selectApps).flatMap(app => {
    const rule = rules.get(app.packageName) ?? DEFAULT_RULE;
    const detail = rule.mode === MODE.BLOCK && 'Replaces Always block';
    return rule.isPriority || isSilencedBy(rule, schedule)
      ? []
      : [{...app, detail}];
  });
  return (
    <AppsDialog
      title={`Silence during “${nameSchedule(schedule)}”`}
      apps={apps}
      onDone={packageNames => act(addAppsToSchedule(packageNames, schedule.id))}
      onClose={onClose}
    />
  );
};

export default React.memo(AddAppsDialog);
