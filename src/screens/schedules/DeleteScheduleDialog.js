import React from 'react';
import {useSelector} from 'react-redux';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {isSilencedBy, lacksSchedule} from '../../rules/AppRules';
import {deleteSchedule} from '../../store/edits/RuleEdits';
import {selectListedRules} from '../../store/phone/Apps';
import {selectSchedules} from '../../store/Selectors';
import {listLabels} from '../../wording/Counts';
import {nameSchedule} from '../../wording/Rules';

const NAMED_APPS = 12;

const DeleteScheduleDialog = ({schedule, onClose}) => {
  const act = useAction();
  const others = useSelector(selectSchedules).filter(
    ({id}) => id !== schedule.id,
  );
  const affected = useSelector(selectListedRules).filter(rule =>
    isSilencedBy(rule, schedule),
  );
  const stranded = affected.filter(rule => lacksSchedule(rule, others));
  const message = [
    affected.length > 0
      ? `It will no longer silence ${listLabels(affected, NAMED_APPS)}.`
      : 'No app follows it.',
    stranded.length > 0 &&
      `That leaves ${listLabels(stranded, NAMED_APPS)} with no Quiet Hours.`,
  ];
  return (
    <MessageDialog
      isDestructive
      title={`Delete “${nameSchedule(schedule)}”?`}
      message={message.filter(Boolean).join(' ')}
      confirmLabel="Delete"
      onConfirm={() => act(deleteSchedule(schedule.id))}
      onClose={onClose}
    />
  );
};

export default React.memo(DeleteScheduleDialog);
