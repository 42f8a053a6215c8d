export function SeriesDetailScreen() {
  return null;
}
