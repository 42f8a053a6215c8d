export function CoachPickerScreen() {
  return null;
}
