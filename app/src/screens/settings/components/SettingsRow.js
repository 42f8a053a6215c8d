import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { useLargeText } from '../../../theme/useLargeText';
import { useTheme } from '../../../theme/useTheme';

export function SettingsRow({
  icon,
  tone,
  label,
  labelColor,
  detail,
  trailingIcon: TrailingIcon = ChevronRight,
  isLoading = false,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();

  return (
    <Touchable
      accessibilityLabel={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={styles.row}
      {...touchableProps}
    >
      {!isTextLarge && <IconTile icon={icon} tone={tone} size={40} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={labelColor}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <TrailingIcon size={18} color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
}));
