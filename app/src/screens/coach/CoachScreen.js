import UsersRound from 'lucide-react-native/icons/users-round';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { getCoachPhotoUrl } from '../../services/mediaUrls';
import { useServices } from '../../services/ServicesContext';
import { selectChosenCoach } from '../../store/profile/selectors';
import { CoachContentList } from './components/CoachContentList';
import { CoachProfileCard } from './components/CoachProfileCard';
import { selectCoachTotals } from './selectors';

export function CoachScreen({ navigation }) {
  const { apiUrl } = useServices();
  const coach = useSelector(selectChosenCoach);
  const totals = useSelector(selectCoachTotals);

  function openCoachPicker() {
    navigation.navigate('CoachPicker');
  }

  return (
    <Screen title="Your coach" onBack={navigation.goBack} isScrollable={false}>
      {coach ? (
        <CoachContentList
          key={coach.id}
          header={
            <CoachProfileCard
              coach={coach}
              photoUrl={getCoachPhotoUrl(apiUrl, coach)}
              totals={totals}
              onChangeCoach={openCoachPicker}
            />
          }
        />
      ) : (
        <EmptyState
          icon={UsersRound}
          title="Your coach isn’t available"
          hint="Choose another coach to see their classes."
          actionLabel="Change coach"
          onAction={openCoachPicker}
        />
      )}
    </Screen>
  );
}
