import {MAX_RULES_FILE_BYTES} from '../../Constants';
import {mergeApps} from '../../rules/AppRules';
import Refusal from '../../rules/Refusal';
import {compareRules} from '../../rules/RuleChanges';
import {readRulesFile, writeRulesFile} from '../../rules/RulesFile';
import {countExpiring} from '../history/Queries';
import {loadApps, selectAppsByPackage} from '../phone/Apps';
import {editRules} from '../saved/Editing';
import {selectIsReady} from '../Selectors';
import {withSettings} from './Settings';

/** Resolves to false if the user backed out of the file picker. */
export const exportRules =
  () =>
  async (dispatch, getState, {files}) => {
    if (!selectIsReady(getState())) {
      throw new Refusal(
        'Your rules cannot be read, so they cannot be exported.',
      );
    }
    return files.saveText(
      'feltbell-rules.json',
      writeRulesFile(getState().saved),
    );
  };

/** Has the user pick a file, and says what importing it would do. */
export const previewImport =
  () =>
  async (dispatch, getState, {files}) => {
    const file = await files.openText(MAX_RULES_FILE_BYTES);
    if (!file) {
      return null;
    }
    const rules = readRulesFile(file.text);
    return {
      rules,
      changes: compareRules(getState().saved, rules),
      expiring: await dispatch(countExpiring(rules.settings.retention)),
    };
  };

// Android does not say whether an app with no launcher icon is installed. Each is
// listed, unless it is known to be gone.
const withRuledApps = (state, rules) => {
  const {seenApps, marks} = state.saved;
  const listed = selectAppsByPackage(state);
  const strangers = [
    ...rules.parts.map(({packageName}) => ({packageName})),
    ...rules.appRules,
  ]
    .filter(
      ({packageName}) =>
        !listed.has(packageName) && !marks.uninstalled.includes(packageName),
    )
    .map(({packageName, label}) => ({
      packageName,
      label: label || packageName,
    }));
  return mergeApps(seenApps, strangers);
};

/** Resolves to how many entries a shorter retention deleted. */
export const importRules = rules => async (dispatch, getState) => {
  await dispatch(loadApps());
  return dispatch(
    withSettings(
      rules.settings,
      editRules(({settings}) => ({
        ...rules,
        settings: {...settings, ...rules.settings},
        seenApps: withRuledApps(getState(), rules),
      })),
    ),
  );
};
