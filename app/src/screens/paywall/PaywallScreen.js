import { useIsFocused } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { selectAccessStatus, selectHasUnverifiedPayment } from '../../store/entitlement/selectors';
import { OffersView } from './components/OffersView';
import { PaywallFrame } from './components/PaywallFrame';
import { ReconnectView } from './components/ReconnectView';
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
    return <ReconnectView />;
  }
  return <OffersView destination={destination} />;
}
