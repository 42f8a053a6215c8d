import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

export function EmptyState({ icon, tone, title, hint, actionLabel, onAction, style }) {
  const styles = useStyles();

  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} size={64} isRound style={styles.icon} />
      <AppText variant="title" align="center" accessibilityRole="header">
        {title}
      </AppText>
      {hint ? (
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
      ) : null}
      {actionLabel ? <Button label={actionLabel} onPress={onAction} style={styles.action} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  icon: { marginBottom: spacing.xs, borderWidth: 1, borderColor: colors.divider },
  action: { minWidth: 208, maxWidth: '100%', marginTop: spacing.md },
}));
