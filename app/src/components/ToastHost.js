import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { Notice } from './Notice';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VISIBILITY_MS = 5000;

const RENDERERS_BY_TYPE = {
  info: (toast) => <ToastMessage {...toast} tone="primary" />,
  success: (toast) => <ToastMessage {...toast} tone="success" />,
  error: (toast) => <ToastMessage {...toast} tone="error" />,
};

/** Renders the messages of adapters/toast.js. Mount it once, after the navigator. */
export function ToastHost() {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Toast
      config={RENDERERS_BY_TYPE}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function ToastMessage({ tone, text1, text2, isVisible, hide }) {
  const styles = useStyles();
  useAnnouncement(isVisible ? [text1, text2].filter(Boolean).join('. ') : null);

  return (
    <Touchable
      aria-hidden={!isVisible}
      accessibilityRole="alert"
      onPress={() => hide()}
      style={styles.toast}
    >
      <Notice tone={tone} title={text1} message={text2} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ radius, shadow }) => ({
  toast: { width: '92%', maxWidth: 420, borderRadius: radius.control, ...shadow.header },
}));
