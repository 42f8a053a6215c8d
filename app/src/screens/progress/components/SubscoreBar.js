import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { useTheme } from '../../../theme/useTheme';
import { SUBSCORE_APPEARANCE } from '../subscoreAppearance';

/** name is 'sleep', 'stress' or 'activity'; value is from 0 to 100, or null. */
export function SubscoreBar({ name, value }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const { label, icon, tone } = SUBSCORE_APPEARANCE[name];
  const hasValue = value !== null;

  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${hasValue ? `${value} out of 100` : 'no score yet'}`}
      style={styles.row}
    >
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText
            variant={hasValue ? 'button' : 'caption'}
            color={hasValue ? tone : 'textSecondary'}
          >
            {hasValue ? value : 'No score yet'}
          </AppText>
        </View>
        <View style={styles.track}>
          {hasValue && (
            <View style={[styles.fill, { width: `${value}%`, backgroundColor: colors[tone] }]} />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.divider },
  fill: { flex: 1, borderRadius: radius.pill },
}));
