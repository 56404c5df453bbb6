import {MODE} from '../../Constants';
import {byPackage, DEFAULT_RULE, isCustom} from '../../rules/AppRules';
import {findChoice} from '../../rules/Parts';
import {APP_RULE, PART_RULE} from '../../rules/Schemas';
import {validate} from '../../rules/Validation';
import {selectAppsByPackage, selectRuleOf} from '../phone/Apps';
import {editRules} from '../saved/Editing';

/** The app rules with `change(rule, packageName)`'s fields set on each of these apps. */
export const withAppRules = (state, saved, packageNames, change, now) => {
  const apps = selectAppsByPackage(state);
  const rules = byPackage(saved.appRules);
  const exists = id => saved.schedules.some(schedule => schedule.id === id);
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
  return Array.from(rules.values()).filter(isCustom);
};

const changeAppRules = (packageNames, change) => (dispatch, getState) =>
  dispatch(
    editRules((saved, now) => ({
      appRules: withAppRules(getState(), saved, packageNames, change, now),
    })),
  );

// Asking for Quiet Hours must silence, even if the app's last schedule was deleted.
const followingSome = rule =>
  rule.scheduleIds?.length === 0 ? {scheduleIds: null} : {};

/**
 * Sets fields on each app's rule: `change` is those fields, or makes them from
 * the rule. Resolves to the thunk that undoes it.
 */
export const setAppRules = (packageNames, change) => async dispatch => {
  const before = new Map();
  await dispatch(
    changeAppRules(packageNames, (rule, packageName) => {
      const asked = typeof change === 'function' ? change(rule) : change;
      const fields = {
        ...(asked.mode === MODE.QUIET_ONLY && followingSome(rule)),
        ...asked,
      };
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

/** Sets the mode of those apps that are not Priority. Resolves to `{count, skipped, undo}`. */
export const setModes = (packageNames, mode) => async (dispatch, getState) => {
  const open = packageNames.filter(
    packageName => !selectRuleOf(getState(), packageName).isPriority,
  );
  return {
    count: open.length,
    skipped: packageNames.filter(packageName => !open.includes(packageName)),
    undo: open.length > 0 ? await dispatch(setAppRules(open, {mode})) : null,
  };
};

/**
 * Gives a part one of PART_MODE, or has it follow its app for null. Resolves to
 * the thunk that undoes it.
 */
export const setPartMode = (part, mode) => async (dispatch, getState) => {
  const {packageName, kind, id, profile, label} = part;
  let before;
  await dispatch(
    editRules((saved, now) => {
      before = findChoice(saved.parts, part);
      const others = saved.parts.filter(choice => choice !== before);
      const choice = {packageName, kind, id, profile, ...before, label, mode};
      const isQuiet = mode === MODE.QUIET_ONLY;
      const mend = rule =>
        rule.mode === MODE.QUIET_ONLY ? {} : followingSome(rule);
      return {
        parts:
          mode === null ? others : [...others, validate(PART_RULE, choice)],
        ...(isQuiet && {
          appRules: withAppRules(getState(), saved, [packageName], mend, now),
        }),
      };
    }),
  );
  return setPartMode(before ?? part, before?.mode ?? null);
};
