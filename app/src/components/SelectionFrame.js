import { createStylesHook } from '../theme/createStylesHook';
import { SelectionIndicator } from './SelectionIndicator';
import { Touchable } from './Touchable';

/** A card that is a checkbox by default; pass accessibilityRole="radio" for a single choice. */
export function SelectionFrame({ isSelected, style, children, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      style={[styles.frame, isSelected && styles.selectedFrame, style]}
      {...touchableProps}
    >
      {children}
      <SelectionIndicator isSelected={isSelected} style={styles.indicator} />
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
  indicator: { position: 'absolute', top: spacing.md, right: spacing.md },
}));
