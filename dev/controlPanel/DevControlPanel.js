import { AppText } from '@leeway/app/src/components/AppText';
import { Button } from '@leeway/app/src/components/Button';
import { createStylesHook } from '@leeway/app/src/theme/createStylesHook';
import { ScrollView } from 'react-native';

import { ControlGroup, OptionChips } from './ControlGroup';
import { useControlState } from './useControlState';

const PURCHASE_OUTCOME_LABELS = {
  success: 'Success',
  failure: 'Failure',
  cancelled: 'Cancelled',
  pending: 'Pending',
};
const HEALTH_LABELS = {
  sixWeeks: 'Six weeks',
  fixedDay: 'Fixed day',
  phoneOnly: 'No wearable',
  empty: 'Empty',
  denied: 'Health denied',
};
const PUSH_PERMISSION_LABELS = {
  undetermined: 'Not asked',
  granted: 'Granted',
  denied: 'Push denied',
};

/** onRelaunch restarts the app, so that it reads a changed permission or health dataset. */
export function DevControlPanel({ services, onRelaunch, onClose }) {
  const styles = useStyles();
  const { billing, healthSource, push } = services;
  const { state, refreshState } = useControlState(services);

  function changePurchaseOutcome(outcome) {
    billing.setPurchaseOutcome(outcome);
    refreshState();
  }

  function approvePendingPurchase() {
    billing.approvePendingPurchase();
    refreshState();
  }

  function changeHealthData(option) {
    if (option === 'denied') {
      healthSource.setAccess('denied');
    } else {
      healthSource.setAccess('granted');
      healthSource.setDataset(option);
    }
    refreshState();
    onRelaunch();
  }

  function changePushPermission(permission) {
    push.setPermission(permission);
    refreshState();
    onRelaunch();
  }

  function fireReminder() {
    push.fireReminder();
    onClose?.();
  }

  if (!state) {
    return null;
  }
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText variant="title">Development controls</AppText>
      <ControlGroup title="Latest sign-in code">
        <AppText selectable>
          {state.signInCode ? `${state.signInCode.code} for ${state.signInCode.email}` : 'None yet'}
        </AppText>
      </ControlGroup>
      <ControlGroup title="Purchase outcome">
        <OptionChips
          labels={PURCHASE_OUTCOME_LABELS}
          value={state.purchaseOutcome}
          onChange={changePurchaseOutcome}
        />
        {state.hasPendingPurchase && (
          <Button
            label="Approve the payment"
            variant="secondary"
            onPress={approvePendingPurchase}
          />
        )}
      </ControlGroup>
      <ControlGroup title="Health source">
        <OptionChips
          labels={HEALTH_LABELS}
          value={state.health.access === 'denied' ? 'denied' : state.health.datasetName}
          onChange={changeHealthData}
        />
      </ControlGroup>
      <ControlGroup title="Push permission">
        <OptionChips
          labels={PUSH_PERMISSION_LABELS}
          value={state.pushPermission}
          onChange={changePushPermission}
        />
        <Button
          label={`Fire a reminder (${state.reminderCount} scheduled)`}
          variant="secondary"
          disabled={state.reminderCount === 0}
          onPress={fireReminder}
        />
      </ControlGroup>
      {onClose && <Button label="Return to the app" onPress={onClose} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.lg },
}));
