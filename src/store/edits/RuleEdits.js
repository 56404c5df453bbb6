import uuid from 'react-native-uuid';
import {
  leavingSchedule,
  withoutSchedule,
  withSchedule,
} from '../../rules/AppRules';
import {newKeyword, spellingOf} from '../../rules/Keywords';
import {SCHEDULE} from '../../rules/Schemas';
import {validate, validateKeyword} from '../../rules/Validation';
import {editRules} from '../saved/Editing';
import {withAppRules} from './AppEdits';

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

/** `ticks` has true for each app that it is to silence, and false for each that it is not. */
export const saveSchedule =
  ({ticks = {}, id = uuid.v4(), ...draft}) =>
  (dispatch, getState) =>
    dispatch(
      editRules((saved, now) => {
        const schedules = put(saved.schedules, {...draft, id}, now, item =>
          validate(SCHEDULE, item),
        );
        const change = (rule, packageName) =>
          ticks[packageName]
            ? withSchedule(rule, id)
            : leavingSchedule(rule, id, schedules);
        const names = Object.keys(ticks);
        return {
          schedules,
          appRules: withAppRules(
            getState(),
            {...saved, schedules},
            names,
            change,
            now,
          ),
        };
      }),
    );

export const deleteSchedule = id =>
  editRules(({schedules, appRules}) => ({
    schedules: schedules.filter(schedule => schedule.id !== id),
    appRules: appRules.map(rule => withoutSchedule(rule, id)),
  }));

const putKeywords = (drafts, wordOf) =>
  editRules((saved, now) => ({
    keywords: drafts.reduce(
      (keywords, draft) =>
        put(keywords, draft, now, item =>
          validateKeyword(item, keywords, wordOf),
        ),
      saved.keywords,
    ),
  }));

/** All or none. */
export const saveKeywords = drafts =>
  putKeywords(drafts.map(draft => (draft.id ? draft : newKeyword(draft))));

export const saveKeyword = draft => saveKeywords([draft]);

/** Puts a deleted keyword back, even beside a twin that it had. */
export const restoreKeyword = keyword => putKeywords([keyword], spellingOf);

export const deleteKeyword = id =>
  editRules(({keywords}) => ({
    keywords: keywords.filter(keyword => keyword.id !== id),
  }));
