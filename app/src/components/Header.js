import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/createStylesHook';
import { AppText } from './AppText';
import { GradientView } from './GradientView';
import { IconButton } from './IconButton';
import { LogoMark } from './LogoMark';

export function Header({ title, hasLogo = false, onBack, leftAction, rightAction }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.header}>
      <GradientView style={{ paddingTop: insets.top }}>
        <View style={styles.row}>
          <View style={styles.leftSlot}>
            {onBack && (
              <IconButton
                icon={ChevronLeft}
                label="Back"
                variant="onPrimary"
                onPress={() => onBack()}
              />
            )}
            {leftAction}
          </View>
          <View style={styles.titleGroup}>
            {hasLogo && <LogoMark size={30} />}
            <AppText
              variant="title"
              color="onPrimary"
              align="center"
              accessibilityRole="header"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {hasLogo ? 'Leeway' : title}
            </AppText>
          </View>
          <View style={styles.rightSlot}>{rightAction}</View>
        </View>
      </GradientView>
    </View>
  );
}

const useStyles = createStylesHook(({ minTargetSize, shadow, spacing }) => ({
  header: { zIndex: 1, ...shadow.header },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  leftSlot: { minWidth: minTargetSize, alignItems: 'flex-start' },
  rightSlot: { minWidth: minTargetSize, alignItems: 'flex-end' },
  titleGroup: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
