import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GradientView } from '../../../components/GradientView';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

export function QuickHelpButton({ title, description, icon: Icon, gradient, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.button}
    >
      <GradientView gradient={gradient} style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon size={22} color={colors.onPrimary} />
        </View>
        <View style={styles.text}>
          <AppText variant="button" color="onPrimary">
            {title}
          </AppText>
          <AppText variant="caption" color="onPrimary">
            {description}
          </AppText>
        </View>
      </GradientView>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  button: { flexGrow: 1, maxWidth: '100%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  iconCircle: { padding: 9, borderRadius: radius.pill, backgroundColor: colors.onPrimaryOverlay },
  text: { flexShrink: 1 },
}));
