import React from 'react';
import {useSelector} from 'react-redux';
import ChoiceDialog from '../../components/ChoiceDialog';
import {PART_MODE} from '../../Constants';
import useAction from '../../hooks/useAction';
import useChoiceNotice from '../../hooks/useChoiceNotice';
import {choiceOf} from '../../rules/AppRules';
import {setAppRules} from '../../store/edits/AppEdits';
import {selectRuleOf} from '../../store/phone/Apps';
import {PART_MODES} from '../../wording/Parts';
import {optionsOf} from '../../wording/Rules';

const OPTIONS = optionsOf(PART_MODES);

const AppModeDialog = ({packageName, label, onClose}) => {
  const act = useAction();
  const toNotice = useChoiceNotice({packageName, label});
  const value = useSelector(state =>
    choiceOf(selectRuleOf(state, packageName)),
  );
  const choose = mode => {
    const fields =
      mode === PART_MODE.PRIORITY
        ? {isPriority: true}
        : {isPriority: false, mode};
    return (
      mode !== value &&
      act(setAppRules([packageName], fields), {toNotice: toNotice(mode)})
    );
  };
  return (
    <ChoiceDialog
      title={`All of ${label}`}
      options={OPTIONS}
      value={value}
      onChoose={choose}
      onClose={onClose}
    />
  );
};

export default React.memo(AppModeDialog);
