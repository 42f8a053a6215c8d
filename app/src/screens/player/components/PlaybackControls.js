import Captions from 'lucide-react-native/icons/captions';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { CrisisLine } from '../../../components/CrisisLine';
import { IconButton } from '../../../components/IconButton';
import { KeepAwake } from '../../../components/KeepAwake';
import { selectAreCaptionsOn } from '../../../store/playback/selectors';
import { captionsToggled } from '../../../store/playback/slice';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { usePlaybackState } from '../usePlayback';
import { Caption } from './Caption';
import { Scrubber } from './Scrubber';

export function PlaybackControls({ playback, videoClass, hasCrisisLine }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { spacing } = useTheme();
  const styles = useStyles();
  const areCaptionsOn = useSelector(selectAreCaptionsOn);
  const isPaused = usePlaybackState(playback, (state) => state.isPaused);
  const { captionsPath, durationSec } = videoClass;

  return (
    <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {!isPaused && <KeepAwake />}
      {captionsPath && areCaptionsOn && <Caption playback={playback} captionsPath={captionsPath} />}
      <View style={styles.panel}>
        <View style={styles.transport}>
          <IconButton
            icon={isPaused ? Play : Pause}
            label={isPaused ? 'Play' : 'Pause'}
            variant="onPrimary"
            isFilled
            onPress={isPaused ? playback.play : playback.pause}
          />
          <Scrubber playback={playback} durationSec={durationSec} />
          {captionsPath && (
            <IconButton
              icon={areCaptionsOn ? Captions : CaptionsOff}
              label="Captions"
              accessibilityRole="switch"
              aria-checked={areCaptionsOn}
              variant="onPrimary"
              onPress={() => dispatch(captionsToggled())}
            />
          )}
        </View>
        {hasCrisisLine && <CrisisLine isOnDark />}
        <AppText variant="caption" color="onPlayerMuted" align="center" maxFontSizeMultiplier={1.3}>
          Leeway is not a medical service.
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  panel: { padding: spacing.sm, borderRadius: radius.dialog, backgroundColor: colors.mediaPanel },
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
