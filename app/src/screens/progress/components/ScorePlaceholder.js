import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';

/** placeholder is the result of useScorePlaceholder. */
export function ScorePlaceholder({ placeholder, style }) {
  return placeholder.isLoading ? (
    <LoadingState label={placeholder.hint} style={style} />
  ) : (
    <EmptyState {...placeholder} style={style} />
  );
}
