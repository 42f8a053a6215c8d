import { Badge } from '../../../components/Badge';
import { describeScoreChange } from '../scoreTexts';

/** A drop uses the neutral tone, because a warning colour would add to the member's stress. */
export function ScoreChangeBadge({ change, style }) {
  if (change === null) {
    return null;
  }
  return (
    <Badge
      label={describeScoreChange(change)}
      tone={change > 0 ? 'success' : 'primary'}
      style={style}
    />
  );
}
