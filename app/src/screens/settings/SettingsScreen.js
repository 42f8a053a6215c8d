import { DOCUMENT_IDS, DOCUMENT_TITLES } from '@leeway/domain';
import Trash from 'lucide-react-native/icons/trash';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { createStylesHook } from '../../theme/createStylesHook';
import { DOCUMENT_ICONS } from '../documents/documentIcons';
import { AccountCard } from './components/AccountCard';
import { ExportRow } from './components/ExportRow';
import { PersonalisationGroup } from './components/PersonalisationGroup';
import { RemindersGroup } from './components/RemindersGroup';
import { SettingsGroup } from './components/SettingsGroup';
import { SettingsRow } from './components/SettingsRow';
import { SignOutRow } from './components/SignOutRow';
import { SubscriptionGroup } from './components/SubscriptionGroup';

export function SettingsScreen({ navigation }) {
  const styles = useStyles();

  return (
    <Screen title="Settings" onBack={navigation.goBack} contentStyle={styles.content}>
      <AccountCard />
      <RemindersGroup />
      <PersonalisationGroup />
      <SubscriptionGroup />
      <SettingsGroup title="About Leeway">
        {DOCUMENT_IDS.map((documentId) => (
          <SettingsRow
            key={documentId}
            icon={DOCUMENT_ICONS[documentId]}
            label={DOCUMENT_TITLES[documentId]}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title="Account">
        <ExportRow />
        <SignOutRow />
        <SettingsRow
          icon={Trash}
          tone="error"
          label="Delete account"
          labelColor="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <AppText variant="caption" color="textSecondary" align="center">
        {`Leeway is not a medical service.\nVersion ${version}`}
      </AppText>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { gap: spacing.xxl },
}));
