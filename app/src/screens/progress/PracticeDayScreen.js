export function PracticeDayScreen() {
  return null;
}
