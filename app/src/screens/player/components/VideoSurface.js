import { VideoView } from 'expo-video';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Thumbnail } from '../../../components/Thumbnail';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { usePlaybackState } from '../usePlayback';

/** Fills its parent with the video, or with the image at posterPath when that is set. */
export function VideoSurface({ playback, posterPath }) {
  const { apiUrl } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const player = usePlaybackState(playback, (state) => state.player);
  const isLoading = usePlaybackState(playback, ({ status }) => status === 'loading');

  if (posterPath) {
    return <Thumbnail url={getMediaUrl(apiUrl, posterPath)} style={styles.poster} />;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.surface]}>
      <View aria-hidden style={styles.frame}>
        {player && (
          <VideoView
            player={player}
            contentFit="contain"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            surfaceType="textureView"
            style={styles.video}
          />
        )}
      </View>
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityRole="progressbar"
          accessibilityLabel="Loading the class"
          size="large"
          color={colors.onPrimary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  // The failure sheet covers the rest of the screen.
  poster: { position: 'absolute', top: 0, width: '100%', height: '75%' },
  surface: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A 9:16 frame of full height covers a phone's screen. A portrait video fills the frame, and a
  // landscape one is letterboxed in it, where contentFit="cover" would crop three quarters of it.
  frame: { height: '100%', aspectRatio: 9 / 16 },
  video: { width: '100%', height: '100%' },
  spinner: {
    position: 'absolute',
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaScrim,
  },
}));
