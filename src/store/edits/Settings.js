import {SETTINGS} from '../../rules/Schemas';
import {validate} from '../../rules/Validation';
import {purgeExpired} from '../history/Erasing';
import {editRules, editValues} from '../saved/Editing';
import {thenSyncFocus} from './Sessions';

const DECIDING = ['filterOngoing', 'allowCallsAndAlarms'];

export const changeSettings = fields => async dispatch => {
  const edit = DECIDING.some(name => name in fields) ? editRules : editValues;
  await dispatch(
    thenSyncFocus(
      edit(({settings}) => ({
        settings: validate(SETTINGS, {...settings, ...fields}),
      })),
    ),
  );
  if (fields.retention) {
    await dispatch(purgeExpired());
  }
};
