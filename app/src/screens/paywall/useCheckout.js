import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../components/useAnnouncement';
import { purchaseSubscription, restoreSubscription } from '../../store/entitlement/purchaseThunks';
import { selectIsPurchaseInProgress } from '../../store/entitlement/selectors';

// 'subscribed' closes the Paywall. 'cancelled' and 'skipped' are silent.
const NOTICES_BY_OUTCOME = {
  pending: {
    tone: 'primary',
    message: 'Your purchase is pending. Leeway Plus starts as soon as the store approves it.',
  },
  notFound: {
    tone: 'warning',
    message: 'There’s no active subscription on this phone’s store account.',
  },
  refused: {
    tone: 'error',
    message:
      'The store couldn’t confirm an active subscription. Try Restore purchase in a few minutes.',
  },
  unreachable: {
    tone: 'error',
    message:
      'We couldn’t reach Leeway, so nothing was charged. Check your connection and try again.',
  },
};

/** runningAction is 'purchase', 'restore' or null. notice holds the props of a Notice, or null. */
export function useCheckout() {
  const dispatch = useDispatch();
  // A purchase continues when the Paywall is closed, and the Paywall can be opened again meanwhile.
  const isPurchaseInProgress = useSelector(selectIsPurchaseInProgress);
  const [runningAction, setRunningAction] = useState(null);
  const [notice, setNotice] = useState(null);
  useAnnouncement(notice?.message);

  async function runAction(actionName, thunk) {
    setRunningAction(actionName);
    setNotice(null);
    try {
      setNotice(NOTICES_BY_OUTCOME[await dispatch(thunk)] ?? null);
    } catch (error) {
      setNotice({ tone: 'error', message: error.message });
    }
    setRunningAction(null);
  }

  return {
    runningAction: isPurchaseInProgress ? 'purchase' : runningAction,
    notice,
    buyPlan: (plan) => runAction('purchase', purchaseSubscription(plan.productId)),
    restorePurchase: () => runAction('restore', restoreSubscription()),
  };
}
