import React from 'react';
import {useSelector} from 'react-redux';
import ChoiceDialog from '../../components/ChoiceDialog';
import {PART} from '../../Constants';
import useAction from '../../hooks/useAction';
import useChoiceNotice from '../../hooks/useChoiceNotice';
import {choiceOf} from '../../rules/AppRules';
import {setPartMode} from '../../store/edits/AppEdits';
import {selectAppsByPackage, selectRuleOf} from '../../store/phone/Apps';
import {selectModeOfPart, selectWiderChoice} from '../../store/RuleViews';
import {nameFollowed, PART_MODES} from '../../wording/Parts';
import {optionsOf} from '../../wording/Rules';

/** Has the user give a chat, category or work copy its own choice. */
const PartDialog = ({part, onClose}) => {
  const {packageName} = part;
  const act = useAction();
  const app = useSelector(selectAppsByPackage).get(packageName);
  const label =
    part.kind === PART.PROFILE && app
      ? `${part.label} of ${app.label}`
      : part.label;
  const toNotice = useChoiceNotice({packageName, part, label});
  const rule = useSelector(state => selectRuleOf(state, packageName));
  const mode = useSelector(state => selectModeOfPart(state, part));
  const wider = useSelector(state => selectWiderChoice(state, part));
  const following = {
    value: null,
    label: `Follow ${nameFollowed(wider)}`,
    detail: PART_MODES[wider?.mode ?? choiceOf(rule)].label,
  };

  return (
    <ChoiceDialog
      title={label}
      options={[following, ...optionsOf(PART_MODES)]}
      value={mode}
      onChoose={chosen =>
        chosen !== mode &&
        act(setPartMode(part, chosen), {toNotice: toNotice(chosen)})
      }
      onClose={onClose}
    />
  );
};

export default React.memo(PartDialog);
