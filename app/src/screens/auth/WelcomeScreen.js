import { StatusBar } from 'expo-status-bar';
import Wind from 'lucide-react-native/icons/wind';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DocumentLinks } from '../../components/DocumentLinks';
import { Notice } from '../../components/Notice';
import { useBottomInset } from '../../components/useBottomInset';
import { selectIsSignInExpired } from '../../store/account/selectors';
import { selectQueuedWriteCount } from '../../store/syncQueue/selectors';
import { createStylesHook } from '../../theme/createStylesHook';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isSignInExpired = useSelector(selectIsSignInExpired);
  const hasQueuedWrites = useSelector(selectQueuedWriteCount) > 0;
  const expiryMessage = hasQueuedWrites
    ? 'Your latest changes are only on this phone. Sign in with the same email to keep them.'
    : 'Sign in again to pick up where you left off.';

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <WelcomeHero />
      <View style={[styles.actions, { marginBottom: bottomInset }]}>
        {isSignInExpired && <Notice title="Your sign-in has expired" message={expiryMessage} />}
        <Button label="Sign in" onPress={() => navigation.navigate('EmailEntry')} />
        <Button
          label="Calm now"
          icon={Wind}
          variant="secondary"
          accessibilityHint="Starts one minute of guided breathing. No account needed."
          onPress={() => navigation.navigate('BreathingGuide')}
        />
        <View style={styles.legal}>
          <AppText variant="caption" color="textSecondary" align="center">
            Leeway is not a medical service. In an emergency, call your local emergency number.
          </AppText>
          <DocumentLinks />
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  content: { flexGrow: 1, backgroundColor: colors.background },
  actions: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  legal: { alignSelf: 'center', maxWidth: 300, marginTop: spacing.xs },
}));
