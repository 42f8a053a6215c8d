export function ScoreDetailsScreen() {
  return null;
}
