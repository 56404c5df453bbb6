import React from 'react';
import {useSelector} from 'react-redux';
import ChoiceDialog from '../../components/ChoiceDialog';
import useAction from '../../hooks/useAction';
import {choiceOf} from '../../rules/AppRules';
import {setPartMode} from '../../store/edits/AppEdits';
import {selectRuleOf} from '../../store/phone/Apps';
import {selectModeOfPart} from '../../store/RuleViews';
import {FOLLOW_APP, PART_MODES} from '../../wording/Parts';
import {optionsOf} from '../../wording/Rules';
import {choiceNotice} from './ChoiceNotice';

/** Has the user give a chat, category or work copy its own choice. */
const PartDialog = ({part, onClose}) => {
  const {packageName, label} = part;
  const act = useAction();
  const rule = useSelector(state => selectRuleOf(state, packageName));
  const mode = useSelector(state => selectModeOfPart(state, part));
  const following = {
    value: null,
    label: FOLLOW_APP,
    detail: PART_MODES[choiceOf(rule)].label,
  };

  const toNotice = chosen =>
    rule.isPriority
      ? undo => ({
          text: 'Saved, but it has no effect while its app is Priority.',
          undo,
        })
      : choiceNotice({packageName, part, label}, chosen);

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
