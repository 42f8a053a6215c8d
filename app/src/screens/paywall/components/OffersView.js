import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { useCheckout } from '../useCheckout';
import { usePlans } from '../usePlans';
import { BenefitList } from './BenefitList';
import { PaywallFrame } from './PaywallFrame';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';

// A shorter safe area drops the artwork and lists the plans first, so that both prices are in view.
const MIN_FULL_LAYOUT_HEIGHT = 750;

export function OffersView({ destination }) {
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const insets = useSafeAreaInsets();
  const safeAreaHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const isCompact = isTextLarge || safeAreaHeight < MIN_FULL_LAYOUT_HEIGHT;
  const { plans, reloadPlans } = usePlans();
  const { runningAction, notice, buyPlan, restorePurchase } = useCheckout();
  const [selectedProductId, setSelectedProductId] = useState(null);
  const selectedPlan =
    plans?.find(({ productId }) => productId === selectedProductId) ?? plans?.[0];
  const isBusy = runningAction !== null;

  const actions = (
    <View style={styles.actions}>
      {notice && <Notice {...notice} style={styles.notice} />}
      <AppText variant="caption" color="textBody" align="center" style={styles.renewalNote}>
        Renews automatically until you cancel
      </AppText>
      <Button
        label={
          selectedPlan ? `Buy for ${selectedPlan.displayPrice} a ${selectedPlan.period}` : 'Buy'
        }
        isLoading={runningAction === 'purchase'}
        disabled={isBusy || !selectedPlan}
        onPress={() => buyPlan(selectedPlan)}
      />
      <Button
        label="Restore purchase"
        variant="text"
        isLoading={runningAction === 'restore'}
        disabled={isBusy}
        onPress={restorePurchase}
      />
    </View>
  );

  // With large text, pinned actions would leave no room for the content.
  return (
    <PaywallFrame footer={!isTextLarge && actions}>
      <PaywallHero destination={destination} hasArtwork={!isCompact} />
      {!isCompact && <BenefitList />}
      <PlanPicker
        plans={plans}
        selectedPlan={selectedPlan}
        disabled={isBusy}
        onSelect={setSelectedProductId}
        onRetry={reloadPlans}
      />
      {isCompact && <BenefitList />}
      {isTextLarge && actions}
      <RenewalTerms />
    </PaywallFrame>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
  notice: { marginBottom: spacing.xs },
  renewalNote: { marginBottom: spacing.xs },
}));
