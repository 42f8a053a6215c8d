import { TECHNIQUE_LABELS } from '@leeway/domain';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { AppText } from './AppText';
import { Card } from './Card';
import { formatDuration } from './formatting';
import { getClassAccessibilityLabel } from './getClassAccessibilityLabel';
import { IconTile } from './IconTile';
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

  return (
    <Card
      accessibilityLabel={getClassAccessibilityLabel({ videoClass, coachName, reason, isLocked })}
      onPress={() => onPress(videoClass)}
      style={styles.row}
    >
      {!isTextLarge && <Thumbnail url={thumbnailUrl} style={styles.artwork} />}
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
      <IconTile
        icon={isLocked ? Lock : Play}
        tone={isLocked ? 'accent' : 'primary'}
        size={32}
        isRound
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  artwork: { width: 72, height: 72, borderRadius: radius.control },
  details: { flex: 1, gap: 2 },
}));
