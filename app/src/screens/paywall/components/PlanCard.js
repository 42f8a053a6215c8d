import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { SelectionIndicator } from '../../../components/SelectionIndicator';
import { createStylesHook } from '../../../theme/createStylesHook';

export const PLAN_CARD_MIN_HEIGHT = 60;

export function PlanCard({ plan, isSelected, disabled, onPress }) {
  const styles = useStyles();
  const saving = plan.savingPercent > 0 ? `Save ${plan.savingPercent}%` : null;
  const labelParts = [plan.name, `${plan.displayPrice} a ${plan.period}`, saving];

  return (
    <Card
      accessibilityRole="radio"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <SelectionIndicator isSelected={isSelected} />
      <View style={styles.content}>
        <View style={styles.name}>
          <AppText variant="button">{plan.name}</AppText>
          {saving && <Badge label={saving} tone="success" style={styles.badge} />}
        </View>
        <AppText variant="title">
          {plan.displayPrice}
          <AppText variant="caption" color="textBody">{` a ${plan.period}`}</AppText>
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: PLAN_CARD_MIN_HEIGHT,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  badge: { alignSelf: 'center', borderWidth: 1, borderColor: colors.success },
}));
