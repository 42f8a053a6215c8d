import { isClassPlayable } from '@leeway/domain';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ClassRow } from '../../../components/ClassRow';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { useOpenClass } from '../../../navigation/useOpenClass';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectPublishedCoaches } from '../../../store/catalog/selectors';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectRecommendations } from '../../../store/recommendations/selectors';
import { createStylesHook } from '../../../theme/createStylesHook';
import { usePreloadedClass } from '../../player/usePreloadedClass';
import { describeReasons } from '../describeReasons';

export function Recommendations() {
  const { apiUrl } = useServices();
  const openClass = useOpenClass();
  const recommendations = useSelector(selectRecommendations);
  const coaches = useSelector(selectPublishedCoaches);
  const hasEntitlement = useSelector(selectHasEntitlement);
  const styles = useStyles();
  const isPlayable = (videoClass) => isClassPlayable(videoClass, hasEntitlement);

  usePreloadedClass(recommendations.map(({ videoClass }) => videoClass).find(isPlayable));

  return (
    <View style={styles.section}>
      <SectionHeading title="For you today" />
      {recommendations.map(({ videoClass, reasons }) => (
        <ClassRow
          key={videoClass.id}
          videoClass={videoClass}
          thumbnailUrl={getMediaUrl(apiUrl, videoClass.thumbPath)}
          coachName={coaches.find(({ id }) => id === videoClass.coachId).name}
          reason={describeReasons(reasons)}
          isLocked={!isPlayable(videoClass)}
          onPress={openClass}
        />
      ))}
      {recommendations.length === 0 && (
        <Notice message="There are no classes just now. Calm now is always here for you." />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  section: { gap: spacing.md },
}));
