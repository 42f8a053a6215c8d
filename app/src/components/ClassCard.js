import { TECHNIQUE_LABELS } from '@leeway/domain';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { TECHNIQUE_APPEARANCE } from '../theme/taxonomyAppearance';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { formatDuration } from './formatting';
import { getClassAccessibilityLabel } from './getClassAccessibilityLabel';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

export function ClassCard({
  videoClass,
  thumbnailUrl,
  coachName,
  isLocked = false,
  isFavourite = false,
  onPress,
  onToggleFavourite,
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { title, technique, durationSec } = videoClass;

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityLabel={getClassAccessibilityLabel({ videoClass, coachName, isLocked })}
        onPress={() => onPress(videoClass)}
        style={styles.card}
      >
        <Thumbnail url={thumbnailUrl} style={styles.artwork}>
          <Badge label={formatDuration(durationSec)} isOnMedia />
          <View style={styles.artworkBadges}>
            <Badge
              label={TECHNIQUE_LABELS[technique]}
              tone={TECHNIQUE_APPEARANCE[technique].tone}
            />
            {isLocked && <Badge icon={Lock} isOnMedia />}
          </View>
        </Thumbnail>
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={4} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            with {coachName}
          </AppText>
        </View>
      </Touchable>
      {/* A sibling of the card: a screen reader cannot focus a button nested in another. */}
      <Touchable
        accessibilityLabel={
          isFavourite ? `Remove ${title} from favourites` : `Add ${title} to favourites`
        }
        onPress={() => onToggleFavourite(videoClass)}
        style={styles.heartTarget}
      >
        <View style={styles.heart}>
          <Heart
            size={16}
            color={isFavourite ? colors.favourite : colors.onPrimary}
            fill={isFavourite ? colors.favourite : 'none'}
          />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow, spacing }) => ({
  container: { flex: 1 },
  card: {
    flexGrow: 1,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  artwork: {
    justifyContent: 'space-between',
    height: 140,
    padding: spacing.sm,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  artworkBadges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  details: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  title: { flexGrow: 1 },
  heartTarget: { position: 'absolute', top: 0, right: 0, padding: spacing.sm },
  heart: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.mediaScrim },
}));
