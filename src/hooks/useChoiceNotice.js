import {useStore} from 'react-redux';
import {MODE} from '../Constants';
import {hides} from '../rules/Reach';
import {follows} from '../rules/Schedules';
import {selectRuleOf} from '../store/phone/Apps';
import {openSilentSetting} from '../store/phone/Silencing';
import {selectSchedules} from '../store/Selectors';
import {describeChoice} from '../wording/Parts';

const findHindrance = (state, packageName, part, mode) => {
  const rule = selectRuleOf(state, packageName);
  if (part && rule.isPriority) {
    return 'it has no effect while its app is Priority';
  }
  const silences = schedule => schedule.enabled && follows(rule, schedule);
  return (
    mode === MODE.QUIET_ONLY &&
    !selectSchedules(state).some(silences) &&
    'no schedule silences it yet'
  );
};

/** Returns a function from a mode given to an app, or to its `part`, to the `toNotice` for that. */
const useChoiceNotice = ({packageName, part, label}) => {
  const store = useStore();
  return mode => undo => {
    const hindrance = findHindrance(store.getState(), packageName, part, mode);
    return hindrance
      ? {text: `Saved, but ${hindrance}.`, undo}
      : {
          text: describeChoice(label, mode),
          offer: hides(mode) && {
            label: 'Sound settings',
            thunk: openSilentSetting({
              packageName,
              part: part && {...part, mode},
            }),
          },
          undo,
        };
  };
};

export default useChoiceNotice;
