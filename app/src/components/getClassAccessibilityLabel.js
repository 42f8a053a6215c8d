import { TECHNIQUE_LABELS } from '@leeway/domain';

export function getClassAccessibilityLabel({ videoClass, coachName, reason, isLocked }) {
  const parts = [
    videoClass.title,
    reason,
    TECHNIQUE_LABELS[videoClass.technique],
    `${videoClass.durationSec} seconds`,
    coachName && `with ${coachName}`,
    isLocked && 'locked',
  ];
  return parts.filter(Boolean).join(', ');
}
