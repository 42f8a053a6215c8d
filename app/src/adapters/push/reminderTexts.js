/** Visible on the lock screen, so it names no class, concern or cause. */
export const REMINDER_TEXTS = {
  morning: { title: 'Good morning', body: 'Start the day with a minute for yourself.' },
  day: { title: 'Time for a pause?', body: 'A short class is ready when you are.' },
  evening: { title: 'Time to wind down', body: 'Take a minute to close the day.' },
};
