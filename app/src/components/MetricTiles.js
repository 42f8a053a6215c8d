import { View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

/** metrics is an array of { value, label, icon, tone }; icon and tone are optional. */
export function MetricTiles({ metrics, style }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <View style={[styles.tiles, !isTextLarge && styles.row, style]}>
      {metrics.map((metric) => (
        <MetricTile key={metric.label} {...metric} style={!isTextLarge && styles.column} />
      ))}
    </View>
  );
}

function MetricTile({ value, label, icon: Icon, tone = 'primary', style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.tile, { backgroundColor: background }, style]}
    >
      <View style={styles.valueRow}>
        {Icon && <Icon size={20} color={foreground} />}
        <AppText variant="headline" color={tone}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="textBody" align="center">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  tiles: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  tile: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
