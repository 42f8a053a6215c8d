import { Switch, View } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

/** The platform's switch is about 30 points high, so a full-size target handles its presses. */
export function SettingsSwitch({ label, value, disabled, onValueChange }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.onPrimary}
          ios_backgroundColor={colors.controlBorder}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ minTargetSize }) => ({
  target: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: minTargetSize,
    minHeight: minTargetSize,
  },
  indicator: { pointerEvents: 'none' },
}));
