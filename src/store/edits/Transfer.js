import {MAX_RULES_FILE_BYTES} from '../../Constants';
import Refusal from '../../rules/Refusal';
import {compareRules} from '../../rules/RuleChanges';
import {readRulesFile, writeRulesFile} from '../../rules/RulesFile';
import {purgeExpired} from '../history/Erasing';
import {countExpiring} from '../history/Queries';
import {editRules} from '../saved/Editing';
import {selectIsReady} from '../Selectors';
import {thenSyncFocus} from './Sessions';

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

export const importRules = rules => async dispatch => {
  await dispatch(
    thenSyncFocus(
      editRules(({settings}) => ({
        ...rules,
        settings: {...settings, ...rules.settings},
      })),
    ),
  );
  await dispatch(purgeExpired());
};
