import { useIsFocused } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { selectAccessStatus, selectHasUnverifiedPayment } from '../../store/entitlement/selectors';
import { OffersView } from './components/OffersView';
import { PaywallFrame } from './components/PaywallFrame';
import { VerificationView } from './components/VerificationView';

export function PaywallScreen({ navigation, route }) {
  const destination = route.params?.destination;
  const accessStatus = useSelector(selectAccessStatus);
  const hasUnverifiedPayment = useSelector(selectHasUnverifiedPayment);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (accessStatus !== 'active' || !isFocused) {
      return;
    }
    if (destination) {
      navigation.replace(destination.name, destination.params);
    } else {
      navigation.goBack();
    }
  }, [accessStatus, destination, isFocused, navigation]);

  // Visible during the closing animation.
  if (accessStatus === 'active') {
    return (
      <PaywallFrame>
        <EmptyState icon={BadgeCheck} tone="success" title="You have Leeway Plus" />
      </PaywallFrame>
    );
  }
  if (hasUnverifiedPayment) {
    return (
      <VerificationView
        icon={BadgeCheck}
        tone="success"
        title="Your payment went through"
        hint="We couldn’t switch on Leeway Plus just yet. We’ll keep trying, and you won’t be charged twice."
      />
    );
  }
  if (accessStatus === 'unverified') {
    return (
      <VerificationView
        icon={WifiOff}
        title="Reconnect to carry on"
        hint="Leeway needs to go online for a moment to confirm your subscription. You don’t need to buy it again."
      />
    );
  }
  return <OffersView destination={destination} />;
}
