import { CONCERN_LABELS } from '@leeway/domain';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Target from 'lucide-react-native/icons/target';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useSelector } from 'react-redux';

import { selectHealthAccess } from '../../../store/health/selectors';
import { selectChosenCoach, selectProfile } from '../../../store/profile/selectors';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const MAX_LISTED_CONCERNS = 2;

const HEALTH_ACCESS_LABELS = {
  notRequested: 'Not connected',
  skipped: 'Not connected',
  granted: 'Connected',
  denied: 'Access is off. Tap to reconnect',
  updateRequired: 'Health Connect needs an update',
  unavailable: 'Not available on this phone',
};

function summarizeConcerns(concerns) {
  const labels = concerns.slice(0, MAX_LISTED_CONCERNS).map((concern) => CONCERN_LABELS[concern]);
  const remainingCount = concerns.length - labels.length;
  return labels.join(', ') + (remainingCount > 0 ? ` and ${remainingCount} more` : '');
}

export function PersonalisationGroup() {
  const navigation = useNavigation();
  const { concerns } = useSelector(selectProfile);
  const coach = useSelector(selectChosenCoach);
  const healthAccess = useSelector(selectHealthAccess);

  return (
    <SettingsGroup title="About you">
      <SettingsRow
        icon={Target}
        tone="teal"
        label="Concerns and causes"
        detail={summarizeConcerns(concerns)}
        onPress={() => navigation.navigate('ConcernsEditor')}
      />
      <SettingsRow
        icon={UsersRound}
        label="Coach"
        detail={coach?.name}
        onPress={() => navigation.navigate('Coach')}
      />
      <SettingsRow
        icon={HeartPulse}
        tone="rose"
        label="Health data"
        detail={HEALTH_ACCESS_LABELS[healthAccess]}
        onPress={() => navigation.navigate('HealthPermission')}
      />
    </SettingsGroup>
  );
}
