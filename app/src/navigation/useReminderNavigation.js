export function useReminderNavigation() {}
