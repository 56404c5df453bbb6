import {INCIDENT, LOG} from '../../Constants';
import {logEvent} from '../Diagnostics';
import {selectMarks} from '../Selectors';
import {editValues} from './Editing';
import {noteValues} from './Writing';

export const selectIncidents = state => selectMarks(state).incidents;

const withoutIncident = (marks, type) => ({
  ...marks,
  incidents: marks.incidents.filter(incident => incident.type !== type),
});

export const withIncident = (marks, incident) => ({
  ...marks,
  incidents: [...withoutIncident(marks, incident.type).incidents, incident],
});

export const noteSalvage = count => async dispatch => {
  await dispatch(
    noteValues(({marks}, at) => ({
      marks: withIncident(marks, {type: INCIDENT.HISTORY_DAMAGED, at, count}),
    })),
  );
  await dispatch(logEvent(LOG.DATABASE_SET_ASIDE));
};

export const dismissIncident = type =>
  editValues(({marks}) => ({marks: withoutIncident(marks, type)}), {
    atOnce: true,
  });
