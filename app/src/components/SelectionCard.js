import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** A checkbox by default; pass accessibilityRole="radio" for a single choice. */
export function SelectionCard({
  title,
  description,
  icon,
  artwork,
  tone = 'primary',
  isSelected,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <Touchable
      accessibilityRole="checkbox"
      accessibilityLabel={description ? `${title}, ${description}` : title}
      aria-checked={isSelected}
      style={[
        styles.card,
        isSelected && { borderColor: foreground, backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      {icon ? <IconTile icon={icon} tone={tone} size={56} isOnTint={isSelected} /> : artwork}
      <View style={styles.text}>
        <AppText variant="button">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="textBody">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.indicator,
          isSelected && { borderColor: foreground, backgroundColor: foreground },
        ]}
      >
        {isSelected && <Check size={14} color={colors.surface} strokeWidth={3.5} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow, spacing }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  text: { gap: 2 },
  indicator: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
  },
}));
