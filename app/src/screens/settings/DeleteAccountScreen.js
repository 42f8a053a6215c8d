import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { createStylesHook } from '../../theme/createStylesHook';
import { useLargeText } from '../../theme/useLargeText';
import { useTheme } from '../../theme/useTheme';
import { DeletionForm } from './components/DeletionForm';
import { useManageSubscription } from './useManageSubscription';

const DELETED_DATA_LABELS = [
  'Your email address and settings',
  'Your check-ins and class history',
  'Your favourites and series progress',
  'Your scores and reminders on this phone',
];

export function DeleteAccountScreen({ navigation }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const manageSubscription = useManageSubscription();
  const isTextLarge = useLargeText();

  // With large text, a pinned form would not fit above the keyboard.
  return (
    <Screen
      title="Delete account"
      onBack={navigation.goBack}
      footer={!isTextLarge && <DeletionForm />}
    >
      <View style={styles.heading}>
        <IconTile icon={CircleAlert} tone="error" size={64} isRound />
        <AppText variant="headline" align="center" accessibilityRole="header">
          This can’t be undone
        </AppText>
      </View>
      <Notice
        tone="warning"
        icon={CreditCard}
        title="Subscriptions aren’t cancelled"
        message="If you pay for Leeway Plus, billing continues until you cancel it in the store."
        actionLabel="Manage subscription"
        onAction={manageSubscription}
      />
      <Card>
        <AppText variant="bodyStrong" accessibilityRole="header">
          Erased straight away
        </AppText>
        {DELETED_DATA_LABELS.map((label) => (
          <View key={label} style={styles.listItem}>
            <X size={16} color={colors.error} />
            <AppText style={styles.listText}>{label}</AppText>
          </View>
        ))}
        <AppText variant="label" color="textSecondary">
          To keep a copy, choose Export my data in Settings first.
        </AppText>
      </Card>
      {isTextLarge && <DeletionForm />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.sm },
  listItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  listText: { flex: 1 },
}));
