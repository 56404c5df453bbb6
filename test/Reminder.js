export const createReminder = ({state, listen}) => ({
  askPermission: () => {
    state.reminder.timesAsked += 1;
  },
  isAllowed: () => state.reminder.isAllowed,
  schedule: endsAt => {
    state.reminder.alarmAt = endsAt;
  },
  cancel: () => {
    Object.assign(state.reminder, {alarmAt: null, isShowing: false});
  },
  onOpened: listen('reminderOpened'),
});
