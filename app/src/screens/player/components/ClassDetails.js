import { CONCERN_LABELS, getSafetyAdvice, TECHNIQUE_LABELS } from '@leeway/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { CoachAvatar } from '../../../components/CoachAvatar';
import { Dialog } from '../../../components/Dialog';
import { formatDuration } from '../../../components/formatting';
import { Notice } from '../../../components/Notice';
import { getCoachPhotoUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectCoachById } from '../../../store/catalog/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CONCERN_APPEARANCE } from '../../../theme/taxonomyAppearance';

export function ClassDetails({ videoClass, onClose }) {
  const { apiUrl } = useServices();
  const styles = useStyles();
  const { title, coachId, technique, durationSec, concerns } = videoClass;
  const coach = useSelector((state) => selectCoachById(state, coachId));

  return (
    <Dialog
      title={title}
      actions={[{ label: 'Back to class', onPress: onClose }]}
      onClose={onClose}
    >
      <View style={styles.coach}>
        <CoachAvatar photoUrl={getCoachPhotoUrl(apiUrl, coach)} />
        <View style={styles.coachText}>
          <AppText variant="bodyStrong">{`With ${coach.name}`}</AppText>
          <AppText variant="label" color="textSecondary">
            {`${TECHNIQUE_LABELS[technique]} · ${formatDuration(durationSec)}`}
          </AppText>
        </View>
      </View>
      <View style={styles.concerns}>
        {concerns.map((concern) => (
          <Badge key={concern} label={CONCERN_LABELS[concern]} {...CONCERN_APPEARANCE[concern]} />
        ))}
      </View>
      <Notice title="Practise safely" message={getSafetyAdvice(videoClass).join(' ')} />
    </Dialog>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  coach: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  coachText: { flexShrink: 1 },
  concerns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
}));
