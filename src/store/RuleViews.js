import {createSelector} from '@reduxjs/toolkit';
import {MODE} from '../Constants';
import {DEFAULT_RULE, isInMode} from '../rules/AppRules';
import {coversApp} from '../rules/Keywords';
import {findChoice, findDecidingPart} from '../rules/Parts';
import {findOverruling} from '../rules/Reach';
import {follows} from '../rules/Schedules';
import {
  selectApps,
  selectAppsByPackage,
  selectRulesByPackage,
} from './phone/Apps';
import {selectKeywords, selectParts, selectSchedules} from './Selectors';

// The rules as the screens describe them.

/** The rules of the apps still on the phone, under their present names. */
const selectListedRules = createSelector(
  [selectApps, selectRulesByPackage],
  (apps, rules) =>
    apps
      .filter(app => rules.has(app.packageName))
      .map(({packageName, label}) => ({...rules.get(packageName), label})),
);

/**
 * Each app and part that Quiet Hours can silence, as `{packageName, label,
 * schedules}`. All work apps are one more, with no package.
 */
export const selectQuietSubjects = createSelector(
  [
    selectListedRules,
    selectAppsByPackage,
    selectRulesByPackage,
    selectParts,
    selectSchedules,
  ],
  (listed, apps, rules, parts, schedules) => {
    const quietParts = parts
      .filter(({packageName}) => apps.has(packageName))
      .map(part => ({
        ...DEFAULT_RULE,
        ...rules.get(part.packageName),
        ...part,
        label: `${part.label} in ${apps.get(part.packageName).label}`,
      }));
    const atWork = schedules.filter(schedule => schedule.allWorkApps);
    return [...listed, ...quietParts]
      .filter(rule => isInMode(rule, MODE.QUIET_ONLY))
      .map(rule => ({
        packageName: rule.packageName,
        label: rule.label,
        schedules: schedules.filter(schedule => follows(rule, schedule)),
      }))
      .concat(
        atWork.length > 0 ? {label: 'all work apps', schedules: atWork} : [],
      );
  },
);

export const selectModeOfPart = (state, part) =>
  findChoice(selectParts(state), part)?.mode ?? null;

/** The choice of a chat's category or work copy, which holds unless it has its own. */
export const selectWiderChoice = (state, {packageName, channelId, profile}) =>
  findDecidingPart(selectParts(state), {
    packageName,
    channelId,
    profile,
    messages: [],
  });

/** A function from a package name to that app's `{rule, parts, keywords}`. */
export const selectReach = createSelector(
  [selectRulesByPackage, selectParts, selectKeywords],
  (rules, parts, keywords) => packageName => ({
    rule: rules.get(packageName) ?? DEFAULT_RULE,
    parts: parts.filter(part => part.packageName === packageName),
    keywords: keywords.filter(keyword => coversApp(keyword, packageName)),
  }),
);

/** A function from a keyword to the `{label, mode}` of each app in which it has no effect. */
export const selectOverruling = createSelector(
  [selectListedRules, selectReach],
  (listed, reachOf) => {
    const apps = listed.map(({packageName, label}) => ({
      packageName,
      label,
      ...reachOf(packageName),
    }));
    return keyword =>
      apps
        .filter(app => coversApp(keyword, app.packageName))
        .map(app => ({label: app.label, mode: findOverruling(keyword, app)}))
        .filter(app => app.mode);
  },
);
