import Slider from '@react-native-community/slider';
import { secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';
import { usePlaybackState } from '../usePlayback';

const SEEK_OFFSET_SEC_BY_ACTION = { increment: 5, decrement: -5 };
const ACCESSIBILITY_ACTIONS = Object.keys(SEEK_OFFSET_SEC_BY_ACTION).map((name) => ({ name }));

function TimeLabel({ timeSec }) {
  const styles = useStyles();
  const seconds = String(Math.floor(timeSec % secondsInMinute)).padStart(2, '0');

  return (
    <AppText variant="caption" color="onPrimary" maxFontSizeMultiplier={1.3} style={styles.time}>
      {`${Math.floor(timeSec / secondsInMinute)}:${seconds}`}
    </AppText>
  );
}

export function Scrubber({ playback, durationSec }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const positionSec = usePlaybackState(playback, (state) => state.positionSec);
  // { startSec, currentSec } during a drag, when a changing `value` would move the thumb back.
  const [drag, setDrag] = useState(null);

  function seekTo(targetSec) {
    playback.seek(Math.min(Math.max(targetSec, 0), durationSec));
    setDrag(null);
  }

  // A screen reader's adjustment does not call onSlidingComplete, so the wrapper handles it.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel="Position"
      aria-valuetext={`${Math.floor(positionSec)} of ${durationSec} seconds`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekTo(positionSec + SEEK_OFFSET_SEC_BY_ACTION[nativeEvent.actionName])
      }
      style={styles.scrubber}
    >
      <TimeLabel timeSec={drag?.currentSec ?? positionSec} />
      <View aria-hidden style={styles.track}>
        <Slider
          testID="scrubber-slider"
          value={drag?.startSec ?? positionSec}
          maximumValue={durationSec}
          tapToSeek
          minimumTrackTintColor={colors.onPrimary}
          maximumTrackTintColor={colors.onPrimaryTrack}
          thumbTintColor={colors.onPrimary}
          thumbSize={16}
          onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
          onValueChange={(currentSec) => setDrag((state) => state && { ...state, currentSec })}
          onSlidingComplete={seekTo}
          style={styles.slider}
        />
      </View>
      <TimeLabel timeSec={durationSec} />
    </View>
  );
}

const useStyles = createStylesHook(({ minTargetSize, spacing }) => ({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1 },
  slider: { height: minTargetSize },
  time: { fontVariant: ['tabular-nums'] },
}));
