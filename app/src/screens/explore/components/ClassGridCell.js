import { isClassPlayable } from '@leeway/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ClassCard } from '../../../components/ClassCard';
import { useOpenClass } from '../../../navigation/useOpenClass';
import { getMediaUrl } from '../../../services/mediaUrls';
import { useServices } from '../../../services/ServicesContext';
import { selectCoachById } from '../../../store/catalog/selectors';
import { selectHasEntitlement } from '../../../store/entitlement/selectors';
import { selectIsFavourite } from '../../../store/favourites/selectors';
import { toggleFavourite } from '../../../store/favourites/thunks';
import { useTheme } from '../../../theme/useTheme';

/** Memoized and subscribed on its own, so a keystroke or a favourite re-renders no other card. */
export const ClassGridCell = memo(function ClassGridCell({ videoClass, columnCount }) {
  const { spacing } = useTheme();
  const dispatch = useDispatch();
  const openClass = useOpenClass();
  const { apiUrl } = useServices();
  const hasEntitlement = useSelector(selectHasEntitlement);
  const coach = useSelector((state) => selectCoachById(state, videoClass.coachId));
  const isFavourite = useSelector((state) => selectIsFavourite(state, videoClass.id));

  return (
    <View style={{ width: `${100 / columnCount}%`, padding: spacing.md / 2 }}>
      <ClassCard
        videoClass={videoClass}
        thumbnailUrl={getMediaUrl(apiUrl, videoClass.thumbPath)}
        coachName={coach?.name}
        isLocked={!isClassPlayable(videoClass, hasEntitlement)}
        isFavourite={isFavourite}
        onPress={openClass}
        onToggleFavourite={() => dispatch(toggleFavourite(videoClass.id))}
      />
    </View>
  );
});
