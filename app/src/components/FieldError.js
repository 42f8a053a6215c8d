import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }) {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <CircleAlert size={16} color={colors.error} />
      </View>
      <AppText variant="label" color="error" accessibilityRole="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
}));
