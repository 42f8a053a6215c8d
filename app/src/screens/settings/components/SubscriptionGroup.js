import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSelector } from 'react-redux';

import { selectAccessStatus } from '../../../store/entitlement/selectors';
import { useManageSubscription } from '../useManageSubscription';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const ACCESS_STATUS_LABELS = {
  active: 'Leeway Plus is active',
  unverified: 'Go online to confirm Leeway Plus',
  none: 'No active subscription',
};

export function SubscriptionGroup() {
  const navigation = useNavigation();
  const accessStatus = useSelector(selectAccessStatus);
  const manageSubscription = useManageSubscription();

  return (
    <SettingsGroup title="Subscription">
      {accessStatus === 'none' && (
        <SettingsRow
          icon={Sparkles}
          tone="accent"
          label="Get Leeway Plus"
          detail="Subscribe or restore"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <SettingsRow
        icon={CreditCard}
        tone="success"
        label="Manage subscription"
        detail={ACCESS_STATUS_LABELS[accessStatus]}
        trailingIcon={ExternalLink}
        onPress={manageSubscription}
      />
    </SettingsGroup>
  );
}
