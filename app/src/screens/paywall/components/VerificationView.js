import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../../adapters/toast';
import { Button } from '../../../components/Button';
import { CalmNowOffer } from '../../../components/CalmNowOffer';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { syncEntitlement } from '../../../store/entitlement/thunks';
import { PaywallFrame } from './PaywallFrame';

/** The Paywall for a member who has paid. It offers another attempt at verification, and no plans. */
export function VerificationView({ icon, tone, title, hint }) {
  const dispatch = useDispatch();
  const [isRetrying, setIsRetrying] = useState(false);
  useAnnouncement(title);

  async function retryVerification() {
    setIsRetrying(true);
    const isSynced = await dispatch(syncEntitlement());
    setIsRetrying(false);
    if (!isSynced) {
      showErrorToast('We still can’t confirm it. Check your connection, or try again soon.');
    }
  }

  return (
    <PaywallFrame
      footer={<Button label="Try again" isLoading={isRetrying} onPress={retryVerification} />}
    >
      <EmptyState icon={icon} tone={tone} title={title} hint={hint} />
      <CalmNowOffer />
    </PaywallFrame>
  );
}
