import { isAnyOf } from '@reduxjs/toolkit';

import { selectIsSignedIn } from '../account/selectors';
import { selectIsOnline } from '../device/selectors';
import { syncStarted } from '../lifecycle';
import { purchaseRecoveryRequested } from './slice';
import { syncEntitlement } from './thunks';

const RETRY_DELAY_MS = 30_000;

export function startEntitlementEffects({ store, services, startListening }) {
  startListening({
    matcher: isAnyOf(syncStarted, purchaseRecoveryRequested),
    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      while (selectIsSignedIn(getState()) && selectIsOnline(getState())) {
        const isSynced = await dispatch(syncEntitlement());
        if (isSynced) {
          return;
        }
        await delay(RETRY_DELAY_MS);
      }
    },
  });

  return services.billing.addPurchaseListener(() => store.dispatch(purchaseRecoveryRequested()));
}
