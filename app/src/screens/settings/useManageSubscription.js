import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../adapters/toast';
import { openSubscriptionManagement } from '../../store/entitlement/thunks';

/** Returns a press handler that opens the store's subscription page and reports a failure. */
export function useManageSubscription() {
  const dispatch = useDispatch();

  return () =>
    dispatch(openSubscriptionManagement()).catch((error) => showErrorToast(error.message));
}
