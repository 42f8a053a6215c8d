export function ScoreCard() {
  return null;
}
