import React from 'react';
import StatePanel from '../../components/StatePanel';
import useFormats from '../../hooks/useFormats';
import {REASONS} from '../../wording/Rules';
import {explainVerdict} from '../../wording/Verdicts';

const SHOWN = {tone: 'soft', icon: 'notifications-active'};

const Outcome = ({verdict, appLabel}) => {
  const formats = useFormats();
  const {isHidden, step, returnsAt} = verdict;
  const {tone, icon} = isHidden ? REASONS[step] : SHOWN;
  const comeback = returnsAt
    ? ` It would come back at ${formats.moment(returnsAt)}.`
    : '';
  return (
    <StatePanel
      aria-live="polite"
      tone={tone}
      icon={icon}
      headline={isHidden ? 'It would be hidden' : 'It would show'}
      text={explainVerdict(verdict, appLabel) + comeback}
    />
  );
};

export default React.memo(Outcome);
