import { getCaptionText } from '@leeway/domain';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { TextLink } from '../../../components/TextLink';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useCues } from '../useCues';
import { usePlaybackState } from '../usePlayback';

/** At a larger scale, a long cue pushes the controls off a 568-high screen. */
const MAX_FONT_SCALE = 1.6;

export function Caption({ playback, captionsPath }) {
  const styles = useStyles();
  const { cues, hasFailed, retryLoading } = useCues(captionsPath);
  const text = usePlaybackState(playback, ({ positionSec }) => getCaptionText(cues, positionSec));

  useAnnouncement(text);

  if (hasFailed) {
    return (
      <TextLink
        label="Captions couldn’t load. Try again"
        color="onPrimary"
        accessibilityRole="button"
        onPress={retryLoading}
        style={styles.caption}
      />
    );
  }
  if (!text) return null;
  return (
    <View style={styles.caption}>
      <AppText
        variant="bodyStrong"
        color="onPrimary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  caption: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.mediaPanel,
  },
}));
