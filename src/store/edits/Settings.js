import {INCIDENT} from '../../Constants';
import {isShorter} from '../../rules/Retention';
import {SETTINGS} from '../../rules/Schemas';
import {validate} from '../../rules/Validation';
import {deleteExpired} from '../history/Erasing';
import {checkScreenLock, requireUnlock} from '../phone/Lock';
import {editRules, editValues} from '../saved/Editing';
import {dismissIncident, selectIncidents} from '../saved/Incidents';
import {awaitValues} from '../saved/Loading';
import {selectSettings} from '../Selectors';
import {historyEdited} from '../StatusSlice';
import {thenSyncFocus} from './Sessions';

const DECIDING = ['filterOngoing', 'allowCallsAndAlarms', 'allowReminders'];

/**
 * Runs an edit that gives the settings these fields, and does what follows from
 * them. Resolves to how many entries a shorter retention deleted.
 */
export const withSettings = (fields, edit) => async (dispatch, getState) => {
  await dispatch(awaitValues());
  const before = selectSettings(getState());
  const {retention, lockHistory} = {...before, ...fields};
  const deletes = isShorter(retention, before.retention);
  if (deletes || (before.lockHistory && !lockHistory)) {
    await dispatch(requireUnlock());
  }
  await dispatch(thenSyncFocus(edit));
  if (lockHistory !== before.lockHistory) {
    await dispatch(checkScreenLock());
  }
  if (fields.retention && selectIncidents(getState()).length > 0) {
    await dispatch(dismissIncident(INCIDENT.SETTINGS_LOST));
  }
  if (retention !== before.retention) {
    dispatch(historyEdited());
  }
  return deletes ? dispatch(deleteExpired()) : 0;
};

export const changeSettings = fields => {
  const edit = DECIDING.some(name => name in fields) ? editRules : editValues;
  return withSettings(
    fields,
    edit(({settings}) => ({
      settings: validate(SETTINGS, {...settings, ...fields}),
    })),
  );
};
