import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { getCoachPhotoUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectPublishedCoaches } from '../../../store/catalog/selectors';
import { selectIsSyncPending } from '../../../store/sync/selectors';
import { syncWithServer } from '../../../store/sync/thunks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CoachOption } from './CoachOption';

/** value is the id of the selected coach, or null. */
export function CoachPicker({ value, onChange }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { apiUrl } = useServices();
  const coaches = useSelector(selectPublishedCoaches);
  const isSyncPending = useSelector(selectIsSyncPending);

  if (coaches.length === 0) {
    return isSyncPending ? (
      <LoadingState label="Finding your coaches" />
    ) : (
      <EmptyState
        icon={UsersRound}
        title="The coaches couldn’t load"
        hint="Check your connection, then try again."
        actionLabel="Try again"
        onAction={() => dispatch(syncWithServer())}
      />
    );
  }

  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Coach" style={styles.list}>
      {coaches.map((coach) => (
        <CoachOption
          key={coach.id}
          coach={coach}
          photoUrl={getCoachPhotoUrl(apiUrl, coach)}
          isSelected={coach.id === value}
          onPress={() => onChange(coach.id)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  list: { gap: spacing.md },
}));
