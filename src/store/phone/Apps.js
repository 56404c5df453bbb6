import {createSelector} from '@reduxjs/toolkit';
import {LOG, OWN_PACKAGE} from '../../Constants';
import {byPackage, DEFAULT_RULE} from '../../rules/AppRules';
import {foldFields, foldText} from '../../rules/Folding';
import {attempt} from '../Diagnostics';
import {selectAppRules, selectSeenApps} from '../Selectors';
import {appsListed} from '../StatusSlice';

export const loadApps =
  () =>
  async (dispatch, getState, {listener}) => {
    const installedApps = await dispatch(
      attempt(LOG.DEVICE_FAILED, () => listener.getLaunchableApps()),
    );
    dispatch(appsListed(installedApps));
  };

/** The launchable apps and every other that has posted, by name. */
export const selectApps = createSelector(
  [state => state.status.installedApps, selectSeenApps],
  (installed, seen) => {
    const collator = new Intl.Collator();
    return [...byPackage([...seen.values(), ...(installed ?? [])]).values()]
      .filter(app => app.packageName !== OWN_PACKAGE)
      .sort((a, b) => collator.compare(a.label, b.label));
  },
);

export const searchApps = (apps, search) => {
  const term = foldText(search);
  return term
    ? apps.filter(app =>
        foldFields([app.label, app.packageName]).includes(term),
      )
    : apps;
};

export const selectAppsByPackage = createSelector(selectApps, byPackage);
export const selectRulesByPackage = createSelector(selectAppRules, byPackage);

export const selectIconOf = (state, packageName) =>
  selectAppsByPackage(state).get(packageName)?.icon;

export const selectRuleOf = (state, packageName) =>
  selectRulesByPackage(state).get(packageName) ?? DEFAULT_RULE;

/** The rules of the apps still on the phone, under their present names. */
export const selectListedRules = createSelector(
  [selectApps, selectRulesByPackage],
  (apps, rules) =>
    apps
      .filter(app => rules.has(app.packageName))
      .map(({packageName, label}) => ({...rules.get(packageName), label})),
);
