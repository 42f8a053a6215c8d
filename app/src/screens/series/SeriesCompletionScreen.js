export function SeriesCompletionScreen() {
  return null;
}
