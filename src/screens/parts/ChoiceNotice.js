import {hides} from '../../rules/Reach';
import {openSilentSetting} from '../../store/phone/Silencing';
import {describeChoice} from '../../wording/Parts';

/** Makes the notice for a mode that was given to an app, or to its `part`. */
export const choiceNotice =
  ({packageName, part, label}, mode) =>
  undo => ({
    text: describeChoice(label, mode),
    offer: hides(mode) && {
      label: 'Sound settings',
      thunk: openSilentSetting({packageName, part: part && {...part, mode}}),
    },
    undo,
  });
