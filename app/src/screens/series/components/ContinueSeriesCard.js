export function ContinueSeriesCard() {
  return null;
}
