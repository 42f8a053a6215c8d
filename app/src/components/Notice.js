import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { getToneColors } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { useLargeText } from '../theme/useLargeText';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { TextLink } from './TextLink';

const DEFAULT_ICON_BY_TONE = { error: CircleAlert, success: CircleCheck, warning: TriangleAlert };
const BORDER_ALPHA_HEX = '33';

export function Notice({ tone = 'primary', icon, title, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useLargeText();
  const { foreground, background } = getToneColors(colors, tone);
  const Icon = icon ?? DEFAULT_ICON_BY_TONE[tone] ?? Info;

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: background, borderColor: foreground + BORDER_ALPHA_HEX },
        style,
      ]}
    >
      {!isTextLarge && <Icon size={20} color={foreground} />}
      <View style={styles.content}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="label" color="textBody">
            {message}
          </AppText>
        ) : null}
        {actionLabel ? (
          <TextLink
            label={actionLabel}
            color={tone}
            isUnderlined
            accessibilityRole="button"
            onPress={onAction}
            style={styles.action}
          />
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm },
}));
