import uuid from 'react-native-uuid';
import {
  byPackage,
  DEFAULT_RULE,
  withoutSchedule,
  withSchedule,
} from '../../rules/AppRules';
import {APP_RULE, SCHEDULE} from '../../rules/Schemas';
import {validate, validateKeyword} from '../../rules/Validation';
import {selectAppsByPackage} from '../phone/Apps';
import {editRules} from '../saved/Editing';

const changeAppRules = (packageNames, change) => (dispatch, getState) =>
  dispatch(
    editRules(({appRules, schedules}, now) => {
      const apps = selectAppsByPackage(getState());
      const rules = byPackage(appRules);
      const exists = id => schedules.some(schedule => schedule.id === id);
      packageNames.forEach(packageName => {
        const current = rules.get(packageName) ?? DEFAULT_RULE;
        const rule = {...current, ...change(current, packageName)};
        rules.set(
          packageName,
          validate(APP_RULE, {
            ...rule,
            packageName,
            label: apps.get(packageName)?.label ?? rule.label ?? packageName,
            scheduleIds: rule.scheduleIds?.filter(exists),
            updatedAt: now,
          }),
        );
      });
      return {appRules: [...rules.values()]};
    }),
  );

/**
 * Sets fields on each app's rule: `change` is those fields, or makes them from
 * the rule. Resolves to the thunk that undoes it.
 */
export const setAppRules = (packageNames, change) => async dispatch => {
  const before = new Map();
  await dispatch(
    changeAppRules(packageNames, (rule, packageName) => {
      const fields = typeof change === 'function' ? change(rule) : change;
      before.set(
        packageName,
        Object.fromEntries(Object.keys(fields).map(name => [name, rule[name]])),
      );
      return fields;
    }),
  );
  return changeAppRules(packageNames, (rule, packageName) =>
    before.get(packageName),
  );
};

export const addAppsToSchedule = (packageNames, id) =>
  changeAppRules(packageNames, rule => withSchedule(rule, id));

// A draft with an id changes just its fields of that item; any other is new.
const put = (list, draft, now, check) => {
  const current = list.find(item => item.id === draft.id);
  const item = check({
    createdAt: now,
    ...current,
    ...draft,
    id: draft.id ?? uuid.v4(),
  });
  return current
    ? list.map(other => (other === current ? item : other))
    : [...list, item];
};

export const saveSchedule = draft =>
  editRules(({schedules}, now) => ({
    schedules: put(schedules, draft, now, item => validate(SCHEDULE, item)),
  }));

export const deleteSchedule = id =>
  editRules(({schedules, appRules}) => ({
    schedules: schedules.filter(schedule => schedule.id !== id),
    appRules: appRules.map(rule => withoutSchedule(rule, id)),
  }));

export const saveKeyword = draft =>
  editRules(({keywords}, now) => ({
    keywords: put(keywords, draft, now, item =>
      validateKeyword(item, keywords),
    ),
  }));

export const deleteKeyword = id =>
  editRules(({keywords}) => ({
    keywords: keywords.filter(keyword => keyword.id !== id),
  }));
