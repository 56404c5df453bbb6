import {createSelector} from '@reduxjs/toolkit';
import {LOG, OWN_PACKAGE} from '../../Constants';
import {byPackage, DEFAULT_RULE, mergeApps} from '../../rules/AppRules';
import {searchAmong} from '../../rules/Search';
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
    return mergeApps(seen.values(), installed ?? [])
      .filter(app => app.packageName !== OWN_PACKAGE)
      .sort((a, b) => collator.compare(a.label, b.label));
  },
);

export const searchApps = (apps, search) =>
  searchAmong(apps, search, app => `${app.label}\n${app.packageName}`);

export const selectAppsByPackage = createSelector(selectApps, byPackage);
export const selectRulesByPackage = createSelector(selectAppRules, byPackage);

export const selectIconOf = (state, packageName) =>
  selectAppsByPackage(state).get(packageName)?.icon;

export const selectRuleOf = (state, packageName) =>
  selectRulesByPackage(state).get(packageName) ?? DEFAULT_RULE;
