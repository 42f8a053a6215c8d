import Check from 'lucide-react-native/icons/check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import X from 'lucide-react-native/icons/x';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { CoachAvatar } from '../../../components/CoachAvatar';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useTheme } from '../../../theme/useTheme';

/** onSelect receives the id of an option, or null to remove the filter. */
export function FilterSheet({ filter, value, onSelect, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const anyOption = { id: null, label: `Any ${filter.name.toLowerCase()}`, icon: LayoutGrid };

  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={styles.scrim}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={styles.backdrop} />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <SectionHeading
            title={filter.name}
            action={<IconButton icon={X} label="Close" onPress={onClose} />}
            style={styles.heading}
          />
          <ScrollView accessibilityRole="radiogroup" contentContainerStyle={styles.options}>
            {[anyOption, ...filter.options].map((option) => (
              <FilterOption
                key={option.id}
                option={option}
                isSelected={option.id === value}
                onPress={() => onSelect(option.id)}
              />
            ))}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

function FilterOption({ option, isSelected, onPress }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { label, icon, tone, photoUrl } = option;

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {icon ? (
        <IconTile icon={icon} tone={tone} size={36} isOnTint={isSelected} />
      ) : (
        <CoachAvatar photoUrl={photoUrl} size={36} />
      )}
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'textPrimary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {isSelected && <Check size={20} color={colors.primary} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    maxHeight: '85%',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  heading: { padding: spacing.sm, paddingLeft: spacing.xxl },
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selectedOption: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
