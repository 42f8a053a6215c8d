export function ReminderPermissionCard() {
  return null;
}
