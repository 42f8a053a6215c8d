import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const TITLE = 'Try Calm now';
const DESCRIPTION = 'A minute of slow breathing';

/** Pushes the breathing guide, unless onPress navigates to it in another way. */
export function CalmNowOffer({ onPress }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <Touchable
      accessibilityLabel={TITLE}
      accessibilityHint={DESCRIPTION}
      onPress={onPress ?? (() => navigation.navigate('BreathingGuide'))}
      style={styles.offer}
    >
      {!isTextLarge && <IconTile icon={Wind} size={40} isRound isOnTint />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="primary">
          {TITLE}
        </AppText>
        <AppText variant="caption" color="textBody">
          {DESCRIPTION}
        </AppText>
      </View>
      <ChevronRight size={20} color={colors.primary} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.buttonBorder,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1 },
}));
