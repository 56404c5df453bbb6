export const createReminder = ({state, listen}) => ({
  askPermission: () => {
    state.reminder.timesAsked += 1;
  },
  schedule: endsAt => {
    state.reminder.alarmAt = endsAt;
  },
  cancel: () => {
    state.reminder.alarmAt = null;
  },
  onOpened: listen('reminderOpened'),
});
