import { getCrisisLine, HELPLINE_DIRECTORY_URL } from '@leeway/domain';
import { useLocales } from 'expo-localization';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { showInfoToast } from '../adapters/toast';
import { createStylesHook } from '../theme/createStylesHook';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DIRECTORY_LINK = {
  url: HELPLINE_DIRECTORY_URL,
  label: 'In crisis? Call your local emergency services, or\u00a0visit\u00a0findahelpline.com',
  failureMessage: 'The page couldn’t open',
  failureHint: 'Type findahelpline.com into a browser.',
};

function getCrisisLink(regionCode) {
  const crisisLine = getCrisisLine(regionCode);
  if (!crisisLine) return DIRECTORY_LINK;
  const { name, phoneNumber, url } = crisisLine;
  return {
    icon: Phone,
    url,
    label: `In crisis? Call ${phoneNumber} (${name})`,
    failureMessage: 'The call didn’t start',
    failureHint: `Dial ${phoneNumber} from any phone.`,
  };
}

/** Links to crisis help for the device's region. isOnDark suits video and playerBackground. */
export function CrisisLine({ isOnDark = false }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [{ regionCode }] = useLocales();
  const { icon: Icon, url, label, failureMessage, failureHint } = getCrisisLink(regionCode);
  const color = isOnDark ? 'onPrimary' : 'primary';

  async function openLink() {
    try {
      await Linking.openURL(url);
    } catch {
      showInfoToast(failureMessage, failureHint);
    }
  }

  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={label}
      onPress={openLink}
      style={styles.link}
    >
      {Icon && <Icon size={16} color={colors[color]} />}
      <AppText
        variant="label"
        color={color}
        align={Icon ? 'left' : 'center'}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ minTargetSize, spacing }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: minTargetSize,
  },
  label: { flexShrink: 1 },
}));
