export const DEFAULT_REMINDERS = {
  morning: '07:30',
  day: '13:00',
  evening: '21:00',
  morningOn: true,
  dayOn: true,
  eveningOn: true,
};
