import React from 'react';
import {useSelector} from 'react-redux';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import {MODE} from '../../Constants';
import {choiceOf} from '../../rules/AppRules';
import {selectRuleOf} from '../../store/phone/Apps';
import {selectModeOfPart, selectWiderChoice} from '../../store/RuleViews';
import {formatNumber, joinNotes} from '../../wording/Counts';
import {PART_MODES} from '../../wording/Parts';
import PackageIcon from '../common/PackageIcon';

/** A chat, or an app's other notifications. A tap and a choice give it a rule. */
const ShowingRow = ({
  packageName,
  appLabel,
  profile,
  part,
  label,
  count,
  onPress,
}) => {
  const mode = useSelector(state => {
    const rule = selectRuleOf(state, packageName);
    const own =
      part &&
      (selectModeOfPart(state, part) ?? selectWiderChoice(state, part)?.mode);
    return choiceOf({...rule, mode: own ?? rule.mode});
  });
  const notes = [
    label !== appLabel && appLabel,
    profile && 'Work',
    mode !== MODE.ALLOW && PART_MODES[mode].label,
  ];
  return (
    <Row
      testID="showing"
      lines={1}
      leading={<PackageIcon packageName={packageName} label={appLabel} />}
      title={label}
      detail={joinNotes(...notes)}
      trailing={<Figure>{formatNumber(count)}</Figure>}
      onPress={onPress}
    />
  );
};

export default React.memo(ShowingRow);
