export function SeriesListScreen() {
  return null;
}
