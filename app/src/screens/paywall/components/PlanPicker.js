import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { selectIsOnline } from '../../../store/device/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { PLAN_CARD_MIN_HEIGHT, PlanCard } from './PlanCard';

export function PlanPicker({ plans, selectedPlan, disabled, onSelect, onRetry }) {
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline && !selectedPlan) {
    return <Notice icon={WifiOff} title="You’re offline" message="Connect to see the prices." />;
  }
  if (!plans) {
    return <LoadingState label="Loading prices" style={styles.loading} />;
  }
  if (plans.length === 0) {
    return (
      <Notice
        tone="warning"
        title="The prices couldn’t load"
        message="Check your connection, and that you’re signed in to your phone’s app store."
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }
  return (
    <View accessibilityRole="radiogroup" style={styles.plans}>
      {plans.map((plan) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          isSelected={plan === selectedPlan}
          disabled={disabled}
          onPress={() => onSelect(plan.productId)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  plans: { gap: spacing.sm },
  // As tall as the two plans, so that nothing moves when the prices arrive.
  loading: { flexGrow: 0, minHeight: 2 * PLAN_CARD_MIN_HEIGHT + spacing.sm },
}));
