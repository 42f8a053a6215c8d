import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { CoachAvatar } from '../../../components/CoachAvatar';
import { Touchable } from '../../../components/Touchable';
import { getCoachPhotoUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectChosenCoach } from '../../../store/profile/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';

export function CoachButton() {
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const coach = useSelector(selectChosenCoach);
  const styles = useStyles();

  // A coach chosen on another phone can be newer than this phone's catalog.
  if (!coach) {
    return null;
  }
  return (
    <Touchable
      accessibilityLabel={`Your coach, ${coach.name}`}
      onPress={() => navigation.navigate('Coach')}
      style={styles.button}
    >
      <CoachAvatar photoUrl={getCoachPhotoUrl(apiUrl, coach)} size={40} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  button: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.onPrimaryTrack },
}));
