import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { LoadingState } from '../../../components/LoadingState';
import { selectIsOnline } from '../../../store/device/selectors';
import { syncEntitlement } from '../../../store/entitlement/thunks';
import { PaywallFrame } from './PaywallFrame';
import { VerificationView } from './VerificationView';

/** The Paywall for an Entitlement too old to trust. It asks to reconnect only if a refresh fails. */
export function ReconnectView() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [isRefreshing, setIsRefreshing] = useState(true);

  useEffect(() => {
    dispatch(syncEntitlement()).then(() => setIsRefreshing(false));
  }, [dispatch]);

  if (isRefreshing && isOnline) {
    return (
      <PaywallFrame>
        <LoadingState label="Checking your subscription" />
      </PaywallFrame>
    );
  }
  return (
    <VerificationView
      icon={WifiOff}
      title="Reconnect to carry on"
      hint="Leeway needs to go online for a moment to confirm your subscription. You don’t need to buy it again."
    />
  );
}
