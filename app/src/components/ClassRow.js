import { TECHNIQUE_LABELS } from '@leeway/domain';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Card } from './Card';
import { formatDuration } from './formatting';
import { getClassAccessibilityLabel } from './getClassAccessibilityLabel';
import { Thumbnail } from './Thumbnail';

export function ClassRow({
  videoClass,
  thumbnailUrl,
  coachName,
  reason,
  isLocked = false,
  onPress,
}) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const details = [
    formatDuration(videoClass.durationSec),
    TECHNIQUE_LABELS[videoClass.technique],
    coachName,
  ];
  const accessBadge = (
    <Badge icon={isLocked ? Lock : Play} isOnMedia={isLocked} style={styles.badge} />
  );

  return (
    <Card
      accessibilityLabel={getClassAccessibilityLabel({ videoClass, coachName, reason, isLocked })}
      onPress={() => onPress(videoClass)}
      style={styles.row}
    >
      {!isTextLarge && (
        <Thumbnail url={thumbnailUrl} style={styles.artwork}>
          {accessBadge}
        </Thumbnail>
      )}
      <View style={styles.details}>
        {reason ? (
          <AppText variant="caption" color="primary">
            {reason}
          </AppText>
        ) : null}
        <AppText variant="bodyStrong">{videoClass.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {isTextLarge && accessBadge}
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  artwork: {
    justifyContent: 'flex-end',
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  badge: { alignSelf: 'flex-end' },
  details: { flex: 1, gap: 2 },
}));
