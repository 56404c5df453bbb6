import React from 'react';
import {useSelector} from 'react-redux';
import MessageDialog from '../../components/MessageDialog';
import useAction from '../../hooks/useAction';
import {deleteSchedule} from '../../store/edits/RuleEdits';
import {selectQuietSubjects} from '../../store/RuleViews';
import {listLabels} from '../../wording/Counts';
import {nameSchedule} from '../../wording/Rules';

const NAMED_APPS = 12;

const DeleteScheduleDialog = ({schedule, onClose}) => {
  const act = useAction();
  const isThis = ({id}) => id === schedule.id;
  const affected = useSelector(selectQuietSubjects).filter(each =>
    each.schedules.some(isThis),
  );
  const stranded = affected.filter(each =>
    each.schedules.every(other => isThis(other) || !other.enabled),
  );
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
