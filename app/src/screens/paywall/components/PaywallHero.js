import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Thumbnail } from '../../../components/Thumbnail';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/createStylesHook';
import { selectArtworkPaths, selectBlockedItem } from '../selectors';

export function PaywallHero({ destination, hasArtwork }) {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const blockedItem = useSelector((state) => selectBlockedItem(state, destination));
  const artworkPaths = useSelector((state) => selectArtworkPaths(state, destination));
  const positionStyles = [styles.center, styles.left, styles.right];

  return (
    <View style={styles.hero}>
      {hasArtwork && (
        <View style={styles.artworkGroup}>
          {artworkPaths.map((thumbPath, index) => (
            <Thumbnail
              key={thumbPath}
              url={getMediaUrl(apiUrl, thumbPath)}
              style={[styles.artwork, positionStyles[index]]}
            />
          ))}
        </View>
      )}
      <AppText variant="headline" align="center" accessibilityRole="header">
        Unlock all of Leeway
      </AppText>
      {blockedItem && <AppText align="center">Starting with “{blockedItem.title}”</AppText>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  hero: { flexGrow: 1, justifyContent: 'center' },
  artworkGroup: { alignItems: 'center', height: 120, marginBottom: spacing.md },
  artwork: {
    position: 'absolute',
    width: 120,
    height: 120,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radius.dialog,
    backgroundColor: colors.divider,
  },
  center: { zIndex: 1 },
  left: {
    transform: [{ translateX: -88 }, { translateY: 6 }, { rotate: '-9deg' }, { scale: 0.8 }],
  },
  right: { transform: [{ translateX: 88 }, { translateY: 6 }, { rotate: '9deg' }, { scale: 0.8 }] },
}));
