import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../components/formatting';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

const APPEARANCE_BY_STATUS = {
  completed: { label: 'Completed', labelColor: 'success', Icon: Check, iconColor: 'surface' },
  next: { label: 'Up next', labelColor: 'primary', Icon: Play, iconColor: 'surface' },
  locked: { label: 'Locked', labelColor: 'textSecondary', Icon: Lock, iconColor: 'textSecondary' },
};

export function SeriesDayRow({ dayNumber, videoClass, status, onPlay }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, labelColor, Icon, iconColor } = APPEARANCE_BY_STATUS[status];
  const rowProps = {
    accessibilityLabel: `Day ${dayNumber}, ${label}, ${videoClass.title}, ${videoClass.durationSec} seconds`,
    style: [styles.row, status === 'next' && styles.nextRow],
  };
  const content = (
    <>
      <View style={[styles.marker, styles[status]]}>
        <Icon size={18} color={colors[iconColor]} strokeWidth={2.5} />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color={labelColor}>
          Day {dayNumber} · {label} · {formatDuration(videoClass.durationSec)}
        </AppText>
        <AppText variant="bodyStrong" color={status === 'locked' ? 'textSecondary' : 'textPrimary'}>
          {videoClass.title}
        </AppText>
      </View>
    </>
  );

  // A disabled Touchable would dim the title below the minimum text contrast.
  return status === 'locked' ? (
    <View accessible accessibilityRole="button" aria-disabled {...rowProps}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => onPlay(dayNumber)} {...rowProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  nextRow: { backgroundColor: colors.primaryContainer },
  marker: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40 },
  completed: { borderRadius: radius.pill, backgroundColor: colors.success },
  next: { borderRadius: radius.control, backgroundColor: colors.primary },
  locked: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
}));
