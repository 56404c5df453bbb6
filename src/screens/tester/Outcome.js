import React from 'react';
import StatePanel from '../../components/StatePanel';
import useFormats from '../../hooks/useFormats';
import {REASONS} from '../../wording/Rules';
import {describeReturn, explainCause} from '../../wording/Verdicts';

const SHOWN = {tone: 'soft', icon: 'notifications-active'};

const Outcome = ({verdict, appLabel}) => {
  const formats = useFormats();
  const {isHidden, cause, returnsAt} = verdict;
  const {tone, icon} = isHidden ? REASONS[cause.kind] : SHOWN;
  const comeback = returnsAt
    ? ` It would come back ${describeReturn(returnsAt, formats)}.`
    : '';
  return (
    <StatePanel
      aria-live="polite"
      tone={tone}
      icon={icon}
      headline={isHidden ? 'It would be hidden' : 'It would show'}
      text={explainCause(cause, appLabel) + comeback}
    />
  );
};

export default React.memo(Outcome);
