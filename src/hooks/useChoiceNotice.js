import {useStore} from 'react-redux';
import {MODE} from '../Constants';
import {listFollowed} from '../rules/AppRules';
import {hides} from '../rules/Reach';
import {selectRuleOf} from '../store/phone/Apps';
import {openSilentSetting} from '../store/phone/Silencing';
import {selectSchedules} from '../store/Selectors';
import {describeChoice} from '../wording/Parts';

const findHindrance = (state, packageName, part, mode) => {
  const rule = selectRuleOf(state, packageName);
  if (part && rule.isPriority) {
    return 'it has no effect while its app is Priority';
  }
  return (
    mode === MODE.QUIET_ONLY &&
    listFollowed(rule, selectSchedules(state)).length === 0 &&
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
