import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

/** A card that is a checkbox by default; pass accessibilityRole="radio" for a single choice. */
export function SelectionFrame({ isSelected, style, children, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      style={[styles.frame, isSelected && styles.selectedFrame, style]}
      {...touchableProps}
    >
      {children}
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <Check size={14} color={colors.surface} strokeWidth={3.5} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadow, spacing }) => ({
  frame: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  selectedFrame: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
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
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
