import {PART} from '../../Constants';
import {hasExceptions} from '../../rules/Reach';
import {selectReach} from '../RuleViews';
import {openNotificationSettings} from './Phone';

/** Whether Silent in Android would also silence what the rules let through. */
export const selectHasExceptions = (state, {packageName, part}) =>
  hasExceptions(selectReach(state)(packageName), part);

/**
 * Opens Android's Silent setting for an app or its part. If that has exceptions,
 * it opens the app's page, where narrower things can be chosen.
 */
export const openSilentSetting = target => (dispatch, getState) => {
  const {packageName, part} = target;
  const ids = {
    [PART.CHANNEL]: [part?.id],
    [PART.CHAT]: [part?.channelId, part?.id],
  }[selectHasExceptions(getState(), target) ? null : part?.kind];
  return dispatch(openNotificationSettings(packageName, ...(ids ?? [])));
};
