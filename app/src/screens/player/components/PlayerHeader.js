import { TECHNIQUE_LABELS } from '@leeway/domain';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../components/formatting';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { selectCoachById } from '../../../store/catalog/selectors';
import { selectIsFavourite } from '../../../store/favourites/selectors';
import { toggleFavourite } from '../../../store/favourites/thunks';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

/** Larger text would cover the video's own cues. ClassDetails repeats this text at full scale. */
const MAX_FONT_SCALE = 1.3;

export function PlayerHeader({ videoClass, onOpenDetails }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const { id, title, coachId, technique, durationSec } = videoClass;
  const coach = useSelector((state) => selectCoachById(state, coachId));
  const isFavourite = useSelector((state) => selectIsFavourite(state, id));
  const facts = [coach.name, TECHNIQUE_LABELS[technique], formatDuration(durationSec)];

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon={X} label="Close" variant="onPrimary" onPress={() => navigation.goBack()} />
      <Touchable
        accessibilityLabel={`About this class: ${title}`}
        onPress={onOpenDetails}
        style={styles.summary}
      >
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <View style={styles.facts}>
          <AppText
            variant="caption"
            color="onPrimary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.factsText}
          >
            {facts.join(' · ')}
          </AppText>
          <Info size={13} color={colors.onPrimary} />
        </View>
      </Touchable>
      <IconButton
        icon={Heart}
        label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        variant="onPrimary"
        color={isFavourite ? 'favourite' : 'onPrimary'}
        isFilled={isFavourite}
        onPress={() => dispatch(toggleFavourite(id))}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, minTargetSize, radius, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.dialog,
    borderBottomRightRadius: radius.dialog,
    backgroundColor: colors.mediaPanel,
  },
  summary: { flex: 1, justifyContent: 'center', minHeight: minTargetSize },
  facts: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  factsText: { flexShrink: 1 },
}));
