import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';

/** Decorative: the parent control reports the checked state. */
export function SelectionIndicator({ isSelected, style }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator, style]}>
      {isSelected && <Check size={14} color={colors.surface} strokeWidth={3.5} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  indicator: {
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
